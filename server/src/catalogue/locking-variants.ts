import { isPostgres, type Db } from '../db/connect';

/**
 * Reads the variants' stock, which no one else can then change until the transaction ends.
 *
 * On PostgreSQL, transactions that change several variants must lock them in one order, or they deadlock. It takes a
 * statement of its own: as a subquery of the update, it still deadlocks on the rows' older versions.
 */
export function lockVariants(trx: Db, ids: number[]): Promise<{ id: number; stock: number }[]> {
  const variants = trx.selectFrom('variants').select(['id', 'stock']).where('id', 'in', ids).orderBy('id');
  return (isPostgres(trx) ? variants.forNoKeyUpdate() : variants).execute();
}
