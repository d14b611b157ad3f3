import { act, screen, waitFor, within } from '@testing-library/react-native';
import { MAX_LINES } from '@toptan/contract/cart';
import { Pictogram } from '@/components/catalogue/Pictogram';
import { syncCart } from '@/lib/cart-sync';
import { putLine, useCart } from '@/stores/cart';
import { addMember, addProduct, addStore, openApp, setAirplaneMode, signInAs, withMarketplace } from './support/app';
import { cartOf, startCart } from './support/buying';
import { go, heading, press, signInAgain, signOut } from './support/user';

const server = withMarketplace();
const linesOf = (variants, qty) => variants.map(({ id }) => ({ variantId: String(id), qty }));

async function memberWithFullCart() {
  const variants = Array.from({ length: MAX_LINES }, (_, at) => ({ optionLabel: `M${at}`, price: 1 }));
  const screws = await addProduct(server, await addStore(server), { title: 'Vida', variants });
  const member = await addMember(server);
  await member.send('PATCH', '/cart', { lines: linesOf(screws.variants, 1) });
  return { member, screws };
}

test("a guest's cart merges by the larger quantity, offline edits follow, and signing out clears it", async () => {
  const product = await startCart(server);
  const member = await addMember(server);
  await member.send('PATCH', '/cart', { lines: linesOf(product.variants, 3) });
  await signInAs(member);
  await screen.findByDisplayValue('3');

  setAirplaneMode(server, true);
  await press('One fewer Matkap');
  await screen.findByDisplayValue('2');
  expect(await cartOf(member)).toEqual([3]);
  setAirplaneMode(server, false);
  await waitFor(async () => expect(await cartOf(member)).toEqual([2]));

  await signOut();
  await heading('Your cart is empty');
  expect(await cartOf(member)).toEqual([2]);
});

test('edits left unsent at sign-out wait for their member, and reach nobody else', async () => {
  const [member, other] = [await addMember(server), await addMember(server)];
  await signInAs(member);
  await startCart(server);
  await waitFor(async () => expect(await cartOf(member)).toEqual([1]));
  setAirplaneMode(server, true);
  await press('One more Matkap');
  go('/account');
  await press('Sign out');
  await screen.findByText(/Your cart changes will be sent when you next sign in/);
  setAirplaneMode(server, false);

  await signInAgain(server, other);
  await act(syncCart);
  expect([useCart.getState().lines, await cartOf(other), await cartOf(member)]).toEqual([[], [], [1]]);
  await signOut();
  await signInAgain(server, member);
  await waitFor(async () => expect(await cartOf(member)).toEqual([2]));
});

test.each(['guest', 'member'])("a %s's line is Unavailable while its product is off sale", async (who) => {
  if (who === 'member') await signInAs(await addMember(server));
  const { id } = await startCart(server);
  async function putOnSale(active) {
    await act(syncCart);
    await server.db.updateTable('products').set({ active }).where('id', '=', id).execute();
    await act(syncCart);
  }
  await putOnSale(0);
  await screen.findByText('Unavailable');
  expect(screen.getByText('Matkap')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Checkout' })).toBeNull();
  await putOnSale(1);
  expect(await screen.findByRole('button', { name: 'Checkout' })).toBeEnabled();
  expect(screen.queryByText('Unavailable')).toBeNull();
});

test("a line without a photo shows its category's pictogram", async () => {
  await startCart(server);
  const basket = within(await screen.findByTestId('store-basket'));
  expect(basket.UNSAFE_getByType(Pictogram).props.categoryId).toBe('kitchenware');
});

test('a full cart takes no further product, and says so', async () => {
  const { member } = await memberWithFullCart();
  await signInAs(member);
  openApp(`/product/${(await addProduct(server, await addStore(server))).id}`);
  await waitFor(() => expect(useCart.getState().lines).toHaveLength(MAX_LINES));
  await press('Add to cart');
  await screen.findByText(/The cart is full/);
  expect(useCart.getState().lines).toHaveLength(MAX_LINES);
});

test('of edits that would overfill the cart, those that fit are kept', async () => {
  const { member, screws } = await memberWithFullCart();
  const extra = await addProduct(server, await addStore(server), {
    variants: ['A', 'B'].map((optionLabel) => ({ optionLabel, price: 1 })),
  });
  await signInAs(member);
  openApp('/');
  await waitFor(() => expect(useCart.getState().lines).toHaveLength(MAX_LINES));
  const edit = ({ id }, qty) => putLine({ variantId: id, qty, title: '', offer: null });
  act(() => {
    edit(extra.variants[0], 7);
    edit(extra.variants[1], 8);
    edit(screws.variants[0], 0);
  });
  await screen.findByText(/The cart is full/);
  await waitFor(() => expect(useCart.getState().unsent).toEqual([]));
  expect(await cartOf(member)).toEqual([...Array(MAX_LINES - 1).fill(1), 7]);
});
