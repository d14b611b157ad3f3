import type { Kurus } from '@toptan/contract/money';
import type { Insertable } from 'kysely';
import { insertMany } from '../db/bulk-writes';
import type { Db } from '../db/connect';
import type { RefundsTable } from './tables';

export async function receivedFor(db: Db, orderId: number): Promise<Kurus> {
  const { received } = await db
    .selectFrom('payments')
    .select((eb) => eb.fn.sum<Kurus | null>('amount').as('received'))
    .where('orderId', '=', orderId)
    .executeTakeFirstOrThrow();
  return received ?? 0;
}

export async function recordPayment(trx: Db, orderId: number, amount: Kurus, now: number): Promise<void> {
  await trx.insertInto('payments').values({ orderId, amount, receivedAt: now }).execute();
}

/** Nothing is owed for an amount of 0, such as a shipment that a voucher paid for. */
export async function recordRefunds(trx: Db, ...refunds: Insertable<RefundsTable>[]): Promise<void> {
  const owed = refunds.filter((refund) => refund.amount > 0);
  if (owed.length > 0) await insertMany(trx, 'refunds', owed).execute();
}
