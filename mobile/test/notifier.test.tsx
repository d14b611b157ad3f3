import { act, screen, waitFor } from '@testing-library/react-native';
import { orderWithToken } from '@toptan/contract/order';
import * as Notifications from 'expo-notifications';
import { RefreshControl } from 'react-native';
import { notifier, pollingNotifier } from '@/lib/notifier';
import { rememberOrder } from '@/stores/order-tokens';
import { addMember, addProduct, addStore, currentAddress, openApp, signInAs, withMarketplace } from './support/app';

const { paidOrder, TRACKING } = globalThis.serverHelpers.orders;
const server = withMarketplace();
const phone = jest.mocked(Notifications);
const permissionIs = (status) =>
  phone.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' } as never);

beforeEach(() => {
  jest.clearAllMocks();
  permissionIs('denied');
});

/** A paid order that this phone has the token of, unless it is the member `by`'s. */
async function orderToShip(by = undefined) {
  const store = await addStore(server);
  const seller = await addMember(server, { storeId: store.id });
  const { variants } = await addProduct(server, store);
  const order = orderWithToken.parse(await paidOrder(server, [[variants[0]]], { by }));
  if (!by) await rememberOrder(order);
  const ship = async () =>
    expect((await seller.post(`/shipments/${order.shipments[0]?.id}/ship`, TRACKING)).status).toBe(200);
  return { order, store, ship };
}

test.each(['guest', 'member'])(
  "a %s's order is reported once when first seen, and once for each change",
  async (who) => {
    const member = who === 'member' ? await addMember(server) : undefined;
    if (member) await signInAs(member);
    const { ship } = await orderToShip(member);
    const listener = jest.fn();
    const stop = pollingNotifier(20).onOrderUpdate(listener);
    try {
      await waitFor(() => expect(listener).toHaveBeenCalled());
      await ship();
      await waitFor(() => expect(listener).toHaveBeenCalledTimes(2));
      await new Promise((resume) => setTimeout(resume, 200));
      expect(listener.mock.calls.map(([{ news }]) => news)).toMatchObject([[], [{ status: 'shipped', ...TRACKING }]]);
    } finally {
      stop();
    }
  },
);

test('permission is asked for only until the user has answered', async () => {
  expect(await notifier.register()).toBe(false);
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  permissionIs('undetermined');
  phone.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);
  expect(await notifier.register()).toBe(true);
});

test('shipping raises a local notification, and tapping it opens the order', async () => {
  permissionIs('granted');
  const { order, store, ship } = await orderToShip();
  const seen = jest.fn();
  const follow = notifier.onOrderUpdate;
  jest.spyOn(notifier, 'onOrderUpdate').mockImplementation((listener) =>
    pollingNotifier(50).onOrderUpdate((update) => {
      listener(update);
      seen();
    }),
  );
  try {
    openApp('/');
    await waitFor(() => expect(seen).toHaveBeenCalled());
    await ship();
    await waitFor(() => expect(phone.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  } finally {
    notifier.onOrderUpdate = follow;
  }
  const [request] = phone.scheduleNotificationAsync.mock.lastCall ?? [];
  expect(request?.content).toMatchObject({
    title: `Order ${order.number}`,
    body: `${store.name}: Shipped (Yurtiçi Kargo 123456789012)`,
  });

  act(() => phone.addNotificationResponseReceivedListener.mock.lastCall?.[0]({ notification: { request } } as never));
  expect(await screen.findByText(TRACKING.trackingNo)).toBeTruthy();
  expect(currentAddress()).toBe(`/order/${order.id}`);
});

test('with notifications denied, a pull shows the new status', async () => {
  const { order, ship } = await orderToShip();
  openApp(`/order/${order.id}`);
  await screen.findByText('Being prepared');
  await ship();
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText(TRACKING.trackingNo, {}, { timeout: 5000 })).toBeTruthy();
  expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled();
});
