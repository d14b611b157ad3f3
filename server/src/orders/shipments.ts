import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { found, Refusal } from '../refusal';
import { moveShipments } from './moves';
import type { ShipmentRow } from './tables';

// None of these asks whose shipment it is: that is for the caller to check.

export interface Tracking {
  cargoCompany: string;
  trackingNo: string;
}

export const readShipment = async (db: Db, id: number): Promise<ShipmentRow> =>
  found(await db.selectFrom('shipments').selectAll().where('id', '=', id).executeTakeFirst(), 'shipment');

export const wrongState = ({ status }: ShipmentRow, wish: string): Refusal =>
  new Refusal('WRONG_STATE', `This shipment can't be ${wish}: its status is ${status}`, { status });

/** Repeating it with the same tracking changes nothing. */
export async function shipShipment(
  { db, now }: Marketplace,
  id: number,
  { cargoCompany, trackingNo }: Tracking,
): Promise<void> {
  await moveShipments(db, 'ship', { ids: [id] }, now(), { cargoCompany, trackingNo });
  const shipment = await readShipment(db, id);
  if (shipment.cargoCompany !== cargoCompany || shipment.trackingNo !== trackingNo)
    throw wrongState(shipment, 'shipped');
}

/** Leaves `shippedAt` alone, so the days until delivery keep counting. */
export async function correctTracking(
  { db, now }: Marketplace,
  id: number,
  { cargoCompany, trackingNo }: Tracking,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('shipments')
    .set({ cargoCompany, trackingNo, updatedAt: now() })
    .where('id', '=', id)
    .where('status', '=', 'shipped')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw wrongState(await readShipment(db, id), 'corrected');
}

export async function deliverShipment({ db, now }: Marketplace, id: number): Promise<void> {
  await moveShipments(db, 'deliver', { ids: [id] }, now());
  const shipment = await readShipment(db, id);
  if (shipment.status !== 'delivered') throw wrongState(shipment, 'delivered');
}

/** Keeps a shipment out of payouts, or lets it in again. */
export async function holdShipment({ db }: Marketplace, id: number, held: boolean): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('shipments')
    .set({ held: held ? 1 : 0 })
    .where('id', '=', id)
    .where('shippedAt', 'is not', null)
    .where('payoutId', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) return;
  const shipment = await readShipment(db, id);
  if (shipment.payoutId === null) throw wrongState(shipment, 'held');
  throw new Refusal('WRONG_STATE', `This shipment is already in payout ${shipment.payoutId}. It can still be refunded`);
}

type HeldShipment = Pick<ShipmentRow, 'id' | 'total'> & { number: string; storeName: string };

export const listHeldShipments = (db: Db, page?: number): Promise<Page<HeldShipment>> =>
  readPage(
    db
      .selectFrom('shipments')
      .innerJoin('orders', 'orders.id', 'shipments.orderId')
      .innerJoin('stores', 'stores.id', 'shipments.storeId')
      .select(['shipments.id', 'number', 'stores.name as storeName', 'shipments.total'])
      .where('held', '=', sql.lit(1))
      .orderBy('shipments.id'),
    page,
  );
