import type { Order } from '@toptan/contract/order';
import { fetchOrders, unlockOrder, type OrdersPage } from '@/api/endpoints/orders';
import { keptOrder } from '@/stores/order-tokens';
import { orderKey, orderListKey } from './query-keys';
import { reload } from './reload';
import { serverData } from './server-data';

/** A page of the member's orders. Locked ones whose token this phone holds are unlocked on the way. */
export async function fetchOwnOrders(page: number, signal?: AbortSignal): Promise<OrdersPage> {
  const answer = await fetchOrders(page, signal);
  const provable = answer.items.filter(({ id, locked }) => locked && keptOrder(id));
  if (provable.length === 0) return answer;
  await Promise.allSettled(provable.map(({ id }) => unlockOrder(id)));
  return fetchOrders(page, signal);
}

export const OWN_ORDER_PAGES = { queryKey: orderListKey(), fetchPage: fetchOwnOrders };

/** Shows a newer state of an order on every screen that has it. */
export function showOrder(order: Order): void {
  serverData.setQueryData(orderKey(order.id), order);
  reload(orderListKey());
}
