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
  fetchPage: async (page, signal) =>
    callRoute(supportRequestsRoute, { query: { page }, headers: await orderHeaders(orderId), signal }),
});

export const openSupportRequest = async (body: SupportForm): Promise<SupportThread> =>
  callRoute(openSupportRoute, { body, headers: await orderHeaders(body.orderId ?? 0) });

export const fetchSupportThread = async (id: number, orderId: number, signal?: AbortSignal): Promise<SupportThread> =>
  callRoute(supportThreadRoute, { params: { id }, headers: await orderHeaders(orderId), signal });

export const sendSupportMessage = async (id: number, orderId: number, text: string): Promise<SupportThread> =>
  callRoute(supportReplyRoute, { params: { id }, body: { text }, headers: await orderHeaders(orderId) });
