import type { SignedIn, SignInForm, SignUpForm } from '@toptan/contract/account';
import type { Marketplace } from '../marketplace';
import { attachGuestOrders, forgetMemberOrders } from '../orders/ownership';
import { Refusal } from '../refusal';
import { deleteRequestsOf } from '../support/askers';
import { hashPassword, passwordMatches } from './passwords';
import { findUserByEmail, signInAs } from './profile';
import type { Member } from './sessions';

export async function signUp({ db, now }: Marketplace, form: SignUpForm): Promise<SignedIn> {
  const { name, email, phone = null } = form;
  const passwordHash = await hashPassword(form.password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ name, email, phone, passwordHash, createdAt: now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Refusal('EMAIL_TAKEN', 'This e-mail address already has an account');
    await attachGuestOrders(trx, { id: user.id, email });
    return signInAs(trx, user.id, now());
  });
}

export async function signIn({ db, now }: Marketplace, { email, password }: SignInForm): Promise<SignedIn> {
  const wrong = new Refusal('WRONG_CREDENTIALS', 'Wrong e-mail address or password');
  const user = await findUserByEmail(db, email);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw wrong;
  const { id, passwordHash } = user;
  return db.transaction().execute(async (trx) => {
    // The password may have been reset while it was being checked, and a reset must end every old sign-in.
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where((eb) => eb.and({ id, passwordHash }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw wrong;
    return signInAs(trx, id, now());
  });
}

/** The tables' foreign keys remove what was the member's alone, and take the name off reviews and questions. */
export async function deleteAccount({ db }: Marketplace, member: Member, password: string): Promise<void> {
  const user = await findUserByEmail(db, member.email);
  if (!(await passwordMatches(user?.passwordHash, password))) throw new Refusal('WRONG_PASSWORD', 'Wrong password');
  await db.transaction().execute(async (trx) => {
    await deleteRequestsOf(trx, member.id);
    await forgetMemberOrders(trx, member.id);
    await trx.deleteFrom('users').where('id', '=', member.id).execute();
  });
}
