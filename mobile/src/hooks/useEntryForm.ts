import { useMutation } from '@tanstack/react-query';
import { passwordResetForm, signInForm, signUpForm, type SignedIn } from '@toptan/contract/account';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { sendPasswordReset, sendSignIn, sendSignUp } from '@/api/endpoints/account';
import { refusalIn } from '@/api/failure';
import { wordFailure } from '@/lib/word-failure';
import { beginSession } from '@/stores/session';
import { useSchemaForm } from './useSchemaForm';

const entry = z.discriminatedUnion('mode', [
  signInForm.extend({ mode: z.literal('signIn') }),
  signUpForm.extend({ mode: z.literal('signUp') }),
  passwordResetForm.extend({ mode: z.literal('reset') }),
]);
type Entry = z.output<typeof entry>;
export type EntryMode = Entry['mode'];

interface EntryForm {
  control: Control<z.input<typeof entry>, unknown, Entry>;
  mode: EntryMode;
  switchTo: (mode: EntryMode) => void;
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no single field. */
  failure: unknown;
}

function send(values: Entry): Promise<SignedIn> {
  if (values.mode === 'signUp') return sendSignUp(values);
  return values.mode === 'reset' ? sendPasswordReset(values) : sendSignIn(values);
}

function fieldAtFault(error: unknown): 'email' | 'code' | undefined {
  if (refusalIn(error, 'EMAIL_TAKEN')) return 'email';
  return refusalIn(error, 'WRONG_CODE') && 'code';
}

/** Signing in, signing up and resetting a password are one form, so that switching keeps what was typed. */
export function useEntryForm(firstMode: EntryMode, onSignedIn: () => void): EntryForm {
  const blank = { mode: firstMode, name: '', email: '', password: '', code: '' };
  const form = useSchemaForm(entry, blank);
  const request = useMutation({
    mutationFn: async (values: Entry) => beginSession(await send(values)),
    onError(error) {
      const field = fieldAtFault(error);
      if (field) form.setError(field, { message: wordFailure(error) }, { shouldFocus: true });
    },
  });
  const submit = form.handleSubmit((values) => request.mutate(values, { onSuccess: onSignedIn }));
  return {
    control: form.control,
    mode: useWatch({ control: form.control, name: 'mode' }),
    switchTo(mode) {
      request.reset();
      form.reset({ ...blank, ...form.getValues(), mode });
    },
    submit: () => void (request.isPending || submit()),
    busy: request.isPending,
    failure: fieldAtFault(request.error) ? undefined : request.error,
  };
}
