import { estimateShipDay } from '@toptan/contract/calendar';
import type { StoreGroup } from '@toptan/contract/pricing';
import { percentOf } from '@toptan/contract/shares';
import type { Insertable } from 'kysely';
import type { OfferedLine } from '../cart/offers';
import { insertMany } from '../db/bulk-writes';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import type { OrderParts } from './presenting';
import type { OrderRow, ShipmentsTable } from './tables';

type Group = StoreGroup<OfferedLine>;

function shipmentFor(order: OrderRow, group: Group, commissionRate: number): Insertable<ShipmentsTable> {
  const { subtotal, shippingFee, discount, storeDiscount, total } = group;
  const isPaid = order.paymentState === 'paid';
  return {
    orderId: order.id,
    storeId: group.store.id,
    status: isPaid ? 'new' : 'awaiting_payment',
    paidAt: isPaid ? order.createdAt : null,
    subtotal,
    shippingFee,
    discount,
    storeDiscount,
    total,
    gross: subtotal - storeDiscount + shippingFee,
    commission: percentOf(subtotal - storeDiscount, commissionRate),
    estShipDate: estimateShipDay(order.createdAt, Math.max(...group.lines.map((line) => line.dispatchDays))),
    updatedAt: order.createdAt,
  };
}

/** Freezes each store's part of a new order as a shipment with its lines, in two statements however many there are. */
export async function insertShipments(
  trx: Db,
  order: OrderRow,
  groups: Group[],
  commissionRate: number,
): Promise<OrderParts['shipments']> {
  const parts = groups.map((group) => shipmentFor(order, group, commissionRate));
  const rows = await insertMany(trx, 'shipments', parts).returningAll().execute();
  const rowOfStore = new Map(rows.map((row) => [row.storeId, row]));
  const shipments = groups.map(({ store, lines }) => ({
    storeName: store.name,
    lines,
    ...found(rowOfStore.get(store.id), 'shipment'),
  }));
  const lineRows = shipments.flatMap(({ id: shipmentId, lines }) =>
    lines.map(({ variantId, productId, title, optionLabel, price: unitPrice, qty }) => {
      return { shipmentId, variantId, productId, title, optionLabel, unitPrice, qty, stockTaken: qty };
    }),
  );
  const inserted = await insertMany(trx, 'orderLines', lineRows).returning(['id', 'variantId']).execute();
  const lineIds = new Map(inserted.map(({ variantId, id }) => [variantId, id]));

  return shipments.map((shipment) => ({
    ...shipment,
    lines: shipment.lines.map((line) => {
      return { id: found(lineIds.get(line.variantId), 'line'), unitPrice: line.price, reviewed: false, ...line };
    }),
  }));
}
