import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useCart } from '@/stores/cart';
import { useKeptOrders } from '@/stores/order-tokens';
import { addMember, currentAddress, signInAs, withMarketplace } from './support/app';
import { ADDRESS, cartOf, confirmationShown, ordersFor, reachReview, startCart } from './support/buying';
import { device } from './support/device';
import { withRelay } from './support/relay';
import { go, heading, press, signInAgain, signOut, type } from './support/user';

const { addVoucher } = globalThis.serverHelpers.orders;
const server = withMarketplace();
const { spoil } = withRelay(server);

async function signedInMember() {
  const member = await addMember(server);
  await signInAs(member);
  return member;
}

async function placeUnanswered(fault = undefined) {
  const product = await startCart(server);
  await reachReview(/^Bank transfer/);
  spoil('POST /api/orders', fault);
  await press('Place order');
  await heading('Order not confirmed');
  return product;
}

test.each([true, false])(
  'a 401 on a retry keeps the attempt for its member (first try arrived: %s)',
  async (reaches) => {
    const member = await signedInMember();
    const product = await placeUnanswered({ reaches });
    await member.post('/auth/logout');
    await press('Try again');
    await screen.findByText(/Sign in on this phone to finish it/);
    expect(currentAddress()).toBe('/account');
    go('/cart');
    await heading('Your cart is empty');
    expect(screen.queryByRole('button', { name: 'Check' })).toBeNull();

    const again = await signInAgain(server, member);
    await press('Check');
    await press('Try again');
    await confirmationShown();
    expect(await ordersFor(server, product)).toMatchObject([{ userId: member.id }]);
    await waitFor(async () => expect(await cartOf(again)).toEqual([]));
  },
);

test("a guest's unanswered order is the same order after they sign in, and leaves the merged cart", async () => {
  const product = await placeUnanswered();
  const member = await act(signedInMember);
  await waitFor(async () => expect(await cartOf(member)).toEqual([1]));
  await press('Try again');
  await confirmationShown();
  await screen.findByText('IBAN');
  expect(await ordersFor(server, product)).toMatchObject([{ userId: null }]);
  await waitFor(async () => expect(await cartOf(member)).toEqual([]));
  await signOut();
  expect(useKeptOrders.getState().orders).toHaveLength(1);
});

test("an order is not sent, as a guest's or at all, once the session is revoked", async () => {
  const member = await signedInMember();
  const product = await startCart(server);
  await reachReview(/^Bank transfer/);
  await member.post('/auth/logout');
  await press('Place order');
  await waitFor(() => expect(currentAddress()).toBe('/account'));
  expect(await ordersFor(server, product)).toEqual([]);
  await waitFor(() => expect([...device.storage.values()].join()).not.toContain(ADDRESS.street));
});

test('a voucher that ran out since it was applied comes off, with its reason and the true total', async () => {
  await addVoucher(server, { code: 'SONUNCU', value: 30 });
  const product = await startCart(server);
  await type('Coupon or gift voucher', 'sonuncu');
  await press('Apply');
  await screen.findByText('−₺30');
  await reachReview(/^Bank transfer/);
  await server.cli('voucher', 'disable', 'SONUNCU');
  await press('Place order');
  await screen.findByText('This code has expired.');
  expect(useCart.getState().voucher).toBeNull();
  await press('Place order');
  await confirmationShown();
  expect(await ordersFor(server, product)).toMatchObject([{ total: 14_990 }]);
});

describe("a member's address", () => {
  async function finish() {
    await press('Continue');
    await screen.findByRole('radio', { name: /^Bank transfer/ });
    await press('Continue');
    await press('Place order');
    await confirmationShown();
  }
  async function typeAddress(phone) {
    await type('Phone', phone);
    await press('Province');
    await type('Find a province', 'adana');
    await press('Adana', 'radio');
    await type('District', 'Seyhan');
    await type('Street address', 'Lale Sokak 9');
  }
  const streetsOf = async (member) => (await member.get('/addresses')).body.map(({ street }) => street);

  test('is the newest saved one until another is chosen', async () => {
    const member = await signedInMember();
    await member.post('/addresses', { ...ADDRESS, recipient: 'Depo', street: 'Sanayi Sitesi 3' });
    await member.post('/addresses', { ...ADDRESS, recipient: 'Dükkân' });
    const product = await startCart(server);
    await press('Checkout');
    expect(await screen.findByRole('radio', { name: /^Dükkân/ })).toBeChecked();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(member.email);
    await press(/^Depo/, 'radio');
    await finish();
    const [order] = await ordersFor(server, product);
    expect(JSON.parse(order.address)).toEqual({ ...ADDRESS, recipient: 'Depo', street: 'Sanayi Sitesi 3' });
    expect(await streetsOf(member)).toHaveLength(2);
  });

  test('joins the address book with the order when it is typed', async () => {
    const member = await signedInMember();
    await member.post('/addresses', ADDRESS);
    await startCart(server);
    await press('Checkout');
    await press('Another address', 'radio');
    await typeAddress('0533 000 00 01');
    await finish();
    await waitFor(async () => expect(await streetsOf(member)).toEqual(['Lale Sokak 9', ADDRESS.street]));
  });

  test('stays out of the book when the member says so', async () => {
    const member = await signedInMember();
    await startCart(server);
    await press('Checkout');
    await typeAddress('0533 000 00 02');
    await press('Save to my addresses', 'checkbox');
    await finish();
    await screen.findByText('IBAN');
    expect(await streetsOf(member)).toEqual([]);
  });
});

test('Back goes through the steps before it leaves Checkout', async () => {
  const back = async () =>
    Platform.OS === 'android' ? act(() => void DeviceEventEmitter.emit('hardwareBackPress')) : press('Back');
  await startCart(server);
  await reachReview(/^Bank transfer/);
  await back();
  await heading('Payment');
  await back();
  await screen.findByDisplayValue(ADDRESS.street);
  await back();
  await waitFor(() => expect(currentAddress()).toBe('/cart'));
});
