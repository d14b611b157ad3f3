import {
  deleteAccountRoute,
  profileRoute,
  redeemInvitationRoute,
  resetPasswordRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
  type PasswordResetForm,
  type Profile,
  type SignedIn,
  type SignInForm,
  type SignUpForm,
} from '@toptan/contract/account';
import { callRoute } from '../client';

export const sendSignIn = (body: SignInForm): Promise<SignedIn> => callRoute(signInRoute, { body });
export const sendSignUp = (body: SignUpForm): Promise<SignedIn> => callRoute(signUpRoute, { body });
export const sendPasswordReset = (body: PasswordResetForm): Promise<SignedIn> =>
  callRoute(resetPasswordRoute, { body });
export const revokeToken = (): Promise<unknown> => callRoute(signOutRoute);
export const fetchOwnProfile = (signal?: AbortSignal): Promise<Profile> => callRoute(profileRoute, { signal });
export const sendInvitationCode = (body: { code: string }): Promise<Profile> =>
  callRoute(redeemInvitationRoute, { body });
export const sendAccountDeletion = (body: { password: string }): Promise<unknown> =>
  callRoute(deleteAccountRoute, { body });
