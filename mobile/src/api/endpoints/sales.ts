import { payoutsRoute, storeSalesRoute, type Payout, type SalesPeriod, type StoreSales } from '@toptan/contract/sales';
import type { ListPage } from '@/hooks/usePagedQuery';
import { callRoute } from '../client';

export const fetchStoreSales = (days: SalesPeriod, signal?: AbortSignal): Promise<StoreSales> =>
  callRoute(storeSalesRoute, { query: { days }, signal });

export const fetchPayouts = (page: number, signal?: AbortSignal): Promise<ListPage<Payout>> =>
  callRoute(payoutsRoute, { query: { page }, signal });
