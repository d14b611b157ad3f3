import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Payout, SalesPeriod, StoreSales } from '@toptan/contract/sales';
import { fetchPayouts, fetchStoreSales } from '@/api/endpoints/sales';
import { privateKey } from '@/lib/query-keys';
import { serverData } from '@/lib/server-data';
import { usePagedQuery, type ListPage, type PagedQuery } from './usePagedQuery';

const SALES_KEY = privateKey('store-sales');

export const reloadSales = (): void =>
  void serverData.invalidateQueries({ queryKey: SALES_KEY }, { cancelRefetch: false });

export const useStoreSales = (days: SalesPeriod): UseQueryResult<StoreSales> =>
  useQuery({ queryKey: [...SALES_KEY, days], queryFn: ({ signal }) => fetchStoreSales(days, signal) });

export const usePayouts = (): PagedQuery<ListPage<Payout>> =>
  usePagedQuery({ queryKey: [...SALES_KEY, 'payouts'], fetchPage: fetchPayouts });
