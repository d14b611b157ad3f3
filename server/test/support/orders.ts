import { randomInt, randomUUID } from 'node:crypto';
import { DAY } from '@toptan/contract/calendar';
import { toKurus } from '@toptan/contract/money';
import { issueVoucher } from '../../src/cart/issuing';
import { deliverShipment, shipShipment } from '../../src/orders/shipments';
import { confirmTransfer } from '../../src/payments/transfers';

export const TRACKING = { cargoCompany: 'Yurtiçi Kargo', trackingNo: '123456789012' };

/** An order by transfer for `lines` of `[variant, qty]`. Each has its own e-mail and phone, so no limit is met. */
export const orderBody = (lines, overrides = {}) => ({
  lines: lines.map(([variant, qty = 1]) => ({ variantId: String(variant.id), qty })),
  contact: { name: 'Ayşe Kaya', email: `${randomUUID()}@example.com` },
  address: {
    recipient: 'Ayşe Kaya',
    phone: `0532${randomInt(1_000_000, 10_000_000)}`,
    province: 'İzmir',
    district: 'Konak',
    street: 'Anafartalar Cd. 12/3',
  },
  paymentMethod: 'transfer',
  ...overrides,
});

/** The reply to an order, whatever it is. `caller` is the server for a guest, or a member. */
export const tryOrder = (caller, lines, overrides) =>
  caller.post('/orders', orderBody(lines, overrides), { 'idempotency-key': randomUUID() });

/** An unpaid order, as JSON with its `orderToken`. */
export async function placeOrder(caller, lines, overrides) {
  const { status, body } = await tryOrder(caller, lines, overrides);
  if (status !== 200) throw new Error(`The order was refused: ${JSON.stringify(body)}`);
  return body;
}

export const tokenHeader = (order) => ({ 'x-order-token': order.orderToken });

/** The order as it is now. */
export const reread = async (server, order) => ({
  ...(await server.get(`/orders/${order.id}`, tokenHeader(order))).body,
  orderToken: order.orderToken,
});

/** Placed by a guest or by the member `by`, and paid by transfer. */
export async function paidOrder(server, lines, { by = server, ...overrides } = {}) {
  const order = await placeOrder(by, lines, overrides);
  if (order.total > 0) await confirmTransfer(server.market, order.transferReference, toKurus(order.total));
  return reread(server, order);
}

export async function shippedOrder(server, lines, options) {
  const order = await paidOrder(server, lines, options);
  for (const { id } of order.shipments) await shipShipment(server.market, Number(id), TRACKING);
  return reread(server, order);
}

export async function deliveredOrder(server, lines, options) {
  const order = await shippedOrder(server, lines, options);
  for (const { id } of order.shipments) await deliverShipment(server.market, Number(id));
  return reread(server, order);
}

/** A one-use coupon of ₺100 unless told otherwise. `value` and `minSpend` are lira; `validUntil` may have passed. */
export function addVoucher(
  { market },
  { value = 100, minSpend = 0, validUntil = market.now() + 30 * DAY, ...terms } = {},
) {
  const voucher = {
    kind: 'coupon',
    type: 'fixed',
    ...terms,
    value: toKurus(value),
    minSpend: toKurus(minSpend),
    validUntil,
  };
  return issueVoucher({ ...market, now: () => Math.min(market.now(), validUntil) }, voucher);
}

export const stockOf = async ({ db }, variant) =>
  (await db.selectFrom('variants').select('stock').where('id', '=', variant.id).executeTakeFirstOrThrow()).stock;
