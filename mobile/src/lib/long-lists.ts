// A paged list is refreshed one page after another, so only its start is worth saving or refreshing unasked.
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

const KEPT_PAGES = 5;

export const isLongList = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object &&
  'pageParams' in data &&
  Array.isArray(data.pageParams) &&
  data.pageParams.length > KEPT_PAGES;

export const firstPages = ({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, KEPT_PAGES),
  pageParams: pageParams.slice(0, KEPT_PAGES),
});

export function shortenList(client: QueryClient, key: QueryKey): void {
  const { data, dataUpdatedAt } = client.getQueryState(key) ?? {};
  if (isLongList(data)) client.setQueryData(key, firstPages(data), { updatedAt: dataUpdatedAt });
}
