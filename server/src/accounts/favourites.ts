import { meanRating } from '@toptan/contract/catalogue';
import { MAX_FAVOURITES } from '@toptan/contract/favourites';
import type { ProductSummary } from '@toptan/contract/search';
import { sql } from 'kysely';
import { firstThumbnailOf } from '../catalogue/first-thumbnail';
import { productIsVisible } from '../catalogue/visibility';
import { visibleProduct } from '../catalogue/visible-product';
import type { Db } from '../db/connect';
import { pageOfList, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { Refusal } from '../refusal';

/** A favourite that goes off sale is kept, and listed again when it returns. */
export async function favouriteIds(db: Db, userId: number): Promise<number[]> {
  const rows = await db
    .selectFrom('favourites')
    .innerJoin('products', 'products.id', 'favourites.productId')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .select('productId')
    .where('userId', '=', userId)
    .where(productIsVisible)
    .orderBy('favourites.createdAt', 'desc')
    .orderBy('productId', 'desc')
    .execute();
  return rows.map((row) => row.productId);
}

async function summariesOf(db: Db, ids: number[]): Promise<ProductSummary[]> {
  const rows = await db
    .selectFrom('products')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .innerJoin('variants', 'variants.productId', 'products.id')
    .select(['products.id', 'title', 'brand', 'categoryId', 'photos', 'products.starSum', 'products.ratingCount'])
    .select(['storeId', 'stores.name as storeName', 'variants.id as variantId', 'price', 'stock'])
    .where('products.id', 'in', ids)
    .where('archived', '=', 0)
    .orderBy(sql`stock = 0`)
    .orderBy('price')
    .orderBy('variants.id')
    .execute();
  return ids
    .flatMap((id) => rows.find((row) => row.id === id) ?? [])
    .map(({ photos, starSum, ratingCount, stock, ...product }) => ({
      ...product,
      photo: firstThumbnailOf(photos),
      rating: meanRating(starSum, ratingCount),
      inStock: stock > 0,
    }));
}

export async function listFavourites(db: Db, userId: number, page?: number): Promise<Page<ProductSummary>> {
  const { items: ids, ...paging } = pageOfList(await favouriteIds(db, userId), page);
  return { ...paging, items: ids.length === 0 ? [] : await summariesOf(db, ids) };
}

export async function addFavourite({ db, now }: Marketplace, userId: number, productId: number): Promise<void> {
  await visibleProduct(db, productId);
  const ids = await favouriteIds(db, userId);
  if (ids.length >= MAX_FAVOURITES && !ids.includes(productId)) {
    throw new Refusal('TOO_MANY_FAVOURITES', `At most ${MAX_FAVOURITES} favourites. Remove one first`);
  }
  await db
    .insertInto('favourites')
    .values({ userId, productId, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavourite(db: Db, userId: number, productId: number): Promise<void> {
  await db.deleteFrom('favourites').where('userId', '=', userId).where('productId', '=', productId).execute();
}
