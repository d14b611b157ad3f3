import { useQueryClient } from '@tanstack/react-query';
import type { SearchPage, SearchQuery } from '@toptan/contract/search';
import { useEffect } from 'react';
import { fetchSearchPage } from '@/api/endpoints/search';
import { shortenList } from '@/lib/long-lists';
import { listKey } from '@/lib/query-keys';
import { searchAddress } from '@/lib/search-address';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** A search's results. The last ones stay on screen until the next are in, and a search left behind is cancelled. */
export function useProductSearch(search: SearchQuery): PagedQuery<SearchPage> {
  const client = useQueryClient();
  const address = searchAddress(search);
  useEffect(() => () => shortenList(client, listKey(address)), [client, address]);
  return usePagedQuery({
    queryKey: listKey(address),
    fetchPage: (page, signal) => fetchSearchPage({ ...search, page }, signal),
    keepPrevious: true,
  });
}
