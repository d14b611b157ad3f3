import {
  deleteAccountRoute,
  profileRoute,
  redeemInvitationRoute,
  resetPasswordRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
} from '@toptan/contract/account';
import type { RefusalCode } from '@toptan/contract/refusal';
import { guessLimit } from '../http/guess-limits';
import type { Connection } from '../db/connect';
import { bearerTokenOf, memberOf } from '../http/access';
import type { Routes } from '../http/api';
import { rateLimit } from '../http/rate-limits';
import { deleteAccount, signIn, signUp } from './membership';
import { resetPassword } from './password-reset';
import { readProfile } from './profile';
import { redeemInvitation } from './sellers';
import { closeSession } from './sessions';

const SIGN_UPS_PER_MINUTE = 300;
const MISSES_PER_EMAIL = 10;
/** Loose, because many phones share one carrier address. */
const MISSES_PER_ADDRESS = 300;

type AccountGuess = <Result>(email: string, ip: string, attempt: () => Promise<Result>) => Promise<Result>;

/** Each kind of miss is counted apart, so a member locked out of signing in can still use the operator's code. */
function accountGuessLimit(connection: Connection, miss: RefusalCode): AccountGuess {
  const byEmail = guessLimit(connection, `${miss}-by-email`, MISSES_PER_EMAIL, miss);
  const byAddress = guessLimit(connection, `${miss}-by-address`, MISSES_PER_ADDRESS, miss);
  return (email, ip, attempt) => byAddress(ip, () => byEmail(email, attempt));
}

export const signInRoutes: Routes = (api, market) => {
  const signUps = rateLimit(market, 'sign-up', SIGN_UPS_PER_MINUTE, 60);
  const signInGuess = accountGuessLimit(market, 'WRONG_CREDENTIALS');
  const deletionGuess = accountGuessLimit(market, 'WRONG_PASSWORD');
  const codeGuess = accountGuessLimit(market, 'WRONG_CODE');

  api.route({
    ...signUpRoute,
    handler: async ({ body, ip }) => {
      await signUps.spend(ip);
      return signUp(market, body);
    },
  });
  api.route({
    ...signInRoute,
    handler: ({ body, ip }) => signInGuess(body.email, ip, () => signIn(market, body)),
  });
  api.route({
    ...signOutRoute,
    handler: async (request) => {
      await closeSession(market.db, bearerTokenOf(request) ?? '');
      return { ok: true } as const;
    },
  });
  api.route({
    ...resetPasswordRoute,
    handler: ({ body, ip }) => codeGuess(body.email, ip, () => resetPassword(market, body)),
  });
  api.route({ ...profileRoute, handler: (request) => readProfile(market.db, memberOf(request).id) });
  api.route({
    ...deleteAccountRoute,
    handler: async (request) => {
      const member = memberOf(request);
      await deletionGuess(member.email, request.ip, () => deleteAccount(market, member, request.body.password));
      return { ok: true } as const;
    },
  });
  api.route({
    ...redeemInvitationRoute,
    handler: (request) => {
      const { id, email } = memberOf(request);
      return codeGuess(email, request.ip, () => redeemInvitation(market, id, request.body.code));
    },
  });
};
