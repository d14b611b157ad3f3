import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchPage } from '@toptan/contract/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';
import { useGridColumns } from '@/hooks/useGridColumns';
import { searchAddress } from '@/lib/search-address';
import { Pictogram } from './Pictogram';

/** The ten categories as one ruled table: two across on a phone, five on a tablet. */
export function CategoryGrid({ counts }: { counts: SearchPage['facets']['categories'] | undefined }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const width = useGridColumns() > 2 ? 'w-1/5' : 'w-1/2';
  return (
    <View className="flex-row flex-wrap border-l border-t border-hairline">
      {CATEGORY_IDS.map((categoryId) => (
        <Pressable
          key={categoryId}
          role="link"
          onPress={() => router.navigate(searchAddress({ categoryId }))}
          className={`gap-2 border-b border-r border-hairline p-3 active:bg-wash ${width}`}
        >
          <View className="flex-row items-start justify-between">
            <Pictogram categoryId={categoryId} size={40} />
            {counts && (
              <AppText variant="caption" tone="quiet" aria-hidden className="shrink text-right">
                {t('catalogue.products', { count: counts.find(({ id }) => id === categoryId)?.count ?? 0 })}
              </AppText>
            )}
          </View>
          <AppText variant="strong">{formats.category(categoryId)}</AppText>
        </Pressable>
      ))}
    </View>
  );
}
