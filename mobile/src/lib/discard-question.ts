import type { ConfirmQuestion } from '@/components/ui/ConfirmDialog';
import { translator } from './i18n';

/** What is asked before typed text is thrown away. */
export const discardQuestion = (): ConfirmQuestion => ({
  title: translator.t('common.discard.title'),
  message: translator.t('common.discard.message'),
  confirmLabel: translator.t('common.discard.confirm'),
  cancelLabel: translator.t('common.discard.keep'),
  destructive: true,
});
