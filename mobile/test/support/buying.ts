import { act, screen, waitFor } from '@testing-library/react-native';
import { choose } from '@/stores/checkout';
import { addProduct, addStore, currentAddress, openApp } from './app';
import { press } from './user';

export const ADDRESS = {
  recipient: 'Ayşe Kaya',
  phone: '+905321234567',
  province: 'Adana',
  district: 'Seyhan',
  street: 'Gül Sokak 5',
};

export const cartOf = async (member) => (await member.get('/cart')).body.lines.map(({ qty }) => qty);
export const confirmationShown = () => waitFor(() => expect(currentAddress()).toMatch(/^\/order\/\d+\?placed=1/));

/** Opens the app and ends in the cart, with one drill of ₺100 in it. */
export async function startCart(server, { stock = 10 } = {}) {
  const product = await addProduct(server, await addStore(server), { title: 'Matkap', stock });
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
