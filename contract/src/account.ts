import { z } from 'zod';
import { email, personName, phone } from './contact';
import { defineRoute } from './route';
import { done, id, instant, typedText } from './wire';

export const MIN_PASSWORD_LENGTH = 8;

const typedPassword = z.string().min(1).max(200);
const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(200);

/** A one-time code from the operator, in any case, with or without its dashes. */
const oneTimeCode = typedText(40).min(1);

export const profile = z.object({
  id,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: z.enum(['buyer', 'seller']),
  storeId: id.nullable(),
  storeName: z.string().nullable(),
  /** Buyers see a store's products only while it is active. */
  storeStatus: z.enum(['pending', 'active', 'suspended']).nullable(),
  createdAt: instant,
});
export type Profile = z.output<typeof profile>;

export const signedIn = z.object({ token: z.string(), user: profile });
export type SignedIn = z.output<typeof signedIn>;

export const signUpForm = z.object({ name: personName, email, password: newPassword, phone: phone.optional() });
export type SignUpForm = z.output<typeof signUpForm>;

export const signInForm = z.object({ email, password: typedPassword });
export type SignInForm = z.output<typeof signInForm>;

export const passwordResetForm = z.object({ email, code: oneTimeCode, password: newPassword });
export type PasswordResetForm = z.output<typeof passwordResetForm>;

export const accountDeletionForm = z.object({ password: typedPassword });
export const invitationForm = z.object({ code: oneTimeCode });

export const signUpRoute = defineRoute({
  method: 'POST',
  url: '/auth/signup',
  config: { access: 'public' },
  schema: { summary: 'Create an account and sign in', body: signUpForm, response: { 200: signedIn } },
});

export const signInRoute = defineRoute({
  method: 'POST',
  url: '/auth/login',
  config: { access: 'public' },
  schema: { summary: 'Sign in', body: signInForm, response: { 200: signedIn } },
});

export const signOutRoute = defineRoute({
  method: 'POST',
  url: '/auth/logout',
  schema: { summary: 'Revoke the token that this request bears', response: { 200: done } },
});

export const resetPasswordRoute = defineRoute({
  method: 'POST',
  url: '/auth/reset',
  config: { access: 'public' },
  schema: {
    summary: "Set a new password with the operator's code, sign out everywhere else, and sign in",
    body: passwordResetForm,
    response: { 200: signedIn },
  },
});

export const profileRoute = defineRoute({
  method: 'GET',
  url: '/me',
  schema: { summary: 'Who is signed in', response: { 200: profile } },
});

export const deleteAccountRoute = defineRoute({
  method: 'POST',
  url: '/me/delete',
  schema: { summary: 'Delete the account', body: accountDeletionForm, response: { 200: done } },
});

export const redeemInvitationRoute = defineRoute({
  method: 'POST',
  url: '/me/invitation',
  schema: {
    summary: "Become a store's seller with an invitation code",
    body: invitationForm,
    response: { 200: profile },
  },
});
