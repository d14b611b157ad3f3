import type { Db } from '../db/connect';
import { countOf } from '../db/paging';
import { sql } from 'kysely';
import { listRefundsOwed } from '../payments/refunds';
import { listAwaitedTransfers } from '../payments/transfers';

/** How much waits for the operator. */
export async function countMoneyWaiting(
  db: Db,
): Promise<{ transfers: number; refunds: number; heldShipments: number }> {
  return {
    transfers: (await listAwaitedTransfers(db)).total,
    refunds: (await listRefundsOwed(db)).total,
    heldShipments: await countOf(db.selectFrom('shipments').where('held', '=', sql.lit(1))),
  };
}
