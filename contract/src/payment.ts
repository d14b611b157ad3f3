import { z } from 'zod';
import { order, paymentMethod } from './order';
import { orderTokenHeader } from './ordering';
import { defineRoute } from './route';
import { idParams } from './wire';

/** The app's screens at which the card page ends, with `?order=ID`. Reaching one proves nothing: check the payment. */
export const CARD_SUCCESS_PATH = '/payment/success';
export const CARD_FAILURE_PATH = '/payment/failure';

/**
 * `pending`: the bank has not decided or can't be reached, so ask again. `failed`: cancelled, and nothing was charged.
 * `refund_due`: cancelled, but the bank took money, which will be returned.
 */
export const cardOutcome = z.enum(['paid', 'pending', 'failed', 'refund_due']);
export type CardOutcome = z.output<typeof cardOutcome>;

export const paymentMethodsRoute = defineRoute({
  method: 'GET',
  url: '/payment-methods',
  config: { access: 'public' },
  schema: {
    summary: 'The ways to pay that this marketplace offers',
    response: { 200: z.object({ methods: z.array(paymentMethod) }) },
  },
});

export const cardSession = z.object({ url: z.string(), successUrl: z.string(), failureUrl: z.string() });
export type CardSession = z.output<typeof cardSession>;

export const cardSessionRoute = defineRoute({
  method: 'POST',
  url: '/orders/:id/card-session',
  config: { access: 'guest' },
  schema: {
    summary: "The address that opens the bank's card page, and the two at which it ends",
    params: idParams,
    headers: orderTokenHeader,
    querystring: z.object({ language: z.enum(['tr', 'en']).optional() }),
    response: { 200: cardSession },
  },
});

export const cardCheckRoute = defineRoute({
  method: 'POST',
  url: '/orders/:id/card-check',
  config: { access: 'guest' },
  schema: {
    summary: 'Asks the bank about the payment. With `pageClosed`, an order that it has no record of is cancelled',
    params: idParams,
    headers: orderTokenHeader,
    body: z.object({ pageClosed: z.boolean() }),
    response: { 200: z.object({ outcome: cardOutcome, order }) },
  },
});
