import { z } from 'zod';
import { categoryId } from './categories';
import { address } from './contact';
import { money } from './money';
import { day, id, instant } from './wire';

export const paymentMethod = z.enum(['card', 'transfer']);
export type PaymentMethod = z.output<typeof paymentMethod>;

/** `failed`: cancelled unpaid. `refunded`: paid, and a refund is recorded for every shipment. */
export const paymentState = z.enum(['pending', 'paid', 'failed', 'refunded']);
export type PaymentState = z.output<typeof paymentState>;

/** From first to last. */
export const SHIPMENT_STATUSES = ['awaiting_payment', 'new', 'shipped', 'delivered', 'cancelled'] as const;
export const shipmentStatus = z.enum(SHIPMENT_STATUSES);
export type ShipmentStatus = z.output<typeof shipmentStatus>;

export const cancelCause = z.enum(['buyer', 'seller', 'operator', 'expiry', 'payment_failed']);
export type CancelCause = z.output<typeof cancelCause>;

export const refundReason = z.enum(['cancelled', 'after_shipping', 'order_not_open', 'overpaid', 'wrong_amount']);
export type RefundReason = z.output<typeof refundReason>;

export const orderLine = z.object({
  id,
  variantId: id,
  productId: id,
  title: z.string(),
  categoryId,
  optionLabel: z.string(),
  /** The thumbnail's path. */
  photo: z.string().nullable(),
  unitPrice: money,
  qty: z.int(),
  reviewed: z.boolean(),
});
export type OrderLine = z.output<typeof orderLine>;

export const orderShipment = z.object({
  id,
  storeId: id,
  storeName: z.string(),
  status: shipmentStatus,
  subtotal: money,
  shippingFee: money,
  discount: money,
  total: money,
  estShipDate: day,
  cargoCompany: z.string().nullable(),
  trackingNo: z.string().nullable(),
  cancelCause: cancelCause.nullable(),
  /** The statuses reached so far, oldest first. */
  timeline: z.array(z.object({ status: shipmentStatus, at: instant })),
  updatedAt: instant,
  lines: z.array(orderLine),
});
export type OrderShipment = z.output<typeof orderShipment>;

export const order = z.object({
  id,
  number: z.string(),
  trackingCode: z.string(),
  createdAt: instant,
  /** That of the shipment furthest behind; `cancelled` only when all are. */
  status: shipmentStatus,
  contact: z.object({ name: z.string(), email: z.string() }),
  /** Null once its member has deleted their account. */
  address: address.nullable(),
  paymentMethod,
  paymentState,
  /** These five tell how to pay by transfer, and are null unless the order is waiting for one. */
  iban: z.string().nullable(),
  accountName: z.string().nullable(),
  transferReference: z.string().nullable(),
  transferDeadline: instant.nullable(),
  amountDue: money.nullable(),
  voucherCode: z.string().nullable(),
  subtotal: money,
  shippingFee: money,
  discount: money,
  total: money,
  shipments: z.array(orderShipment),
  refunds: z.array(
    z.object({ id, shipmentId: id.nullable(), amount: money, reason: refundReason, settled: z.boolean() }),
  ),
});
export type Order = z.output<typeof order>;

/** `orderToken` opens this order alone, in the header `X-Order-Token`. */
export const orderWithToken = order.extend({ orderToken: z.string() });
export type OrderWithToken = z.output<typeof orderWithToken>;

const lockedSummary = z.object({ id, locked: z.literal(true), createdAt: instant, status: shipmentStatus });

export const orderSummary = z.discriminatedUnion('locked', [
  lockedSummary,
  lockedSummary.extend({
    locked: z.literal(false),
    number: z.string(),
    paymentMethod,
    paymentState,
    total: money,
    shipments: z.array(orderShipment.pick({ id: true, storeName: true, status: true, trackingNo: true })),
  }),
]);
export type OrderSummary = z.output<typeof orderSummary>;
