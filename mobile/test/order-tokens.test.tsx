import { act, screen, waitFor } from '@testing-library/react-native';
import { orderWithToken } from '@toptan/contract/order';
import { rememberOrder, useKeptOrders } from '@/stores/order-tokens';
import { addMember, addProduct, addStore, currentAddress, openApp, signInAs, withMarketplace } from './support/app';
import { device } from './support/device';
import { press, signOut, type } from './support/user';

const { deliveredOrder } = globalThis.serverHelpers.orders;
const server = withMarketplace();
const all = (place) => [...place.values()].join();

async function guestOrder() {
  const { variants } = await addProduct(server, await addStore(server));
  return orderWithToken.parse(await deliveredOrder(server, [[variants[0]]]));
}

test("a looked-up order's token is in the keychain alone", async () => {
  const order = await guestOrder();
  openApp('/orders');
  await type('Order number or tracking code', order.number);
  await type('E-mail used for the order', order.contact.email);
  await press('Find order');
  await screen.findByText('Delivered');
  await waitFor(() => expect(all(device.storage)).toContain(order.trackingCode));
  expect(all(device.keychain)).toContain(order.orderToken);
  expect(all(device.storage)).not.toContain(order.orderToken);
});

test('after a restart, a guest who opens Support for their order is let in by the token in the keychain', async () => {
  const { id, number, createdAt, orderToken } = await guestOrder();
  useKeptOrders.setState({ orders: [{ id, number, createdAt, memberId: null }] });
  device.keychain.set(`order-token-${id}`, orderToken);
  openApp(`/support/new?orderId=${id}`);
  await type('Subject', 'Eksik ürün');
  await type('Message', 'İki bardak eksik.');
  await press('Send');
  expect(await screen.findByText(`Order ${number}`)).toBeOnTheScreen();
});

test("without that order's token, Support leads a guest to their orders", async () => {
  openApp(`/support/new?orderId=${(await guestOrder()).id}`);
  await press('Go to Orders');
  await waitFor(() => expect(currentAddress()).toBe('/orders'));
});

test("signing out takes the member's tokens off the phone, and leaves a guest's", async () => {
  const [asGuest, asMember] = [await guestOrder(), await guestOrder()];
  await rememberOrder(asGuest);
  await signInAs(await addMember(server));
  openApp('/account');
  await screen.findByRole('button', { name: 'Sign out' });
  await act(() => rememberOrder(asMember));
  await signOut();
  await waitFor(() => expect(all(device.keychain)).not.toContain(asMember.orderToken));
  expect(all(device.keychain)).toContain(asGuest.orderToken);
  await waitFor(() => expect(all(device.storage)).not.toContain(asMember.number));
});

test("a token does not let a member rate somebody else's order, and the screen says why", async () => {
  const order = await guestOrder();
  await signInAs(await addMember(server));
  await rememberOrder(order);
  openApp(`/order/${order.id}`);
  await press('Rate');
  await press('4 stars', 'radio');
  await press('Send');
  expect(await screen.findByText(/doesn't belong to your account/)).toBeOnTheScreen();
});
