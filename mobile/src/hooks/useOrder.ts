import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Order } from '@toptan/contract/order';
import { fetchOrder } from '@/api/endpoints/orders';
import { isOpen, ORDER_POLL_INTERVAL } from '@/lib/order-state';
import { orderKey } from '@/lib/query-keys';

/** `live` is for the order's own screen: it asks at once, and again for as long as the order can change. */
export const useOrder = (id: number, { live = false } = {}): UseQueryResult<Order> =>
  useQuery({
    queryKey: orderKey(id),
    queryFn: ({ signal }) => fetchOrder(id, signal),
    refetchOnMount: live ? 'always' : true,
    refetchInterval: ({ state }) => (live && state.data && isOpen(state.data) ? ORDER_POLL_INTERVAL : false),
  });
