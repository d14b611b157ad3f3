import { setImmediate as breathe } from 'node:timers/promises';
import type { CancelCause } from '@toptan/contract/order';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { cancelIfUnpaid } from './cancelling';
import type { OrderRow } from './tables';

/** Every member that is set narrows the choice. */
export interface UnpaidFilter {
  email?: string;
  phone?: string;
  storeId?: number;
  /** The id of an unpaid order: those placed from its network address. */
  sameNetworkAs?: number;
}

export function findUnpaidOrders(
  db: Db,
  { email, phone, storeId, sameNetworkAs }: UnpaidFilter,
): Promise<Pick<OrderRow, 'id' | 'number'>[]> {
  let query = db
    .selectFrom('stockHolds')
    .innerJoin('orders', 'orders.id', 'stockHolds.orderId')
    .select(['id', 'number']);
  if (email !== undefined) query = query.where('stockHolds.email', '=', email);
  if (phone !== undefined) query = query.where('phone', '=', phone);
  if (storeId !== undefined) {
    const shipments = db
      .selectFrom('shipments')
      .where('storeId', '=', storeId)
      .where('status', '=', 'awaiting_payment');
    query = query.where('id', 'in', shipments.select('orderId'));
  }
  if (sameNetworkAs !== undefined) {
    query = query.where(
      'network',
      'in',
      db.selectFrom('stockHolds').select('network').where('orderId', '=', sameNetworkAs),
    );
  }
  return query.orderBy('id').execute();
}

/** Cancels those of the orders that are still unpaid, each in its own short transaction, and returns them. */
export async function cancelUnpaidOrders<Order extends { id: number }>(
  market: Marketplace,
  orders: Order[],
  cause: CancelCause,
): Promise<Order[]> {
  const cancelled: Order[] = [];
  for (const order of orders) {
    if (await cancelIfUnpaid(market, order.id, cause)) cancelled.push(order);
    await breathe();
  }
  return cancelled;
}
