import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { isLongList, shortenList } from '@/lib/long-lists';

export interface ListPage<Item> {
  items: Item[];
  total: number;
  page: number;
  pageSize: number;
}

export interface PagedQuery<Page extends ListPage<{ id: number }>> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** Each item once, even if it moved from one page to the next between two requests. */
  items: Page['items'];
  firstPage: Page | undefined;
  /** Loads the start of the list again. */
  refresh: () => Promise<unknown>;
}

export interface PageSource<Page> {
  queryKey: QueryKey;
  fetchPage: (page: number, signal: AbortSignal) => Promise<Page>;
}

export const pagedOptions = <Page extends ListPage<unknown>>({
  queryKey,
  fetchPage,
}: PageSource<Page>): UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, number> => ({
  queryKey,
  queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
  initialPageParam: 1,
  getNextPageParam: ({ page, pageSize, total }) => (page * pageSize < total ? page + 1 : undefined),
});

interface PagedQueryOptions<Page> extends PageSource<Page> {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  /** Goes on showing the last list while the one for a new key loads. */
  keepPrevious?: boolean;
}

export function usePagedQuery<Page extends ListPage<{ id: number }>>({
  fetchPage,
  keepPrevious,
  ...options
}: PagedQueryOptions<Page>): PagedQuery<Page> {
  const client = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    ...pagedOptions({ queryKey: options.queryKey, fetchPage }),
    refetchOnWindowFocus: ({ state }) => !isLongList(state.data),
    refetchOnReconnect: ({ state }) => !isLongList(state.data),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [pages],
  );
  function refresh(): Promise<unknown> {
    shortenList(client, options.queryKey);
    return query.refetch();
  }
  return { query, items, firstPage: pages?.[0], refresh };
}
