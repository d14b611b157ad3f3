import type { Profile, SignedIn } from '@toptan/contract/account';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import { openSession } from './sessions';
import type { UsersTable } from './tables';

export const findUserByEmail = (db: Db, email: string): Promise<Selectable<UsersTable> | undefined> =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function readProfile(db: Db, userId: number): Promise<Profile> {
  const row = await db
    .selectFrom('users')
    .leftJoin('stores', 'stores.id', 'users.storeId')
    .select(['users.id', 'users.name', 'email', 'phone', 'storeId', 'users.createdAt'])
    .select(['stores.name as storeName', 'stores.status as storeStatus'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  const user = found(row, 'member');
  return { ...user, role: user.storeId === null ? 'buyer' : 'seller' };
}

export const signInAs = async (db: Db, userId: number, now: number): Promise<SignedIn> => ({
  token: await openSession(db, userId, now),
  user: await readProfile(db, userId),
});
