import type { SearchQuery } from '@toptan/contract/search';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { countFilters } from '@/lib/search-filters';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

function BarButton(props: {
  icon: GlyphName;
  text: string;
  label: string;
  count?: number;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={props.onPress}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
    >
      <AppText variant="smallStrong">{props.text}</AppText>
      <Glyph name={props.icon} size={15} />
      {!!props.count && (
        <AppText variant="smallStrong" tone="highlight">
          {props.count}
        </AppText>
      )}
    </Pressable>
  );
}

interface ResultsBarProps {
  search: SearchQuery;
  scope?: SearchQuery;
  total: number | undefined;
  onChange: (search: SearchQuery) => void;
}

/** The total, and the buttons that open the sort and the filters. */
export function ResultsBar({ search, scope, total, onChange }: ResultsBarProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'sort' | 'filters'>();
  const { sort = 'relevance' } = search;
  const filters = countFilters(search);
  const found = total === undefined ? '' : t('search.results', { count: total });

  useEffect(() => {
    // VoiceOver has no live regions.
    if (found && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(found, { queue: true });
  }, [found]);

  const open = (which: typeof sheet): void => {
    Keyboard.dismiss();
    setSheet(which);
  };
  const close = (): void => setSheet(undefined);
  const apply = (next: SearchQuery): void => {
    close();
    onChange(next);
  };

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-4">
      <AppText variant="small" tone="quiet" role={found ? 'heading' : undefined} aria-live="polite" className="grow">
        {found}
      </AppText>
      <View className="max-w-full flex-row flex-wrap gap-x-4">
        <BarButton
          icon="chevron-down"
          text={t(`search.sorts.${sort}`)}
          label={`${t('search.sortBy')}: ${t(`search.sorts.${sort}`)}`}
          onPress={() => open('sort')}
        />
        <BarButton
          icon="sliders"
          text={t('search.filters')}
          label={t('search.filters') + (filters ? `, ${filters}` : '')}
          count={filters}
          onPress={() => open('filters')}
        />
      </View>
      {sheet === 'filters' && <FilterSheet applied={search} scope={scope} onApply={apply} onClose={close} />}
      {sheet === 'sort' && (
        <SortSheet chosen={sort} onChoose={(order) => apply({ ...search, sort: order })} onClose={close} />
      )}
    </View>
  );
}
