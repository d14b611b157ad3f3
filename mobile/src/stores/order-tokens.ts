import type { OrderWithToken } from '@toptan/contract/order';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';
import { orderKey } from '@/lib/query-keys';
import { serverData } from '@/lib/server-data';
import { useSession } from './session';

const KEPT_ORDERS = 30;

export interface KeptOrder {
  id: number;
  number: string;
  createdAt: number;
  token: string;
  /** Who was signed in when it was kept. It leaves the phone with them. */
  memberId?: number;
}

/** The orders placed or looked up on this phone, the last kept first. */
export const useKeptOrders = create<{ orders: KeptOrder[] }>()(
  persist(() => ({ orders: [] as KeptOrder[] }), keptOnDevice('orders', 1)),
);

const { getState, setState } = useKeptOrders;

export const keptOrder = (orderId: number): KeptOrder | undefined => getState().orders.find(({ id }) => id === orderId);

export const forgetOrder = (orderId: number): void =>
  void setState({ orders: getState().orders.filter(({ id }) => id !== orderId) });

/** Takes the answer of placing or lookup. */
export function rememberOrder({ orderToken: token, ...order }: OrderWithToken): void {
  const { id, number, createdAt } = order;
  const kept = { id, number, createdAt, token, memberId: useSession.getState().user?.id };
  setState({ orders: [kept, ...getState().orders.filter((each) => each.id !== id)].slice(0, KEPT_ORDERS) });
  serverData.setQueryData(orderKey(id), order);
}

export function orderHeaders(orderId: number): Record<string, string> {
  const kept = keptOrder(orderId);
  return kept ? { 'X-Order-Token': kept.token } : {};
}

useSession.subscribe(({ user }, { user: before }) => {
  if (!before || before.id === user?.id) return;
  setState({ orders: getState().orders.filter(({ memberId }) => memberId !== before.id) });
});
