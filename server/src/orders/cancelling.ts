import type { CancelCause, RefundReason } from '@toptan/contract/order';
import { sumOf } from '@toptan/contract/shares';
import { adjustVoucher } from '../cart/vouchers';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { receivedFor, recordRefunds } from '../payments/ledger';
import { Refusal } from '../refusal';
import { endHold } from './holds';
import { withLockedOrder } from './locking';
import { moveShipments, type MovedShipment, type ShipmentChoice } from './moves';
import { readShipment, wrongState } from './shipments';
import { returnStock } from './stock';
import type { OrderRow, ShipmentRow } from './tables';

type Standing = Pick<ShipmentRow, 'status' | 'refundedAt'>;

const shipmentsOf = (trx: Db, order: OrderRow): Promise<Standing[]> =>
  trx.selectFrom('shipments').select(['status', 'refundedAt']).where('orderId', '=', order.id).execute();

/** A gift gets back the shares of the shipments just `undone`; a coupon its use, once all are cancelled. */
async function restoreVoucher(
  trx: Db,
  order: OrderRow,
  undone: MovedShipment[],
  all: Pick<Standing, 'status'>[],
): Promise<void> {
  if (order.voucherId === null) return;
  const uses = all.every((shipment) => shipment.status === 'cancelled') ? 1 : 0;
  await adjustVoucher(trx, order.voucherId, { uses, balance: sumOf(undone, (shipment) => shipment.discount) });
}

/** Cancels a locked order if it is still unpaid. Whatever was paid towards it is owed back, for `reason`. */
export async function releaseOrder(
  trx: Db,
  order: OrderRow,
  cancelCause: CancelCause,
  now: number,
  reason: RefundReason = 'cancelled',
): Promise<void> {
  if (order.paymentState !== 'pending') return;
  await endHold(trx, order.id, 'failed');
  const released = await moveShipments(trx, 'release', { orderId: order.id }, now, { cancelCause });
  await recordRefunds(trx, { orderId: order.id, amount: await receivedFor(trx, order.id), reason, createdAt: now });
  await restoreVoucher(trx, order, released, released);
  await returnStock(
    trx,
    released.map((shipment) => shipment.id),
  );
}

/** Owes the buyer each shipment's own share. The other shipments are not repriced. */
async function giveBack(
  trx: Db,
  order: OrderRow,
  undone: MovedShipment[],
  reason: RefundReason,
  now: number,
): Promise<void> {
  await recordRefunds(
    trx,
    ...undone.map(({ id, total }) => ({ orderId: order.id, shipmentId: id, amount: total, reason, createdAt: now })),
  );
  const all = await shipmentsOf(trx, order);
  if (all.every((shipment) => shipment.status === 'cancelled' || shipment.refundedAt !== null)) {
    await trx.updateTable('orders').set({ paymentState: 'refunded' }).where('id', '=', order.id).execute();
  }
  await restoreVoucher(trx, order, undone, all);
}

async function cancelPaid(
  trx: Db,
  order: OrderRow,
  chosen: ShipmentChoice,
  cancelCause: CancelCause,
  now: number,
): Promise<void> {
  const cancelled = await moveShipments(trx, 'cancel', chosen, now, { cancelCause });
  if (cancelled.length === 0) return;
  await giveBack(trx, order, cancelled, 'cancelled', now);
  await returnStock(
    trx,
    cancelled.map((shipment) => shipment.id),
  );
}

/** Cancels all of an order, or nothing if part of it has shipped. Safe to repeat. */
export const cancelOrder = ({ db, now }: Marketplace, orderId: number, cause: CancelCause): Promise<void> =>
  withLockedOrder(db, orderId, async (trx, order) => {
    if (order.paymentState === 'pending') return releaseOrder(trx, order, cause, now());
    await cancelPaid(trx, order, { orderId }, cause, now());
    if ((await shipmentsOf(trx, order)).some((shipment) => shipment.status !== 'cancelled')) {
      throw new Refusal('WRONG_STATE', 'Part of this order has shipped. Cancel the other shipments one by one');
    }
  });

/** Cancels an order unless it has been paid in the meantime, and tells whether it did. */
export const cancelIfUnpaid = ({ db, now }: Marketplace, orderId: number, cause: CancelCause): Promise<boolean> =>
  withLockedOrder(db, orderId, async (trx, order) => {
    await releaseOrder(trx, order, cause, now());
    return order.paymentState === 'pending';
  });

/** Cancels one paid shipment before it ships. Safe to repeat. */
export async function cancelShipment({ db, now }: Marketplace, id: number, cause: CancelCause): Promise<void> {
  await withLockedOrder(db, (await readShipment(db, id)).orderId, async (trx, order) => {
    if (order.paymentState === 'pending') throw new Refusal('WRONG_STATE', 'An unpaid order is cancelled whole');
    await cancelPaid(trx, order, { ids: [id] }, cause, now());
    const shipment = await readShipment(trx, id);
    if (shipment.status !== 'cancelled') throw wrongState(shipment, 'cancelled');
  });
}

/** Refunds a shipment that has left the store, so no stock comes back. */
export async function refundShipment({ db, now }: Marketplace, id: number): Promise<void> {
  await withLockedOrder(db, (await readShipment(db, id)).orderId, async (trx, order) => {
    const shipment = await readShipment(trx, id);
    if (shipment.shippedAt === null) throw wrongState(shipment, 'refunded');
    if (shipment.refundedAt !== null) throw new Refusal('WRONG_STATE', 'This shipment is already refunded');
    await trx
      .updateTable('shipments')
      .set({ refundedAt: now(), held: 0, updatedAt: now() })
      .where('id', '=', id)
      .execute();
    await giveBack(trx, order, [shipment], 'after_shipping', now());
  });
}
