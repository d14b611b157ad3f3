import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function UnknownAddress(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <BlankSlate
        icon="compass"
        title={t('common.notFoundTitle')}
        message={t('common.refusals.NOT_FOUND')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </ScrollBody>
  );
}
