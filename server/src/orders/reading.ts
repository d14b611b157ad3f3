import type { Order, OrderSummary, OrderWithToken } from '@toptan/contract/order';
import { firstThumbnailOf } from '../catalogue/photo-names';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { receivedFor } from '../payments/ledger';
import { found } from '../refusal';
import { findOrder, tokenOf } from './access';
import { awaitsTransfer, overallStatus, presentOrder, type OrderParts } from './presenting';
import type { OrderRow, ShipmentRow } from './tables';

const shipmentsWithStore = (db: Db, orderIds: number[]): Promise<(ShipmentRow & { storeName: string })[]> =>
  db
    .selectFrom('shipments')
    .innerJoin('stores', 'stores.id', 'shipments.storeId')
    .selectAll('shipments')
    .select('stores.name as storeName')
    .where('orderId', 'in', orderIds)
    .orderBy('shipments.id')
    .execute();

const readLines = (db: Db, orderId: number) =>
  db
    .selectFrom('shipments')
    .innerJoin('orderLines', 'orderLines.shipmentId', 'shipments.id')
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .select(['orderLines.id', 'shipmentId', 'variantId', 'productId', 'orderLines.title', 'optionLabel'])
    .select(['unitPrice', 'qty', 'reviewed', 'categoryId', 'photos'])
    .where('orderId', '=', orderId)
    .orderBy('orderLines.id')
    .execute();

async function readShipments(db: Db, orderId: number): Promise<OrderParts['shipments']> {
  const [shipments, rows] = await Promise.all([shipmentsWithStore(db, [orderId]), readLines(db, orderId)]);
  const lines = rows.map((row) => ({ photo: firstThumbnailOf(row.photos), ...row, reviewed: row.reviewed === 1 }));
  return shipments.map((shipment) => ({ lines: lines.filter((line) => line.shipmentId === shipment.id), ...shipment }));
}

async function readRefunds(db: Db, orderId: number): Promise<Order['refunds']> {
  const rows = await db.selectFrom('refunds').selectAll().where('orderId', '=', orderId).orderBy('id').execute();
  return rows.map((refund) => ({ settled: refund.settledAt !== null, ...refund }));
}

async function voucherCodeOf(db: Db, { voucherId }: OrderRow): Promise<string | null> {
  if (voucherId === null) return null;
  return (await db.selectFrom('vouchers').select('code').where('id', '=', voucherId).executeTakeFirstOrThrow()).code;
}

export async function describeOrder({ db, settings }: Marketplace, order: OrderRow): Promise<Order> {
  const [shipments, refunds, voucherCode, received] = await Promise.all([
    readShipments(db, order.id),
    readRefunds(db, order.id),
    voucherCodeOf(db, order),
    awaitsTransfer(order) ? receivedFor(db, order.id) : 0,
  ]);
  return presentOrder(settings, { order, shipments, refunds, voucherCode, received });
}

export const describeWithToken = async (market: Marketplace, order: OrderRow): Promise<OrderWithToken> => ({
  ...(await describeOrder(market, order)),
  orderToken: tokenOf(order),
});

export const readOrder = async (market: Marketplace, id: number): Promise<Order> =>
  describeOrder(market, found(await findOrder(market.db, id), 'order'));

export async function listMemberOrders(db: Db, userId: number, page?: number): Promise<Page<OrderSummary>> {
  const orders = await readPage(
    db.selectFrom('orders').selectAll().where('userId', '=', userId).orderBy('id', 'desc'),
    page,
  );
  const ids = orders.items.map((order) => order.id);
  const all = ids.length > 0 ? await shipmentsWithStore(db, ids) : [];
  const items = orders.items.map((order): OrderSummary => {
    const shipments = all.filter((shipment) => shipment.orderId === order.id);
    const status = overallStatus(shipments);
    if (order.locked) return { id: order.id, locked: true, createdAt: order.createdAt, status };
    return { status, shipments, ...order, locked: false };
  });
  return { ...orders, items };
}
