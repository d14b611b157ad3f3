import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';

export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return null;
  return <GlyphButton icon="maximize" fill="ink" label={t('search.scan.open')} onPress={() => router.push('/scan')} />;
}
