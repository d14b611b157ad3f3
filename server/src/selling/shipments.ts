import type { SellerShipment, SellerShipmentRow, ShipmentTab } from '@toptan/contract/seller-shipments';
import type { NotNull } from 'kysely';
import { firstThumbnailOf } from '../catalogue/photo-names';
import type { Db } from '../db/connect';
import { countOf, inOrderOf, readIdPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { addressOf } from '../orders/address';
import { found } from '../refusal';

/** Those of `ids` that the store may see: its own, once they are paid. */
async function readShipments(db: Db, storeId: number, ids: number[]): Promise<SellerShipment[]> {
  if (ids.length === 0) return [];
  const shipments = await db
    .selectFrom('shipments')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .selectAll('shipments')
    .select('address')
    .where('shipments.id', 'in', ids)
    .$narrowType<{ paidAt: NotNull; status: SellerShipment['status'] }>()
    .execute();
  const lines = await db
    .selectFrom('orderLines')
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .selectAll('orderLines')
    .select(['sku', 'categoryId', 'photos'])
    .where('shipmentId', 'in', ids)
    .orderBy('orderLines.id')
    .execute();
  return inOrderOf(ids, shipments)
    .filter((shipment) => shipment.storeId === storeId && shipment.paidAt !== null)
    .map((shipment) => ({
      net: shipment.gross - shipment.commission,
      ...shipment,
      address: addressOf(shipment.address),
      lines: lines
        .filter((line) => line.shipmentId === shipment.id)
        .map((line) => ({ photo: firstThumbnailOf(line.photos), ...line })),
    }));
}

export const readOwnShipment = async (db: Db, storeId: number, id: number): Promise<SellerShipment> =>
  found((await readShipments(db, storeId, [id]))[0], 'shipment');

export async function openShipment({ db, now }: Marketplace, storeId: number, id: number): Promise<SellerShipment> {
  const shipment = await readOwnShipment(db, storeId, id);
  if (shipment.status === 'new') {
    await db
      .updateTable('shipments')
      .set({ openedAt: now() })
      .where('id', '=', id)
      .where('openedAt', 'is', null)
      .execute();
  }
  return shipment;
}

const rowOf = ({ address, lines, ...shipment }: SellerShipment): SellerShipmentRow => ({
  ...shipment,
  recipient: address?.recipient ?? '',
  province: address?.province ?? '',
  firstTitle: lines[0]?.title ?? '',
  lineCount: lines.length,
});

export async function listOwnShipments(
  db: Db,
  storeId: number,
  { tab = 'new', page }: { tab?: ShipmentTab; page?: number },
): Promise<Page<SellerShipmentRow> & { counts: Record<ShipmentTab, number> }> {
  const own = db.selectFrom('shipments').where('storeId', '=', storeId);
  const waiting = own.where('status', '=', 'new').orderBy('paidAt').orderBy('id');
  const tabs = {
    new: waiting.where('openedAt', 'is', null),
    toShip: waiting.where('openedAt', 'is not', null),
    shipped: own.where('shippedAt', 'is not', null).orderBy('shippedAt', 'desc').orderBy('id', 'desc'),
  };
  const [fresh, toShip, shipped] = await Promise.all([countOf(tabs.new), countOf(tabs.toShip), countOf(tabs.shipped)]);
  const counts = { new: fresh, toShip, shipped };
  const ids = await readIdPage(tabs[tab], page, counts[tab]);
  return { ...ids, counts, items: (await readShipments(db, storeId, ids.items)).map(rowOf) };
}
