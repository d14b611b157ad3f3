import type { z } from 'zod';
import { translator } from './i18n';

const { t } = translator;

/** A schema's complaint in the app's language. `unreadable` words a value of the wrong form for this field. */
export function wordIssue(issue: z.core.$ZodIssue, unreadable?: string): string {
  if (translator.exists(issue.message)) return t(issue.message, { defaultValue: issue.message });
  if (issue.input === undefined || issue.input === '') return t('common.form.required');
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'string') return t('common.form.tooShort', { limit });
    if (issue.origin === 'array') return t('common.form.tooFew', { limit });
    return t(issue.inclusive ? 'common.form.atLeast' : 'common.form.above', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') return t('common.form.tooLong', { limit });
    if (issue.origin === 'array') return t('common.form.tooMany', { limit });
    return unreadable ?? t('common.form.tooLarge');
  }
  const field = issue.path.at(-1);
  return unreadable ?? t(field === 'email' || field === 'phone' ? `common.form.${field}` : 'common.form.invalid');
}
