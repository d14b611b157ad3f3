import type { SearchQuery } from '@toptan/contract/search';
import { useNavigation, useRoute } from 'expo-router';
import { useMemo } from 'react';
import { paramsFromSearch, searchFromParams } from '@/lib/search-address';

/** The search that this screen's address holds, and a way to replace it. */
export function useRouteSearch(): [SearchQuery, (search: SearchQuery) => void] {
  // `useLocalSearchParams` would decode the values a second time, and spoil text such as "%100 pamuk".
  const { params } = useRoute();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const search = useMemo(() => searchFromParams({ ...params }), [params]);
  return [search, (next) => navigation.setParams(paramsFromSearch(next))];
}
