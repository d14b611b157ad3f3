import { MAX_PHOTOS } from '@toptan/contract/listing';
import { photoNamesOf } from '../../catalogue/photo-names';
import type { Db } from '../../db/connect';
import type { Marketplace } from '../../marketplace';
import { Refusal } from '../../refusal';
import { updateOwnProduct } from './editing';

const changePhotos = (db: Db, storeId: number, id: number, change: (names: string[]) => string[]): Promise<void> =>
  db.transaction().execute(async (trx) => {
    // Read by an update that changes nothing, so that uploads which arrive together take turns.
    const { photos } = await updateOwnProduct(trx, storeId, id, { storeId });
    await updateOwnProduct(trx, storeId, id, { photos: JSON.stringify(change(photoNamesOf(photos))) });
  });

/** A photo's name comes from its bytes, so a retried upload adds nothing. */
export async function addPhoto(market: Marketplace, storeId: number, productId: number, bytes: Buffer): Promise<void> {
  const name = await market.photos.save(bytes);
  await changePhotos(market.db, storeId, productId, (names) => {
    if (names.includes(name)) return names;
    if (names.length >= MAX_PHOTOS) throw new Refusal('TOO_MANY_PHOTOS', `A product has at most ${MAX_PHOTOS} photos`);
    return [...names, name];
  });
}

export const removePhoto = (db: Db, storeId: number, productId: number, name: string): Promise<void> =>
  changePhotos(db, storeId, productId, (names) => names.filter((other) => other !== name));
