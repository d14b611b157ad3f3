import type { Db } from '../db/connect';
import { digestOf, newToken } from '../tokens';

export interface Member {
  id: number;
  name: string;
  email: string;
  phone: string | null;
  storeId: number | null;
}

export async function openSession(db: Db, userId: number, now: number): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenDigest: digestOf(token), userId, createdAt: now })
    .execute();
  return token;
}

export const memberOfToken = (db: Db, token: string): Promise<Member | undefined> =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'name', 'email', 'phone', 'storeId'])
    .where('tokenDigest', '=', digestOf(token))
    .executeTakeFirst();

export async function closeSession(db: Db, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenDigest', '=', digestOf(token)).execute();
}
