import type { Profile } from '@toptan/contract/account';
import { DAY } from '@toptan/contract/calendar';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { found, Refusal } from '../refusal';
import { digestOfCode, newOneTimeCode, wrongCode, type OneTimeCode } from './one-time-codes';
import { readProfile } from './profile';

const INVITATION_LIFE = 7 * DAY;

export async function inviteSeller({ db, now }: Marketplace, storeId: number): Promise<OneTimeCode> {
  const issued = newOneTimeCode(now() + INVITATION_LIFE);
  await db
    .insertInto('sellerInvitations')
    .values({ codeDigest: digestOfCode(issued.code), storeId, expiresAt: issued.expiresAt })
    .execute();
  return issued;
}

export const redeemInvitation = ({ db, now }: Marketplace, userId: number, code: string): Promise<Profile> =>
  db.transaction().execute(async (trx) => {
    const invitation = await trx
      .deleteFrom('sellerInvitations')
      .where('codeDigest', '=', digestOfCode(code))
      .where('expiresAt', '>', now())
      .returning('storeId')
      .executeTakeFirst();
    if (!invitation) throw wrongCode();
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set({ storeId: invitation.storeId })
      .where('id', '=', userId)
      .where('storeId', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Refusal('ALREADY_SELLER', 'This account already sells for a store');
    return readProfile(trx, userId);
  });

/** Returns how many codes could still have been redeemed. */
export async function withdrawInvitations({ db, now }: Marketplace, storeId: number): Promise<number> {
  const codes = await db.deleteFrom('sellerInvitations').where('storeId', '=', storeId).returningAll().execute();
  return codes.filter((code) => code.expiresAt > now()).length;
}

export async function revokeSeller(db: Db, email: string): Promise<void> {
  const revoked = await db
    .updateTable('users')
    .set({ storeId: null })
    .where('email', '=', email)
    .where('storeId', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  found(revoked, `seller: ${email}`);
}

export const listSellers = (db: Db): Promise<{ store: string; name: string; email: string }[]> =>
  db
    .selectFrom('users')
    .innerJoin('stores', 'stores.id', 'users.storeId')
    .select(['stores.name as store', 'users.name', 'email'])
    .orderBy('stores.nameKey')
    .orderBy('email')
    .execute();
