import type { SearchPage, SearchQuery } from '@toptan/contract/search';
import { useEffect } from 'react';
import { fetchSearchPage } from '@/api/endpoints/search';
import { shortenList } from '@/lib/long-lists';
import { listKey } from '@/lib/query-keys';
import { searchAddress } from '@/lib/search-address';
import { serverData } from '@/lib/server-data';
import { pagedOptions, usePagedQuery, type PagedQuery, type PageSource } from './usePagedQuery';

const sourceOf = (search: SearchQuery): PageSource<SearchPage> => ({
  queryKey: listKey(searchAddress(search)),
  fetchPage: (page, signal) => fetchSearchPage({ ...search, page }, signal),
});

/** A search's results. The last ones stay on screen until the next are in, and a search left behind is cancelled. */
export function useProductSearch(search: SearchQuery): PagedQuery<SearchPage> {
  const address = searchAddress(search);
  useEffect(() => () => shortenList(serverData, listKey(address)), [address]);
  return usePagedQuery({ ...sourceOf(search), keepPrevious: true });
}

/** Sends a search before any screen shows it. Aborting cancels it, unless a screen has taken it up since. */
export function startSearch(search: SearchQuery, signal: AbortSignal): Promise<void> {
  const options = pagedOptions(sourceOf(search));
  const unclaimed = { queryKey: options.queryKey, type: 'inactive' } as const;
  signal.addEventListener('abort', () => void serverData.cancelQueries(unclaimed));
  return serverData.prefetchInfiniteQuery({ ...options, staleTime: Infinity });
}
