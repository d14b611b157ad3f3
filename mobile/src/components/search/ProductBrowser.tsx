import type { FlashListRef } from '@shopify/flash-list';
import type { ProductSummary, SearchQuery } from '@toptan/contract/search';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { ChipBones } from '@/components/skeletons/ChipBones';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { startSearch, useProductSearch } from '@/hooks/useProductSearch';
import { useRouteSearch } from '@/hooks/useRouteSearch';
import { searchAddress } from '@/lib/search-address';
import { rememberSearch } from '@/stores/history';
import { AppliedFilters } from './AppliedFilters';
import { NoMatches } from './NoMatches';
import { QuickChips } from './QuickChips';
import { ResultsBar } from './ResultsBar';
import { ResultsHeading } from './ResultsHeading';
import { ScanButton } from './ScanButton';
import { SearchField } from './SearchField';

interface ProductBrowserProps {
  /** Part of every search here, and not shown as a filter: a store's page has its store. */
  scope?: SearchQuery;
  /** Over the tiles, in place of recent searches. */
  introduction?: ReactNode;
}

/** The search field, filters and results for the search in the screen's address. */
export function ProductBrowser({ scope, introduction }: ProductBrowserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useRouteSearch();
  const [typing, setTyping] = useState(false);
  const results = useProductSearch({ ...search, ...scope });
  const { firstPage } = results;
  const waiting = results.query.isPlaceholderData;

  const grid = useRef<FlashListRef<ProductSummary>>(null);
  const chips = useRef<ScrollView>(null);
  const address = searchAddress(search);
  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
    chips.current?.scrollTo({ x: 0, animated: false });
  }, [address]);

  // Leaving the results, most often for one of them, shows that the text was a whole search.
  const fruitfulText = !waiting && firstPage?.total ? search.q : undefined;
  useEffect(() => navigation.addListener('blur', () => rememberSearch(fruitfulText ?? '')), [navigation, fruitfulText]);

  function change(next: SearchQuery): void {
    Keyboard.dismiss();
    setTyping(false);
    setSearch(next);
    if (next.q) rememberSearch(next.q);
  }
  const searchFor = (q: string): void => change({ ...search, q });
  const type = (q: string): void => {
    setTyping(true);
    setSearch({ ...search, q });
  };

  return (
    <View className="flex-1 bg-paper">
      <View className="flex-row items-center gap-2 px-4 pb-1.5 pt-3">
        <SearchField
          label={t(scope ? 'search.inStore' : 'search.field')}
          text={search.q ?? ''}
          onPause={(q, signal) => startSearch({ ...search, q, ...scope }, signal)}
          onType={type}
          onSubmit={searchFor}
        />
        {!scope && <ScanButton />}
      </View>
      <View>
        <ScrollView ref={chips} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <View className={`flex-row items-center gap-2 px-4 ${results.query.isLoadingError ? '' : 'min-h-11'}`}>
            <AppliedFilters search={search} onChange={change} />
            <QuickChips search={search} facets={firstPage?.facets} typing={typing && !scope} onChange={change} />
            {results.query.isPending && <ChipBones />}
          </View>
        </ScrollView>
      </View>
      <ResultsBar search={search} scope={scope} total={firstPage?.total} onChange={change} />
      <View
        testID={waiting ? 'results-awaited' : 'results-shown'}
        className={`h-px ${waiting ? 'bg-highlight' : 'bg-hairline'}`}
      />
      <ProductGrid
        ref={grid}
        list={results}
        header={
          <View className="pt-3">
            {scope && !search.q ? (
              introduction
            ) : (
              <ResultsHeading search={search} page={firstPage} onSearch={searchFor} />
            )}
          </View>
        }
        empty={
          <NoMatches
            search={search}
            wayOut={waiting ? null : firstPage?.wayOut}
            onChange={(next) => {
              setTyping(false);
              setSearch(next);
            }}
          />
        }
        end={<Eyebrow className="py-5 text-center">{t('search.end')}</Eyebrow>}
      />
    </View>
  );
}
