import { sql, type Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import type { ProductsTable } from './tables';

/** True for what buyers may see and buy, in a query that joins `products` and `stores`. */
export const productIsVisible = sql<boolean>`(products.active = 1 and products.hidden = 0 and stores.status = 'active')`;

/** A product that buyers may see, or NOT_FOUND. */
export async function visibleProduct(db: Db, id: number): Promise<Selectable<ProductsTable>> {
  const row = await db
    .selectFrom('products')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .selectAll('products')
    .where('products.id', '=', id)
    .where(productIsVisible)
    .executeTakeFirst();
  return found(row, 'product');
}
