import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoreFront } from '@toptan/contract/catalogue';
import { fetchStoreFront } from '@/api/endpoints/catalogue';
import { storeKey } from '@/lib/query-keys';

export const useStoreFront = (id: number | undefined): UseQueryResult<StoreFront> =>
  useQuery({
    queryKey: storeKey(id ?? 0),
    queryFn: id === undefined ? skipToken : ({ signal }) => fetchStoreFront(id, signal),
  });
