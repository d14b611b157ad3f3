import { photoPath, thumbnailPath } from '@toptan/contract/catalogue';
import type { SellerProduct } from '@toptan/contract/seller-products';
import { nameKey } from '@toptan/contract/text';
import { sql } from 'kysely';
import { photoNamesOf } from '../../catalogue/photo-names';
import { isPostgres, type Db } from '../../db/connect';
import { pageOfList, readIdPage, type Page } from '../../db/paging';
import { found } from '../../refusal';

/** Those of `ids` that are the store's, newest first. */
async function readProducts(db: Db, storeId: number, ids: number[]): Promise<SellerProduct[]> {
  if (ids.length === 0) return [];
  const [products, variants] = await Promise.all([
    db.selectFrom('products').selectAll().where('id', 'in', ids).orderBy('id', 'desc').execute(),
    db
      .selectFrom('variants')
      .select(['id', 'productId', 'optionLabel', 'price', 'stock'])
      .where('productId', 'in', ids)
      .where('archived', '=', 0)
      .orderBy('id')
      .execute(),
  ]);
  return products
    .filter((product) => product.storeId === storeId)
    .map((product) => ({
      variants: variants.filter((variant) => variant.productId === product.id),
      ...product,
      active: product.active === 1,
      hidden: product.hidden === 1,
      photos: photoNamesOf(product.photos).map((name) => ({
        name,
        path: photoPath(name),
        thumbnail: thumbnailPath(name),
      })),
    }));
}

export const readOwnProduct = async (db: Db, storeId: number, id: number): Promise<SellerProduct> =>
  found((await readProducts(db, storeId, [id]))[0], 'product');

/** Newest first. The buyers' search knows only what is on sale, and a seller must find the rest too. */
async function findIds(db: Db, storeId: number, text: string): Promise<number[]> {
  const own = db.selectFrom('products').select('id').where('storeId', '=', storeId);
  const placeOf = sql.raw(isPostgres(db) ? 'strpos' : 'instr');
  const words = [...new Set(nameKey(text).split(' '))];
  const named = own.where((eb) => eb.and(words.map((word) => sql<boolean>`${placeOf}("findKey", ${word}) > 0`)));
  const bearers = db
    .selectFrom('products')
    .select('id')
    .where('barcode', '=', text)
    .unionAll(db.selectFrom('variants').select('productId as id').where('barcode', '=', text));
  // One pass over the store gives both the page and the total, and one text is far quicker to send than many rows.
  const { ids } = await db
    .selectFrom(named.unionAll(own.where('id', 'in', bearers)).as('found'))
    .select(sql<string | null>`string_agg(cast(id as text), ',')`.as('ids'))
    .executeTakeFirstOrThrow();
  const sorted = (ids?.split(',') ?? []).map(Number).sort((a, b) => b - a);
  return sorted.filter((id, place) => id !== sorted[place - 1]);
}

export async function listOwnProducts(
  db: Db,
  storeId: number,
  { q, page }: { q?: string; page?: number },
): Promise<Page<SellerProduct>> {
  const all = db.selectFrom('products').where('storeId', '=', storeId).orderBy('id', 'desc');
  const ids = q ? pageOfList(await findIds(db, storeId, q), page) : await readIdPage(all, page);
  return { ...ids, items: await readProducts(db, storeId, ids.items) };
}
