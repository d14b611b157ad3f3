import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsCramped } from '@/hooks/useTextRoom';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-2 bg-ink px-4 py-2">
      <Glyph name="wifi-off" size={14} tone="paper" />
      <AppText variant="captionStrong" tone="paper">
        {t('common.offline')}
      </AppText>
      {!cramped && (
        <AppText variant="caption" tone="paper" className="flex-1 text-right">
          {t('common.offlineHint')}
        </AppText>
      )}
    </View>
  );
}
