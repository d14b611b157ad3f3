import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Order, OrderShipment } from '@toptan/contract/order';
import { fetchOrder } from '@/api/endpoints/orders';
import { refusalIn } from '@/api/failure';
import { forgetKeptOrders, useKeptOrders } from '@/stores/order-tokens';
import { useSession } from '@/stores/session';
import { allowNotifications } from './local-notifications';
import { isOpen, ORDER_POLL_INTERVAL, shipmentsWithNews } from './order-state';
import { fetchOwnOrders } from './own-orders';

export interface OrderUpdate {
  order: Order;
  /** Empty when the order is seen for the first time, or the buyer made the change. */
  news: OrderShipment[];
}

/** The source of order updates. A push service could stand behind it in place of polling. */
export interface Notifier {
  /** Asks to show notifications. Updates come whatever the answer. */
  register(): Promise<boolean>;
  /** Returns the way to stop. */
  onOrderUpdate(listener: (update: OrderUpdate) => void): () => void;
}

async function ordersToRead(known: Map<number, Order>): Promise<number[]> {
  const listed = useSession.getState().user ? (await fetchOwnOrders(1)).items.filter(({ locked }) => !locked) : [];
  const unseen = [...useKeptOrders.getState().orders, ...listed].filter(({ id }) => !known.has(id));
  return [...new Set([...[...known.values()].filter(isOpen), ...unseen].map(({ id }) => id))];
}

/** Reads each of the buyer's latest orders once, which also saves it for offline use, then follows the open ones. */
export const pollingNotifier = (interval = ORDER_POLL_INTERVAL): Notifier => ({
  register: () => allowNotifications().catch(() => false),

  onOrderUpdate(listener) {
    const known = new Map<number, Order>();
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function read(id: number): Promise<void> {
      const { token } = useSession.getState();
      const order = await fetchOrder(id);
      if (stopped || token !== useSession.getState().token) return;
      const before = known.get(id);
      known.set(id, order);
      if (JSON.stringify(before) === JSON.stringify(order)) return;
      listener({ order, news: before ? shipmentsWithNews(before, order) : [] });
    }

    async function readAll(): Promise<void> {
      for (const id of await ordersToRead(known)) {
        if (stopped || !onlineManager.isOnline()) return;
        await read(id).catch((error: unknown) => {
          if (!refusalIn(error, 'NOT_FOUND')) return;
          known.delete(id);
          forgetKeptOrders((kept) => kept.id === id);
        });
      }
    }

    async function poll(): Promise<void> {
      // A failed round needs no report: the next one asks again, and the screens show their own failures.
      if (onlineManager.isOnline() && focusManager.isFocused()) await readAll().catch(() => undefined);
      if (!stopped) timer = setTimeout(() => void poll(), interval);
    }

    void poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  },
});

export const notifier = pollingNotifier();
