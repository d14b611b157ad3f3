import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ScanButton } from '@/components/search/ScanButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useIsCramped } from '@/hooks/useTextRoom';
import { openSearchToType } from '@/stores/search-focus';

/** Looks like the search field, and leads to it. */
export function SearchEntry(): ReactNode {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={openSearchToType}
        className="min-h-12 flex-1 flex-row items-center gap-3 rounded-lg border border-hairline bg-wash px-3.5 active:opacity-60"
      >
        <Glyph name="search" size={18} tone="quiet" />
        <AppText tone="quiet" className="shrink">
          {t(cramped ? 'common.tabs.search' : 'search.field')}
        </AppText>
      </Pressable>
      <ScanButton />
    </View>
  );
}
