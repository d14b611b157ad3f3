import { id, instant } from '@toptan/contract/wire';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';

/** A review or a question as the operator sees it. */
export const writing = z.object({
  id,
  productId: id,
  product: z.string(),
  store: z.string(),
  text: z.string(),
  stars: z.int().optional(),
  answer: z.string().nullable().optional(),
  hidden: z.boolean(),
  createdAt: instant,
});
export type Writing = z.output<typeof writing>;

export async function listWritings(
  db: Db,
  table: 'reviews' | 'questions',
  { productId, page }: { productId?: number; page?: number },
): Promise<Page<Writing>> {
  const all = db
    .selectFrom(db.dynamic.table(table).as('writings'))
    .innerJoin('products', 'products.id', 'writings.productId')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .selectAll('writings')
    .select(['title as product', 'stores.name as store'])
    .orderBy('writings.id', 'desc');
  const rows = await readPage(productId === undefined ? all : all.where('productId', '=', productId), page);
  return { ...rows, items: rows.items.map((row) => ({ ...row, hidden: row.hidden === 1 })) };
}
