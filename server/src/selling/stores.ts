import { nameKey } from '@toptan/contract/text';
import { findStoreByName, insertStore, storeNamed, type Store } from '../catalogue/stores';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { Refusal } from '../refusal';

export type StoreTerms = Partial<Pick<Store, 'shippingFee' | 'freeShippingThreshold' | 'payoutIban'>>;

async function refuseTakenName(db: Db, name: string, ownId?: number): Promise<void> {
  const other = await findStoreByName(db, name);
  if (other && other.id !== ownId)
    throw new Refusal('STORE_NAME_TAKEN', `There is already a store named ${other.name}`);
}

/** Its seller can add products at once. Buyers see them when the store is approved. */
export async function createStore({ db, now }: Marketplace, name: string, terms: StoreTerms): Promise<Store> {
  await refuseTakenName(db, name);
  return insertStore(db, { ...terms, name, status: 'pending', createdAt: now() });
}

export async function changeStore(
  db: Db,
  name: string,
  changes: StoreTerms & Partial<Pick<Store, 'name' | 'status'>>,
): Promise<Store> {
  const { id, name: oldName } = await storeNamed(db, name);
  const newName = changes.name ?? oldName;
  await refuseTakenName(db, newName, id);
  return db
    .updateTable('stores')
    .set({ ...changes, nameKey: nameKey(newName) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const listStores = (db: Db): Promise<Store[]> =>
  db.selectFrom('stores').selectAll().orderBy('nameKey').execute();
