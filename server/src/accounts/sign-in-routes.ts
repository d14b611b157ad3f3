import {
  deleteAccountRoute,
  profileRoute,
  redeemInvitationRoute,
  resetPasswordRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
} from '@toptan/contract/account';
import { bearerTokenOf, memberOf } from '../http/access';
import type { Routes } from '../http/api';
import { rateLimit } from '../http/rate-limits';
import { guessLimit } from './guess-limit';
import { deleteAccount, signIn, signUp } from './membership';
import { resetPassword } from './password-reset';
import { readProfile } from './profile';
import { redeemInvitation } from './sellers';
import { closeSession } from './sessions';

const SIGN_UPS_PER_MINUTE = 300;

export const signInRoutes: Routes = (api, market) => {
  const signUps = rateLimit(market, 'sign-up', SIGN_UPS_PER_MINUTE, 60);
  const passwordGuess = guessLimit(market, 'password');
  // Counted apart, so that a member whom someone has locked out can still get in with the operator's code.
  const codeGuess = guessLimit(market, 'code');

  api.route({
    ...signUpRoute,
    handler: async ({ body, ip }) => {
      await signUps.spend(ip);
      return signUp(market, body);
    },
  });
  api.route({
    ...signInRoute,
    handler: ({ body, ip }) => passwordGuess(body.email, ip, () => signIn(market, body)),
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
      await passwordGuess(member.email, request.ip, () => deleteAccount(market, member, request.body.password));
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
