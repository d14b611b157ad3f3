import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { TextLink } from '@/components/ui/TextLink';
import { openTab } from '@/lib/open-tab';

/** What a guest without an order sees in place of a support screen. */
export function SupportGate(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInPrompt title={t('support.title')} icon="life-buoy" message={t('support.guestHint')}>
      <TextLink label={t('support.toOrders')} onPress={() => openTab('/orders')} />
    </SignInPrompt>
  );
}
