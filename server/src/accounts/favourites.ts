import { meanRating } from '@toptan/contract/catalogue';
import { MAX_FAVOURITES } from '@toptan/contract/favourites';
import type { ProductSummary } from '@toptan/contract/search';
import { firstThumbnailOf } from '../catalogue/photo-names';
import { productIsVisible, visibleProduct } from '../catalogue/visibility';
import type { Db } from '../db/connect';
import { countOf, pageOfList, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { Refusal } from '../refusal';
import { readListings, readStoreNames } from '../search/index/listings';

/** A favourite that goes off sale is kept, and listed again when it returns. */
const onSale = (db: Db, userId: number) =>
  db
    .selectFrom('favourites')
    .innerJoin('products', 'products.id', 'favourites.productId')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .where('userId', '=', userId)
    .where(productIsVisible);

export async function favouriteIds(db: Db, userId: number): Promise<number[]> {
  const lastFirst = onSale(db, userId).orderBy('favourites.createdAt', 'desc').orderBy('productId', 'desc');
  return (await lastFirst.select('productId').execute()).map((row) => row.productId);
}

async function summariesOf(db: Db, ids: number[]): Promise<ProductSummary[]> {
  const [listings, storeNames] = await Promise.all([readListings(db, ids), readStoreNames(db)]);
  return ids.flatMap((id) => {
    const { product, variants: [shown] = [] } = listings.get(id) ?? {};
    if (!product || !shown) return [];
    return {
      variantId: shown.id,
      price: shown.price,
      inStock: shown.stock > 0,
      photo: firstThumbnailOf(product.photos),
      rating: meanRating(product.starSum, product.ratingCount),
      storeName: storeNames.get(product.storeId) ?? '',
      ...product,
    };
  });
}

export async function listFavourites(db: Db, userId: number, page?: number): Promise<Page<ProductSummary>> {
  const { items: ids, ...paging } = pageOfList(await favouriteIds(db, userId), page);
  return { ...paging, items: ids.length === 0 ? [] : await summariesOf(db, ids) };
}

export async function addFavourite({ db, now }: Marketplace, userId: number, productId: number): Promise<void> {
  await visibleProduct(db, productId);
  if ((await countOf(onSale(db, userId).where('productId', '!=', productId))) >= MAX_FAVOURITES) {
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
