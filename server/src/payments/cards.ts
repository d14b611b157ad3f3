import { DAY, HOUR, MINUTE } from '@toptan/contract/calendar';
import type { CardOutcome } from '@toptan/contract/payment';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { findOrder } from '../orders/access';
import { cancelIfUnpaid } from '../orders/cancelling';
import { deadlineOf } from '../orders/holds';
import { withLockedOrder } from '../orders/locking';
import type { OrderRow } from '../orders/tables';
import { found, Refusal } from '../refusal';
import { askAboutSale, type SaleVerdict } from './bank/gateway';
import { receivedFor } from './ledger';
import { receiveMoney } from './receiving';
import { hasBank } from './settings';

export const awaitsCard = (order: OrderRow, now: number): boolean =>
  order.paymentMethod === 'card' && order.paymentState === 'pending' && now < deadlineOf(order);

/** From here on the bank may take money for this order. Opening it again continues the one attempt. */
export async function openCardAttempt({ db, now, settings }: Marketplace, order: OrderRow): Promise<void> {
  if (!awaitsCard(order, now())) throw new Refusal('WRONG_STATE', 'This order is not waiting for a card payment');
  if (!hasBank(settings)) throw new Refusal('METHOD_NOT_OFFERED', 'Payment by card is not offered');
  await db
    .insertInto('cardAttempts')
    .values({ orderId: order.id, askAt: nextAskAt(order, now()) })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

const hasAttempt = async (db: Db, orderId: number): Promise<boolean> =>
  (await db.selectFrom('cardAttempts').select('orderId').where('orderId', '=', orderId).execute()).length > 0;

export async function findAttemptedOrder(db: Db, reference: string): Promise<OrderRow> {
  const orders = db.selectFrom('orders').innerJoin('cardAttempts', 'cardAttempts.orderId', 'orders.id');
  return found(await orders.selectAll('orders').where('reference', '=', reference).executeTakeFirst(), 'payment');
}

async function stopAsking(db: Db, orderId: number): Promise<void> {
  await db.updateTable('cardAttempts').set({ askAt: null }).where('orderId', '=', orderId).execute();
}

async function verdictOn({ db, settings, log }: Marketplace, order: OrderRow): Promise<SaleVerdict> {
  if (!(await hasAttempt(db, order.id))) return { kind: 'no_record' };
  const verdict: SaleVerdict = hasBank(settings)
    ? await askAboutSale(settings, order.reference)
    : { kind: 'unknown', why: "the bank's settings are missing" };
  if (verdict.kind === 'unknown') log.warn({ orderId: order.id, why: verdict.why }, 'no answer from the bank');
  return verdict;
}

async function actOn(market: Marketplace, order: OrderRow, verdict: SaleVerdict, pageClosed: boolean): Promise<void> {
  if (verdict.kind === 'approved') {
    await withLockedOrder(market.db, order.id, async (trx, locked) => {
      if ((await receivedFor(trx, order.id)) === 0) await receiveMoney(trx, locked, verdict.amount, market.now());
      await stopAsking(trx, order.id);
    });
  } else if (verdict.kind === 'failed' || (verdict.kind === 'no_record' && pageClosed)) {
    await cancelIfUnpaid(market, order.id, 'payment_failed');
  } else if (verdict.kind !== 'unknown' && market.now() >= deadlineOf(order)) {
    await cancelIfUnpaid(market, order.id, 'expiry');
  }
}

/** The outcome, where our own records settle it. */
async function recordedOutcome(db: Db, order: OrderRow): Promise<CardOutcome | undefined> {
  if (order.paymentState === 'paid' || order.paymentState === 'refunded') return 'paid';
  return order.paymentState === 'failed' && (await receivedFor(db, order.id)) > 0 ? 'refund_due' : undefined;
}

/**
 * Asks the bank and brings the order into line with its answer. The return, the app's check and the timer all come
 * here, and it is safe to repeat. `pageClosed` says that the buyer can no longer pay, so no record means no sale.
 */
export async function settleCard(market: Marketplace, order: OrderRow, pageClosed: boolean): Promise<CardOutcome> {
  if (order.paymentMethod !== 'card') throw new Refusal('WRONG_STATE', 'This order is not paid by card');
  const known = await recordedOutcome(market.db, order);
  if (known) return known;
  const verdict = await verdictOn(market, order);
  await actOn(market, order, verdict, pageClosed);
  const settled = found(await findOrder(market.db, order.id), 'order');
  const chargedNothing = settled.paymentState === 'failed' && ['failed', 'no_record'].includes(verdict.kind);
  return (await recordedOutcome(market.db, settled)) ?? (chargedNothing ? 'failed' : 'pending');
}

/** Every minute while the order holds stock, and then less and less often. */
function nextAskAt(order: OrderRow, now: number): number {
  const wait = order.paymentState === 'pending' ? MINUTE : (now - order.createdAt) / 4;
  const next = now + Math.round(Math.min(Math.max(wait, MINUTE), HOUR));
  return now < deadlineOf(order) ? Math.min(next, deadlineOf(order)) : next;
}

async function releasedOverADayAgo({ db, now }: Marketplace, orderId: number): Promise<boolean> {
  const shipments = db.selectFrom('shipments').select('id').where('orderId', '=', orderId);
  return (await shipments.where('cancelledAt', '<=', now() - DAY).execute()).length > 0;
}

const ASKS_AT_ONCE = 8;

/** Follows up some attempts that are due, in case their return was lost or the bank approved late. Tells how many. */
export async function followUpCardAttempts(market: Marketplace): Promise<number> {
  const { db, now } = market;
  const due = await db
    .selectFrom('cardAttempts')
    .innerJoin('orders', 'orders.id', 'cardAttempts.orderId')
    .selectAll('orders')
    .where('askAt', '<=', now())
    .orderBy('askAt')
    .limit(ASKS_AT_ONCE)
    .execute();
  await Promise.all(
    due.map(async (order) => {
      // Moving the time first claims the attempt, so that several servers don't all ask.
      const { numUpdatedRows } = await db
        .updateTable('cardAttempts')
        .set({ askAt: nextAskAt(order, now()) })
        .where('orderId', '=', order.id)
        .where('askAt', '<=', now())
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return;
      const outcome = await settleCard(market, order, false);
      if (outcome === 'failed' && (await releasedOverADayAgo(market, order.id))) await stopAsking(db, order.id);
    }),
  );
  return due.length;
}
