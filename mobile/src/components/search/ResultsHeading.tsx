import type { SearchPage, SearchQuery } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TextLink } from '@/components/ui/TextLink';
import { useFormats } from '@/hooks/useFormats';
import { countFilters } from '@/lib/search-filters';
import { RecentSearches } from './RecentSearches';

interface ResultsHeadingProps {
  search: SearchQuery;
  page: SearchPage | undefined;
  onSearch: (text: string) => void;
}

/** What stands over the tiles: a correction of the text or, without text, the category's name or recent searches. */
export function ResultsHeading({ search, page, onSearch }: ResultsHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (search.q) {
    const { correctedQuery, suggestedQuery } = page ?? {};
    if (correctedQuery && page?.total) {
      return (
        <AppText variant="smallStrong" role="status" className="pb-3">
          {t('search.corrected', { text: correctedQuery.trim() })}
        </AppText>
      );
    }
    if (!suggestedQuery) return null;
    return (
      <TextLink
        label={t('search.didYouMean', { text: suggestedQuery.trim() })}
        onPress={() => onSearch(suggestedQuery)}
        className="-mt-3"
      />
    );
  }
  if (search.categoryId) {
    return (
      <View className="-mx-4 -mt-3">
        <ScreenTitle label={t('catalogue.category')} title={formats.category(search.categoryId)} />
      </View>
    );
  }
  return countFilters(search) === 0 ? <RecentSearches onPick={onSearch} /> : null;
}
