import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextLink } from '@/components/ui/TextLink';

/** What a guest without an order sees in place of a support screen. */
export function SupportGate(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('support.title')} back>
      <BlankSlate
        icon="life-buoy"
        title={t('support.guestTitle')}
        message={t('support.guestHint')}
        action={{ label: t('support.signIn'), onPress: () => router.push('/sign-in') }}
      >
        <TextLink label={t('support.toOrders')} onPress={() => router.dismissTo('/orders')} />
      </BlankSlate>
    </ScreenFrame>
  );
}
