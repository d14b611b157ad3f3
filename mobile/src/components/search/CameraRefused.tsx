import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { BlankSlate } from '@/components/ui/BlankSlate';

export function CameraRefused(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon="camera-off"
      title={t('search.scan.denied')}
      message={t('search.scan.deniedHint')}
      action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
