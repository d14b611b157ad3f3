import { estimateShipDay } from '@toptan/contract/calendar';
import { meanRating, photoPath, thumbnailPath, type ProductPage } from '@toptan/contract/catalogue';
import type { Marketplace } from '../marketplace';
import { photoNamesOf } from './photo-names';
import { readStoreFront } from './stores';
import { visibleProduct } from './visibility';

export async function readProductPage({ db, now }: Marketplace, id: number): Promise<ProductPage> {
  const product = await visibleProduct(db, id);
  const [store, variants] = await Promise.all([
    readStoreFront(db, product.storeId),
    db
      .selectFrom('variants')
      .select(['id', 'optionLabel', 'price', 'stock'])
      .where('productId', '=', id)
      .where('archived', '=', 0)
      .orderBy('id')
      .execute(),
  ]);
  const photos = photoNamesOf(product.photos);
  return {
    ...product,
    photos: photos.map(photoPath),
    thumbnails: photos.map(thumbnailPath),
    estShipDate: estimateShipDay(now(), product.dispatchDays),
    rating: meanRating(product.starSum, product.ratingCount),
    store,
    variants,
  };
}
