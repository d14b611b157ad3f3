import type { PasswordResetForm, SignedIn } from '@toptan/contract/account';
import { DAY } from '@toptan/contract/calendar';
import type { Marketplace } from '../marketplace';
import { found } from '../refusal';
import { digestOfCode, newOneTimeCode, wrongCode, type OneTimeCode } from './one-time-codes';
import { hashPassword } from './passwords';
import { findUserByEmail, signInAs } from './profile';

const RESET_CODE_LIFE = DAY;

export async function issueResetCode({ db, now }: Marketplace, email: string): Promise<OneTimeCode> {
  const user = found(await findUserByEmail(db, email), `member: ${email}`);
  const issued = newOneTimeCode(now() + RESET_CODE_LIFE);
  const row = { codeDigest: digestOfCode(issued.code), expiresAt: issued.expiresAt };
  await db
    .insertInto('resetCodes')
    .values({ userId: user.id, ...row })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  return issued;
}

export async function resetPassword({ db, now }: Marketplace, form: PasswordResetForm): Promise<SignedIn> {
  const passwordHash = await hashPassword(form.password);
  return db.transaction().execute(async (trx) => {
    const used = await trx
      .deleteFrom('resetCodes')
      .where('userId', '=', trx.selectFrom('users').select('id').where('email', '=', form.email))
      .where('codeDigest', '=', digestOfCode(form.code))
      .where('expiresAt', '>', now())
      .returning('userId')
      .executeTakeFirst();
    if (!used) throw wrongCode();
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', used.userId).execute();
    await trx.deleteFrom('sessions').where('userId', '=', used.userId).execute();
    return signInAs(trx, used.userId, now());
  });
}
