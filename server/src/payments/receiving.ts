import type { Kurus } from '@toptan/contract/money';
import type { RefundReason } from '@toptan/contract/order';
import { removeOrderedLines } from '../cart/member-cart';
import type { Db } from '../db/connect';
import { releaseOrder } from '../orders/cancelling';
import { endHold } from '../orders/holds';
import { moveShipments } from '../orders/moves';
import type { OrderRow } from '../orders/tables';
import { receivedFor, recordPayment, recordRefunds } from './ledger';

/** Records money that arrived for a locked order. It pays the order if it can; the rest is owed back. */
export async function receiveMoney(trx: Db, order: OrderRow, amount: Kurus, now: number): Promise<void> {
  const oweBack = (owed: Kurus, reason: RefundReason): Promise<void> =>
    recordRefunds(trx, { orderId: order.id, amount: owed, reason, createdAt: now });

  await recordPayment(trx, order.id, amount, now);
  if (order.paymentState === 'paid') return oweBack(amount, 'overpaid');
  if (order.paymentState !== 'pending') return oweBack(amount, 'order_not_open');
  if (order.paymentMethod === 'card' && amount !== order.total) {
    return releaseOrder(trx, order, 'payment_failed', now, 'wrong_amount');
  }

  const surplus = (await receivedFor(trx, order.id)) - order.total;
  if (surplus < 0) return;
  await endHold(trx, order.id, 'paid');
  await moveShipments(trx, 'pay', { orderId: order.id }, now);
  await oweBack(surplus, 'overpaid');
  if (order.paymentMethod === 'card') await removeOrderedLines(trx, order);
}
