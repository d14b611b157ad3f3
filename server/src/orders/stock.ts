import type { CartLine } from '@toptan/contract/cart';
import { PostgresAdapter, sql } from 'kysely';
import type { Db } from '../db/connect';
import { Refusal } from '../refusal';

export interface Shortage {
  variantId: number;
  available: number;
  unavailable?: true;
}

export function refuseShortages(shortages: Shortage[]): void {
  if (shortages.length === 0) return;
  const message = shortages.map((line) => (line.unavailable ? 'Unavailable' : `Only ${line.available} left`));
  const lines = shortages.map((line) => ({ ...line, variantId: String(line.variantId) }));
  throw new Refusal('OUT_OF_STOCK', message.join('; '), { lines });
}

/**
 * On PostgreSQL, transactions that change several variants must lock them in one order, or they deadlock.
 * It takes a statement of its own: as a subquery of the update, it still deadlocks on the rows' older versions.
 */
async function lockInOrder(trx: Db, ids: number[]): Promise<void> {
  if (ids.length === 1 || !(trx.getExecutor().adapter instanceof PostgresAdapter)) return;
  await trx.selectFrom('variants').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
}

/** Adds or takes the lines' quantities in one statement, and returns the variants that had enough. */
async function changeStock(trx: Db, lines: CartLine[], sign: 1 | -1): Promise<number[]> {
  const ids = lines.map((line) => line.variantId);
  await lockInOrder(trx, ids);
  const cases = lines.map(({ variantId, qty }) => sql`when ${variantId} then cast(${sign * qty} as integer)`);
  const changed = sql`stock + case id ${sql.join(cases, sql` `)} end`;
  const { rows } = await sql<{ id: number }>`
    update variants set stock = ${changed} where id in (${sql.join(ids)}) and ${changed} >= 0 returning id`.execute(
    trx,
  );
  return rows.map((row) => row.id);
}

export async function takeStock(trx: Db, lines: CartLine[]): Promise<void> {
  const taken = await changeStock(trx, lines, -1);
  const short = lines.map((line) => line.variantId).filter((id) => !taken.includes(id));
  if (short.length === 0) return;
  refuseShortages(
    await trx
      .selectFrom('variants')
      .select(['id as variantId', 'stock as available'])
      .where('id', 'in', short)
      .execute(),
  );
}

export async function returnStock(trx: Db, shipmentIds: number[]): Promise<void> {
  const lines = await trx
    .updateTable('orderLines')
    .set((eb) => ({ stockReturned: eb('stockReturned', '+', eb.ref('stockTaken')) }))
    .where('shipmentId', 'in', shipmentIds)
    .returning(['variantId', 'stockTaken as qty'])
    .execute();
  await changeStock(trx, lines, 1);
}
