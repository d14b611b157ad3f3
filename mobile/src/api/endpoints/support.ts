import type { QueryKey } from '@tanstack/react-query';
import type { AnswerOf } from '@toptan/contract/route';
import {
  openSupportRoute,
  supportReplyRoute,
  supportRequestsRoute,
  supportThreadRoute,
  type SupportForm,
  type SupportThread,
} from '@toptan/contract/support';
import type { PageSource } from '@/hooks/usePagedQuery';
import { privateKey } from '@/lib/query-keys';
import { orderHeaders } from '@/stores/order-tokens';
import { callRoute } from '../client';

// `orderId` names the order whose token lets a guest in. A member needs none, and it is then 0.

export const supportListsKey = privateKey('support-requests');
export const supportThreadKey = (id: number): QueryKey => privateKey('support-thread', id);

export const supportRequestPages = (orderId: number): PageSource<AnswerOf<typeof supportRequestsRoute>> => ({
  queryKey: [...supportListsKey, orderId],
  fetchPage: (page, signal) =>
    callRoute(supportRequestsRoute, { query: { page }, headers: orderHeaders(orderId), signal }),
});

export const openSupportRequest = (body: SupportForm): Promise<SupportThread> =>
  callRoute(openSupportRoute, { body, headers: orderHeaders(body.orderId ?? 0) });

export const fetchSupportThread = (id: number, orderId: number, signal?: AbortSignal): Promise<SupportThread> =>
  callRoute(supportThreadRoute, { params: { id }, headers: orderHeaders(orderId), signal });

export const sendSupportMessage = (id: number, orderId: number, text: string): Promise<SupportThread> =>
  callRoute(supportReplyRoute, { params: { id }, body: { text }, headers: orderHeaders(orderId) });
