import { meanRating, type StoreFront } from '@toptan/contract/catalogue';
import { nameKey } from '@toptan/contract/text';
import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import type { StoresTable } from './tables';

export type Store = Selectable<StoresTable>;

const DEFAULT_SHIPPING = { freeShippingThreshold: 50_000, shippingFee: 4_990 };

type NewStore = Pick<Store, 'name' | 'status' | 'createdAt'> & Partial<Insertable<StoresTable>>;

export const insertStore = (db: Db, store: NewStore): Promise<Store> =>
  db
    .insertInto('stores')
    .values({ ...DEFAULT_SHIPPING, ...store, nameKey: nameKey(store.name) })
    .returningAll()
    .executeTakeFirstOrThrow();

/** Finds a store whatever the letter case and with or without Turkish letters. */
export const findStoreByName = (db: Db, name: string): Promise<Store | undefined> =>
  db.selectFrom('stores').selectAll().where('nameKey', '=', nameKey(name)).executeTakeFirst();

export const storeNamed = async (db: Db, name: string): Promise<Store> =>
  found(await findStoreByName(db, name), `store: ${name}`);

export async function readStoreFront(db: Db, id: number): Promise<StoreFront> {
  const query = db.selectFrom('stores').selectAll().where('id', '=', id).where('status', '=', 'active');
  const { name, starSum, ratingCount, freeShippingThreshold, shippingFee } = found(
    await query.executeTakeFirst(),
    'store',
  );
  return { id, name, rating: meanRating(starSum, ratingCount), ratingCount, freeShippingThreshold, shippingFee };
}
