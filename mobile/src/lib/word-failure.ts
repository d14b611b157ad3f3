import { isOfflineFailure, refusalIn } from '@/api/failure';
import { FEATURE_TEXTS } from '@/locales/features';
import { translator } from './i18n';

/**
 * What to tell the user about any error. A refusal takes the text under `refusals.CODE` in whichever feature has one,
 * filled from its details and from `values`.
 */
export function wordFailure(error: unknown, values?: Record<string, string | number>): string {
  if (isOfflineFailure(error)) return translator.t('common.needsConnection');
  const refusal = refusalIn(error);
  if (!refusal) return translator.t('common.serverError');
  const keys = Object.keys(FEATURE_TEXTS).map((feature) => `${feature}.refusals.${refusal.code}`);
  return translator.t(keys, { defaultValue: refusal.message, replace: { ...refusal, ...values } });
}
