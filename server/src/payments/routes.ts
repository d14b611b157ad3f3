import formBody from '@fastify/formbody';
import {
  CARD_FAILURE_PATH,
  CARD_SUCCESS_PATH,
  cardCheckRoute,
  cardSessionRoute,
  paymentMethodsRoute,
} from '@toptan/contract/payment';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../http/api';
import { callerOf, orderFor } from '../orders/access';
import { readOrder } from '../orders/reading';
import type { OrderRow } from '../orders/tables';
import { newToken, tidyCode } from '../tokens';
import { cardPageForm, isSignedFailure } from './bank/gateway';
import { awaitsCard, findAttemptedOrder, openCardAttempt, settleCard } from './cards';
import { forwardingPage } from './form-page';
import { hasBank, offeredMethods, unfinishedMethods } from './settings';

/** The gateway may pass the form on to another of the bank's hosts, and `form-action` covers such redirects too. */
const cardPagePolicy = (gatewayUrl: string, nonce: string): string =>
  `default-src 'none'; base-uri 'none'; frame-ancestors 'none'; style-src 'unsafe-inline'; ` +
  `script-src 'nonce-${nonce}'; form-action ${new URL(gatewayUrl).origin} https:`;

const referenceParams = z.object({ reference: z.string().transform(tidyCode) });
const returnedFields = z.record(z.string(), z.string()).catch({});

export const paymentRoutes: Routes = async (api, market) => {
  const { db, settings } = market;
  for (const warning of unfinishedMethods(settings)) market.log.warn(warning);
  await api.register(formBody);

  const originOf = (request: FastifyRequest): string =>
    settings.TOPTAN_PUBLIC_URL ?? `${request.protocol}://${request.host}`;
  const pageUrl = (request: FastifyRequest, order: OrderRow): string =>
    `${originOf(request)}/api/card-payments/${order.reference}`;
  const endUrl = (request: FastifyRequest, order: OrderRow, isPaid: boolean): string =>
    `${originOf(request)}${isPaid ? CARD_SUCCESS_PATH : CARD_FAILURE_PATH}?order=${order.id}`;

  api.route({ ...paymentMethodsRoute, handler: () => ({ methods: offeredMethods(settings) }) });

  api.route({
    ...cardSessionRoute,
    handler: async (request) => {
      const order = await orderFor(db, callerOf(request), request.params.id);
      await openCardAttempt(market, order);
      return {
        url: `${pageUrl(request, order)}?language=${request.query.language ?? 'tr'}`,
        successUrl: endUrl(request, order, true),
        failureUrl: endUrl(request, order, false),
      };
    },
  });

  api.route({
    ...cardCheckRoute,
    handler: async (request) => {
      const order = await orderFor(db, callerOf(request), request.params.id);
      const outcome = await settleCard(market, order, request.body.pageClosed);
      return { outcome, order: await readOrder(market, order.id) };
    },
  });

  // The next two are for the buyer's browser, on its way to the bank and back.

  api.route({
    method: 'GET',
    url: '/card-payments/:reference',
    config: { access: 'public' },
    schema: { params: referenceParams, querystring: cardSessionRoute.schema.querystring },
    handler: async (request, reply) => {
      const order = await findAttemptedOrder(db, request.params.reference);
      if (!awaitsCard(order, market.now()) || !hasBank(settings)) {
        return reply.redirect(endUrl(request, order, order.paymentState === 'paid'), 303);
      }
      const { language = 'tr' } = request.query;
      const fields = cardPageForm(settings, order, `${pageUrl(request, order)}/return`, language);
      const nonce = newToken();
      return reply
        .header('content-security-policy', cardPagePolicy(settings.TOPTAN_BANK_GATEWAY_URL, nonce))
        .header('referrer-policy', 'strict-origin')
        .header('cache-control', 'no-store')
        .type('text/html; charset=utf-8')
        .send(forwardingPage(language, settings.TOPTAN_BANK_GATEWAY_URL, fields, nonce));
    },
  });

  api.route({
    method: 'POST',
    url: '/card-payments/:reference/return',
    config: { access: 'public' },
    schema: { params: referenceParams },
    handler: async (request, reply) => {
      const order = await findAttemptedOrder(db, request.params.reference);
      const pageClosed =
        hasBank(settings) && isSignedFailure(settings, order.reference, returnedFields.parse(request.body));
      const outcome = await settleCard(market, order, pageClosed);
      return reply.redirect(endUrl(request, order, outcome === 'paid'), 303);
    },
  });
};
