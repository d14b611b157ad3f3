import { payout } from '@toptan/contract/sales';
import { id } from '@toptan/contract/wire';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/connect';
import { readPage, type Page } from '../../db/paging';
import type { Marketplace } from '../../marketplace';
import { found, Refusal } from '../../refusal';

/** `iban` is where it went, or where it should go. */
export const payoutRecord = payout.extend({ storeId: id, store: z.string(), iban: z.string().nullable() });
export type PayoutRecord = z.output<typeof payoutRecord>;

const payoutRecords = (db: Db) =>
  db
    .selectFrom('payouts')
    .innerJoin('stores', 'stores.id', 'payouts.storeId')
    .selectAll('payouts')
    .select([
      'stores.name as store',
      sql<string | null>`case when "paidAt" is null then "payoutIban" else "paidTo" end`.as('iban'),
      sql<PayoutRecord['status']>`case when "paidAt" is null then 'scheduled' else 'paid' end`.as('status'),
    ])
    .orderBy('payouts.id', 'desc');

export interface PayoutFilter {
  storeId?: number;
  scheduled?: true;
  page?: number;
}

export function listPayouts(db: Db, { storeId, scheduled, page }: PayoutFilter): Promise<Page<PayoutRecord>> {
  let payouts = payoutRecords(db);
  if (storeId !== undefined) payouts = payouts.where('storeId', '=', storeId);
  if (scheduled) payouts = payouts.where('paidAt', 'is', null);
  return readPage(payouts, page);
}

export const scheduledPayouts = (db: Db): Promise<PayoutRecord[]> =>
  payoutRecords(db).where('paidAt', 'is', null).execute();

const readPayout = async (db: Db, payoutId: number): Promise<PayoutRecord> =>
  found(await payoutRecords(db).where('payouts.id', '=', payoutId).executeTakeFirst(), `payout: ${payoutId}`);

/** Records that the money was sent. A second time is refused, as a warning that it may have been sent twice. */
export async function markPayoutPaid({ db, now }: Marketplace, payoutId: number): Promise<PayoutRecord> {
  const { iban } = await readPayout(db, payoutId);
  const { numUpdatedRows } = await db
    .updateTable('payouts')
    .set({ paidAt: now(), paidTo: iban })
    .where('id', '=', payoutId)
    .where('paidAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('WRONG_STATE', `Payout ${payoutId} is already marked as paid`);
  return readPayout(db, payoutId);
}
