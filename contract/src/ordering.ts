import { z } from 'zod';
import { cartLines } from './cart';
import { address, email, personName } from './contact';
import { money } from './money';
import { order, orderSummary, orderWithToken, paymentMethod } from './order';
import { defineRoute } from './route';
import { voucherCode } from './voucher';
import { id, idParams, pageOf, pageQuery, soughtId, typedText } from './wire';

const contact = z.object({ name: personName, email });

export const orderRequest = z.object({
  lines: cartLines,
  contact,
  address,
  paymentMethod,
  expectedTotal: money.optional(),
  voucherCode: voucherCode.or(z.literal('')).nullish(),
});
export type OrderRequest = z.output<typeof orderRequest>;

/** The order's number or its tracking code, in any case. */
const orderCode = typedText(60).min(1);

/** A guest's way in. A member needs none for their own orders. A wrong one is NOT_FOUND. */
export const orderTokenHeader = z.looseObject({ 'x-order-token': z.string().optional() });

/** What a refusal carries beside its code, for the screen. */
export const orderRefusalDetails = {
  /** `unavailable`: the product is no longer on sale. */
  OUT_OF_STOCK: z.object({
    lines: z.array(z.object({ variantId: id, available: z.int(), unavailable: z.literal(true).optional() })),
  }),
  TOTAL_CHANGED: z.object({ total: money }),
  VOUCHER_MIN_SPEND: z.object({ minSpend: money, storeName: z.string().nullable() }),
  VOUCHER_WRONG_STORE: z.object({ storeName: z.string().nullable() }),
};

export const placeOrderRoute = defineRoute({
  method: 'POST',
  url: '/orders',
  config: { access: 'guest' },
  schema: {
    summary: 'Places an order. The same key, caller and body give the same order again',
    headers: z.looseObject({ 'idempotency-key': z.string().min(1).max(200) }),
    body: orderRequest,
    response: { 200: orderWithToken },
  },
});

export const ordersRoute = defineRoute({
  method: 'GET',
  url: '/orders',
  schema: {
    summary: "The member's orders, newest first",
    querystring: pageQuery,
    response: { 200: pageOf(orderSummary) },
  },
});

export const orderRoute = defineRoute({
  method: 'GET',
  url: '/orders/:id',
  config: { access: 'guest' },
  schema: {
    summary: 'An order with its shipments',
    params: idParams,
    headers: orderTokenHeader,
    response: { 200: order },
  },
});

export const lookUpOrderRoute = defineRoute({
  method: 'POST',
  url: '/orders/lookup',
  config: { access: 'public' },
  schema: {
    summary: 'Finds an order by its number or tracking code, and its e-mail',
    body: z.object({ number: orderCode, email }),
    response: { 200: orderWithToken },
  },
});

export const unlockOrderRoute = defineRoute({
  method: 'POST',
  url: '/orders/:id/unlock',
  schema: {
    summary: 'Unlocks an order that sign-up attached, given its number or its token',
    params: idParams,
    headers: orderTokenHeader,
    body: z.object({ number: orderCode.optional() }),
    response: { 200: order },
  },
});

export const cancelOrderRoute = defineRoute({
  method: 'POST',
  url: '/orders/:id/cancel',
  config: { access: 'guest' },
  schema: {
    summary: 'Cancels a whole order, paid or not, as long as nothing has shipped',
    params: idParams,
    headers: orderTokenHeader,
    response: { 200: order },
  },
});

export const cancelOrderShipmentRoute = defineRoute({
  method: 'POST',
  url: '/orders/:id/shipments/:shipmentId/cancel',
  config: { access: 'guest' },
  schema: {
    summary: 'Cancels one paid shipment before it ships',
    params: idParams.extend({ shipmentId: soughtId }),
    headers: orderTokenHeader,
    response: { 200: order },
  },
});
