import { dayOf } from '@toptan/contract/calendar';
import { id } from '@toptan/contract/wire';
import { z } from 'zod';
import { countOf } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { listHeldShipments } from '../orders/shipments';
import { listRefundsOwed } from '../payments/refunds';
import { listAwaitedTransfers } from '../payments/transfers';
import { readBalances } from './payouts/generating';

export type Chore =
  | 'transfers'
  | 'refunds'
  | 'heldShipments'
  | 'pendingStores'
  | 'supportRequests'
  | 'storesToPay'
  | 'scheduledPayouts'
  | 'lateShipments';

export const lateShipment = z.object({ id, store: z.string(), orderNumber: z.string(), estShipDate: z.string() });

const LATE_ONES_SHOWN = 20;

/** How much waits for the operator. */
export async function readToday({
  db,
  now,
}: Marketplace): Promise<{ counts: Record<Chore, number>; overdue: z.output<typeof lateShipment>[] }> {
  const late = db.selectFrom('shipments').where('shipments.status', '=', 'new').where('estShipDate', '<', dayOf(now()));
  const counts = {
    transfers: (await listAwaitedTransfers(db)).total,
    refunds: (await listRefundsOwed(db)).total,
    heldShipments: (await listHeldShipments(db)).total,
    pendingStores: await countOf(db.selectFrom('stores').where('status', '=', 'pending')),
    supportRequests: await countOf(db.selectFrom('supportRequests').where('status', '=', 'open')),
    storesToPay: (await readBalances(db)).filter(({ net }) => net > 0).length,
    scheduledPayouts: await countOf(db.selectFrom('payouts').where('paidAt', 'is', null)),
    lateShipments: await countOf(late),
  };
  const overdue = await late
    .innerJoin('stores', 'stores.id', 'shipments.storeId')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .select(['shipments.id', 'stores.name as store', 'number as orderNumber', 'estShipDate'])
    .orderBy('estShipDate')
    .orderBy('shipments.id')
    .limit(LATE_ONES_SHOWN)
    .execute();
  return { counts, overdue };
}
