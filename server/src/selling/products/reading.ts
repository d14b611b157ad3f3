import { photoPath, thumbnailPath } from '@toptan/contract/catalogue';
import type { SellerProduct } from '@toptan/contract/seller-products';
import { nameKey } from '@toptan/contract/text';
import { expressionBuilder, sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import { photoNamesOf } from '../../catalogue/photo-names';
import type { ProductsTable } from '../../catalogue/tables';
import type { Db } from '../../db/connect';
import { readPage, type Page } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { found } from '../../refusal';

async function withVariants(db: Db, products: Selectable<ProductsTable>[]): Promise<SellerProduct[]> {
  if (products.length === 0) return [];
  const ids = products.map((product) => product.id);
  const variants = await db
    .selectFrom('variants')
    .select(['id', 'productId', 'optionLabel', 'price', 'stock'])
    .where('productId', 'in', ids)
    .where('archived', '=', 0)
    .orderBy('id')
    .execute();
  return products.map((product) => ({
    ...product,
    active: product.active === 1,
    hidden: product.hidden === 1,
    photos: photoNamesOf(product.photos).map((name) => ({
      name,
      path: photoPath(name),
      thumbnail: thumbnailPath(name),
    })),
    variants: variants.filter((variant) => variant.productId === product.id),
  }));
}

export async function readOwnProduct(db: Db, storeId: number, id: number): Promise<SellerProduct> {
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', id)
    .where('storeId', '=', storeId)
    .execute();
  return found((await withVariants(db, rows))[0], 'product');
}

const holds = (column: Expression<unknown>, word: string): Expression<SqlBool> =>
  sql`${column} like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

/** The buyers' search knows only what is on sale, and a seller must find the rest too. */
async function matching(db: Db, storeId: number, text: string): Promise<Expression<SqlBool>> {
  // The database can't fold Turkish letters, so the store's brands are matched here.
  const rows = await db.selectFrom('products').select('brand').distinct().where('storeId', '=', storeId).execute();
  const brands = rows.map(({ brand }) => ({ brand, key: nameKey(brand) }));
  const eb = expressionBuilder<Tables, 'products'>();
  const words = [...new Set(nameKey(text).split(' '))].map((word) => {
    const named = brands
      .filter(({ key }) => key.startsWith(word) || key.includes(` ${word}`))
      .map(({ brand }) => brand);
    return eb.or([holds(eb.ref('titleKey'), word), ...(named.length > 0 ? [eb('brand', 'in', named)] : [])]);
  });
  const bearers = db.selectFrom('variants').select('productId').where('barcode', '=', text);
  return eb.or([
    eb.and(words),
    eb('sku', '=', text),
    holds(eb.fn('lower', ['sku']), text.toLowerCase()),
    eb('barcode', '=', text),
    eb('id', 'in', bearers),
  ]);
}

export async function listOwnProducts(
  db: Db,
  storeId: number,
  { q, page }: { q?: string; page?: number },
): Promise<Page<SellerProduct>> {
  const all = db.selectFrom('products').selectAll().where('storeId', '=', storeId).orderBy('id', 'desc');
  const products = await readPage(q ? all.where(await matching(db, storeId, q)) : all, page);
  return { ...products, items: await withVariants(db, products.items) };
}
