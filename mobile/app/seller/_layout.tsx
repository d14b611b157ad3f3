import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useMember } from '@/stores/session';

export default function SellerGate(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  if (member?.storeId) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <ScreenFrame title={t('selling.mode')} back>
      <BlankSlate
        icon="lock"
        title={t('selling.gate.title')}
        message={t(member ? 'selling.gate.member' : 'selling.gate.guest')}
        action={{ label: t('selling.gate.action'), onPress: () => router.dismissTo('/account') }}
      />
    </ScreenFrame>
  );
}
