import { MAX_ADDRESSES, type SavedAddress } from '@toptan/contract/addresses';
import type { Address } from '@toptan/contract/contact';
import type { Db } from '../db/connect';
import { found, Refusal } from '../refusal';

const COLUMNS = ['id', 'recipient', 'phone', 'province', 'district', 'street'] as const;

export const listAddresses = (db: Db, userId: number): Promise<SavedAddress[]> =>
  db.selectFrom('addresses').select(COLUMNS).where('userId', '=', userId).orderBy('id', 'desc').execute();

export const addAddress = (db: Db, userId: number, address: Address): Promise<SavedAddress> =>
  db.transaction().execute(async (trx) => {
    const saved = await listAddresses(trx, userId);
    const same = saved.find((other) => COLUMNS.every((key) => key === 'id' || other[key] === address[key]));
    if (same) return same;
    if (saved.length >= MAX_ADDRESSES) {
      throw new Refusal('TOO_MANY_ADDRESSES', `At most ${MAX_ADDRESSES} addresses. Remove one first`);
    }
    return trx
      .insertInto('addresses')
      .values({ ...address, userId })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });

export async function editAddress(db: Db, userId: number, id: number, address: Address): Promise<SavedAddress> {
  const edit = db.updateTable('addresses').set(address).where('id', '=', id).where('userId', '=', userId);
  return found(await edit.returning(COLUMNS).executeTakeFirst(), 'address');
}

export async function removeAddress(db: Db, userId: number, id: number): Promise<void> {
  const removal = db.deleteFrom('addresses').where('id', '=', id).where('userId', '=', userId);
  found(await removal.returning('id').executeTakeFirst(), 'address');
}
