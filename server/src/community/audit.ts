import { sql } from 'kysely';
import type { Db } from '../db/connect';

const RATED = [
  { noun: 'Product', table: 'products', key: 'products.id' },
  { noun: 'Store', table: 'stores', key: 'products.storeId' },
];

/** A sentence for each rating that is not that of its reviews. Each check is one statement, and so one moment. */
export async function auditRatings(db: Db): Promise<string[]> {
  const faults = [];
  for (const { noun, table, key } of RATED) {
    const { rows } = await sql<{ id: number }>`
      select rated.id from ${sql.table(table)} rated
      left join (
        select ${sql.ref(key)} as id, sum(stars) as stars, count(*) as count
        from reviews join products on products.id = reviews."productId"
        where reviews.hidden = 0 group by ${sql.ref(key)}
      ) given on given.id = rated.id
      where "starSum" <> coalesce(given.stars, 0) or "ratingCount" <> coalesce(given.count, 0)
      order by rated.id`.execute(db);
    faults.push(rows.map(({ id }) => `${noun} ${id} has a rating that is not that of its reviews`));
  }
  return faults.flat();
}
