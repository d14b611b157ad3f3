import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { choose } from '@/stores/checkout';
import { endSession } from '@/stores/session';
import { addProduct, addStore, currentAddress, openApp, signInAs } from './app';

export const ADDRESS = {
  recipient: 'Ayşe Kaya',
  phone: '+905321234567',
  province: 'Adana',
  district: 'Seyhan',
  street: 'Gül Sokak 5',
};

export const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
export const heading = (name) => screen.findByRole('heading', { name });
// A section's title may bear the label too, before its field.
export const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
export const go = (address) => act(() => router.navigate(address));
export const cartOf = async (member) => (await member.get('/cart')).body.lines.map(({ qty }) => qty);
export const confirmationShown = () => waitFor(() => expect(currentAddress()).toMatch(/^\/order\/\d+\?placed=1/));
export const signOut = () => act(endSession);

/** Gives the member a new session, as after a 401 or a sign-out. */
export async function signInAgain(server, member) {
  const token = await globalThis.serverHelpers.openSession(server.db, member.id, Date.now());
  const again = { ...member, token, ...server.as(token) };
  await act(() => signInAs(again));
  return again;
}

/** Opens the app and ends in the cart, with one drill of ₺100 in it. */
export async function startCart(server) {
  const product = await addProduct(server, await addStore(server), { title: 'Matkap' });
  openApp(`/product/${product.id}`);
  await press('Add to cart');
  await press('In cart: 1');
  return product;
}

let buyers = 0;

/** From the cart. Each buyer has their own e-mail and phone, so that no limit on unpaid orders is met. */
export async function reachReview(method) {
  const contact = { name: 'Ayşe Kaya', email: `ayse${++buyers}@example.com` };
  const address = { ...ADDRESS, phone: `+90532${1_000_000 + buyers}` };
  act(() => choose({ delivery: { contact, address }, addressToBook: false }));
  await press('Checkout');
  await screen.findByDisplayValue(ADDRESS.street);
  await press('Continue');
  await press(method, 'radio');
  await press('Continue');
}

export const ordersFor = (server, product) =>
  server.db
    .selectFrom('orders')
    .innerJoin('shipments', 'shipments.orderId', 'orders.id')
    .selectAll('orders')
    .where('storeId', '=', product.storeId)
    .execute();
