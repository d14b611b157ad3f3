import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchPage } from '@toptan/contract/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pictogram } from '@/components/catalogue/Pictogram';
import { AppText } from '@/components/ui/AppText';
import { LinkArea } from '@/components/ui/LinkArea';
import { useFormats } from '@/hooks/useFormats';
import { useIsCramped, useTextRoom } from '@/hooks/useTextRoom';
import { searchAddress } from '@/lib/search-address';

const FIVE_ACROSS_FROM = 720;

/** The ten categories as one ruled table: two across on a phone, five on a tablet. */
export function CategoryGrid({ counts }: { counts: SearchPage['facets']['categories'] | undefined }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [cramped, room] = [useIsCramped(), useTextRoom()];
  const width = cramped ? 'w-full' : room >= FIVE_ACROSS_FROM ? 'w-1/5' : 'w-1/2';
  return (
    <View className="flex-row flex-wrap border-l border-t border-hairline">
      {CATEGORY_IDS.map((categoryId) => (
        <LinkArea
          key={categoryId}
          href={searchAddress({ categoryId })}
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
        </LinkArea>
      ))}
    </View>
  );
}
