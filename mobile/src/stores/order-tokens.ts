import type { OrderWithToken } from '@toptan/contract/order';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';
import { orderKey } from '@/lib/query-keys';
import { secretStorage } from '@/lib/secret-storage';
import { serverData } from '@/lib/server-data';
import { currentMemberId } from './session';

const KEPT_ORDERS = 30;

export interface KeptOrder {
  id: number;
  number: string;
  createdAt: number;
  /** The member who placed it or looked it up. It leaves the phone with them. */
  memberId: number | null;
}

/** The orders placed or looked up on this phone, the last kept first. */
export const useKeptOrders = create<{ orders: KeptOrder[] }>()(
  persist(() => ({ orders: [] as KeptOrder[] }), keptOnDevice('orders', 1)),
);

const { getState, setState } = useKeptOrders;

// The keychain is slow and takes only short values, so each token has its own entry, read when it is first needed.
const tokens = new Map<number, string | null>();
const entryOf = (orderId: number): string => `order-token-${orderId}`;

export const keptOrder = (orderId: number): KeptOrder | undefined => getState().orders.find(({ id }) => id === orderId);

export function forgetKeptOrders(isDoomed: (order: KeptOrder, place: number) => boolean): void {
  const doomed = getState().orders.filter(isDoomed);
  if (doomed.length === 0) return;
  setState({ orders: getState().orders.filter((order) => !doomed.includes(order)) });
  for (const { id } of doomed) {
    tokens.delete(id);
    secretStorage.removeItem(entryOf(id)).catch(() => undefined);
  }
}

/** Takes the answer of placing or lookup. A token that the keychain refuses lasts until the app is closed. */
export async function rememberOrder(
  { orderToken, ...order }: OrderWithToken,
  memberId = currentMemberId(),
): Promise<void> {
  const { id, number, createdAt } = order;
  const kept = { id, number, createdAt, memberId };
  tokens.set(id, orderToken);
  setState({ orders: [kept, ...getState().orders.filter((each) => each.id !== id)] });
  forgetKeptOrders((_, place) => place >= KEPT_ORDERS);
  serverData.setQueryData(orderKey(id), order);
  await secretStorage.setItem(entryOf(id), orderToken).catch(() => undefined);
}

export async function orderHeaders(orderId: number): Promise<Record<string, string>> {
  if (!keptOrder(orderId)) return {};
  const token = tokens.get(orderId) ?? (await secretStorage.getItem(entryOf(orderId)));
  tokens.set(orderId, token);
  return token ? { 'X-Order-Token': token } : {};
}
