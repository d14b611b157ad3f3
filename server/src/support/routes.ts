import {
  openSupportRoute,
  supportReplyRoute,
  supportRequestsRoute,
  supportThreadRoute,
} from '@toptan/contract/support';
import type { FastifyRequest } from 'fastify';
import { memberOf } from '../http/access';
import type { Routes } from '../http/api';
import { rateLimit } from '../http/rate-limits';
import { callerOf, orderOfToken } from '../orders/access';
import { openRequest, ownRequestId, requestIdsOf, type Asker } from './askers';
import { addMessage, listRequests, readThread } from './threads';

const MESSAGES_PER_MINUTE = 20;

export const supportRoutes: Routes = (api, market) => {
  const { db } = market;
  const writing = rateLimit(market, 'support', MESSAGES_PER_MINUTE, 60);

  async function askerOf(request: FastifyRequest): Promise<Asker> {
    const { userId, orderToken } = callerOf(request);
    if (orderToken === undefined) return { userId: memberOf(request).id };
    return { userId, tokenOrderId: (await orderOfToken(db, orderToken)).id };
  }

  async function writerOf(request: FastifyRequest): Promise<Asker> {
    const asker = await askerOf(request);
    await writing.spend(asker.userId === undefined ? `order ${asker.tokenOrderId}` : `member ${asker.userId}`);
    return asker;
  }

  api.route({
    ...supportRequestsRoute,
    handler: async (request) => listRequests(db, { ids: requestIdsOf(db, await askerOf(request)) }, request.query.page),
  });
  api.route({
    ...openSupportRoute,
    handler: async (request) => openRequest(market, await writerOf(request), request.body),
  });
  api.route({
    ...supportThreadRoute,
    handler: async (request) => readThread(db, await ownRequestId(db, await askerOf(request), request.params.id)),
  });
  api.route({
    ...supportReplyRoute,
    handler: async (request) => {
      const id = await ownRequestId(db, await writerOf(request), request.params.id);
      return addMessage(market, id, 'user', request.body.text);
    },
  });
};
