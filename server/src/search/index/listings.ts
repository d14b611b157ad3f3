import { sql, type Selectable } from 'kysely';
import type { ProductsTable, VariantsTable } from '../../catalogue/tables';
import { productIsVisible } from '../../catalogue/visibility';
import type { Db } from '../../db/connect';

const PRODUCT_COLUMNS = [
  'products.id',
  'storeId',
  'categoryId',
  'title',
  'brand',
  'description',
  'photos',
  'products.starSum',
  'products.ratingCount',
  'products.createdAt',
] as const;

type Unqualified<Column> = Column extends `products.${infer Name}` ? Name : Column;

type ListedVariant = Pick<Selectable<VariantsTable>, 'id' | 'optionLabel' | 'price' | 'stock'>;

/** What search knows of a product that buyers can see. It has at least one variant. */
export interface Listing {
  product: Pick<Selectable<ProductsTable>, Unqualified<(typeof PRODUCT_COLUMNS)[number]>>;
  /** The one to show comes first. */
  variants: ListedVariant[];
}

const preferredFirst = (a: ListedVariant, b: ListedVariant): number =>
  Number(b.stock > 0) - Number(a.stock > 0) || a.price - b.price || a.id - b.id;

/** The visible products among `ids`. */
export async function readListings(db: Db, ids: number[]): Promise<Map<number, Listing>> {
  const [products, variants] = await Promise.all([
    db
      .selectFrom('products')
      .innerJoin('stores', 'stores.id', 'products.storeId')
      .select(PRODUCT_COLUMNS)
      .where('products.id', 'in', ids)
      .where(productIsVisible)
      .execute(),
    db
      .selectFrom('variants')
      .select(['id', 'productId', 'optionLabel', 'price', 'stock'])
      .where('productId', 'in', ids)
      .where('archived', '=', 0)
      .execute(),
  ]);
  const listings = new Map<number, Listing>(products.map((product) => [product.id, { product, variants: [] }]));
  for (const variant of variants) listings.get(variant.productId)?.variants.push(variant);
  for (const [id, listing] of listings) {
    if (listing.variants.length === 0) listings.delete(id);
    else listing.variants.sort(preferredFirst);
  }
  return listings;
}

/** So many products' rows fit the database's cache, and are then quick to read in any order. */
const STRETCH = 20_000;

/**
 * The ids of all products, or of those in the given stores. A word's products mostly share a category, so within a
 * stretch they come by category: an index that is filled in this order has them close together in memory.
 */
export async function readProductIds(db: Db, storeIds?: number[]): Promise<number[]> {
  const all = db
    .selectFrom('products')
    .select('id')
    .orderBy(sql`id / ${sql.lit(STRETCH)}`)
    .orderBy('categoryId')
    .orderBy('id');
  const rows = await (storeIds ? all.where('storeId', 'in', storeIds) : all).execute();
  return rows.map((row) => row.id);
}

export async function readStoreNames(db: Db): Promise<Map<number, string>> {
  const stores = await db.selectFrom('stores').select(['id', 'name']).execute();
  return new Map(stores.map(({ id, name }) => [id, name]));
}
