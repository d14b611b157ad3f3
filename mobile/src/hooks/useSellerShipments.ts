import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MINUTE } from '@toptan/contract/calendar';
import type { SellerShipment, SellerShipmentPage, ShipmentTab } from '@toptan/contract/seller-shipments';
import { fetchSellerShipments, openSellerShipment } from '@/api/endpoints/seller-shipments';
import { refusalIn } from '@/api/failure';
import { privateKey } from '@/lib/query-keys';
import { reload } from '@/lib/reload';
import { serverData } from '@/lib/server-data';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const LISTS_KEY = privateKey('seller-shipments');
const shipmentKey = (id: number): QueryKey => privateKey('seller-shipment', id);

export const useSellerShipments = (tab: ShipmentTab): PagedQuery<SellerShipmentPage> =>
  usePagedQuery({
    queryKey: [...LISTS_KEY, tab],
    fetchPage: (page, signal) => fetchSellerShipments(tab, page, signal),
    staleTime: 0,
    refetchInterval: tab === 'new' ? MINUTE : undefined,
  });

/** How many shipments each tab holds. They come with New, which is asked for every minute. */
export const useShipmentCounts = (): SellerShipmentPage['counts'] | undefined =>
  useSellerShipments('new').firstPage?.counts;

export const useSellerShipment = (id: number): UseQueryResult<SellerShipment> =>
  useQuery({
    queryKey: shipmentKey(id),
    staleTime: 0,
    async queryFn({ signal }) {
      const shipment = await openSellerShipment(id, signal);
      reload(LISTS_KEY);
      return shipment;
    },
  });

/** Sends a change to a shipment, and brings every screen that shows it up to date. */
export const useShipmentChange = (
  id: number,
): UseMutationResult<SellerShipment, Error, () => Promise<SellerShipment>> =>
  useMutation({
    mutationFn: (send) => send(),
    async onSuccess(shipment) {
      await serverData.cancelQueries({ queryKey: shipmentKey(id) });
      serverData.setQueryData(shipmentKey(id), shipment);
      reload(LISTS_KEY);
    },
    onError(error) {
      if (refusalIn(error, 'WRONG_STATE')) reload(shipmentKey(id));
    },
  });
