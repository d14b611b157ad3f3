import { dayOf } from '@toptan/contract/calendar';
import { id } from '@toptan/contract/wire';
import { z } from 'zod';
import { report, table, type Commands } from '../cli/console';
import { tableOf } from '../cli/lists';
import { countOf } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { countMoneyWaiting } from '../orders/waiting';
import { readBalances } from './payouts/generating';

/** Each kind of waiting work, with the command that deals with it. */
const CHORES = {
  transfers: ['Transfers to confirm', 'transfer list'],
  refunds: ['Refunds owed', 'refund list'],
  heldShipments: ['Shipments held out of payouts', 'shipment --help'],
  pendingStores: ['Stores to approve', 'store list'],
  supportRequests: ['Support requests to answer', 'support list'],
  storesToPay: ['Stores with earnings in no payout', 'payout generate'],
  scheduledPayouts: ['Payouts to send', 'payout list --scheduled'],
  lateShipments: ['Shipments past their ship date', ''],
} as const;
type Chore = keyof typeof CHORES;

const lateShipment = z.object({ id, store: z.string(), orderNumber: z.string(), estShipDate: z.string() });

const LATE_ONES_SHOWN = 20;

async function readToday({
  db,
  now,
}: Marketplace): Promise<{ counts: Record<Chore, number>; overdue: z.output<typeof lateShipment>[] }> {
  const late = db.selectFrom('shipments').where('shipments.status', '=', 'new').where('estShipDate', '<', dayOf(now()));
  const counts = {
    ...(await countMoneyWaiting(db)),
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

export const todayCommands: Commands = (program, io) => {
  program
    .command('today')
    .description('show everything that waits for the operator')
    .action(async () => {
      const { counts, overdue } = await readToday(await io.market());
      const rows = Object.entries(CHORES)
        .map(([chore, [what, command]]) => [what, counts[chore as Chore], command])
        .filter(([, count]) => count !== 0);
      const parts = [rows.length === 0 ? 'Nothing is waiting.' : table(['Waiting', 'Count', 'Command'], rows)];
      if (overdue.length > 0) {
        parts.push(
          'Longest overdue:',
          tableOf(overdue, {
            Shipment: (shipment) => shipment.id,
            Store: (shipment) => shipment.store,
            Order: (shipment) => shipment.orderNumber,
            'Due to ship': (shipment) => shipment.estShipDate,
          }),
        );
      }
      report(io, { ...counts, longestOverdue: z.array(lateShipment).encode(overdue) }, parts.join('\n'));
    });
};
