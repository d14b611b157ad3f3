import type { Db } from '../db/connect';
import { listRefundsOwed } from '../payments/refunds';
import { listAwaitedTransfers } from '../payments/transfers';
import { listHeldShipments } from './shipments';

/** How much waits for the operator. */
export async function countMoneyWaiting(
  db: Db,
): Promise<{ transfers: number; refunds: number; heldShipments: number }> {
  return {
    transfers: (await listAwaitedTransfers(db)).total,
    refunds: (await listRefundsOwed(db)).total,
    heldShipments: (await listHeldShipments(db)).total,
  };
}
