import { z } from 'zod';
import { report, table, type Commands } from '../cli/console';
import { tableOf } from '../cli/lists';
import { lateShipment, readToday, type Chore } from './today';

/** Each kind of waiting work, with the command that deals with it. */
const CHORES: Record<Chore, [string, string]> = {
  transfers: ['Transfers to confirm', 'transfer list'],
  refunds: ['Refunds owed', 'refund list'],
  heldShipments: ['Shipments held out of payouts', 'shipment held'],
  pendingStores: ['Stores to approve', 'store list'],
  supportRequests: ['Support requests to answer', 'support list'],
  storesToPay: ['Stores with earnings in no payout', 'payout generate'],
  scheduledPayouts: ['Payouts to send', 'payout list --scheduled'],
  lateShipments: ['Shipments past their ship date', ''],
};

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
