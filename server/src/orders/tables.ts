import type { Kurus } from '@toptan/contract/money';
import type { CancelCause, PaymentMethod, PaymentState, ShipmentStatus } from '@toptan/contract/order';
import type { Generated, Selectable } from 'kysely';
import type { CartTables } from '../cart/tables';
import type { PaymentTables } from '../payments/tables';

export interface OrdersTable {
  id: Generated<number>;
  number: string;
  trackingCode: string;
  /** The transfer reference, or the order's id at the bank. It opens nothing. */
  reference: string;
  /** Digests of the idempotency key, and of the caller and body that it is bound to. */
  keyDigest: string;
  requestDigest: string;
  userId: number | null;
  /** Attached at sign-up by its e-mail alone, which proves nothing. */
  locked: Generated<0 | 1>;
  contactName: string;
  email: string;
  /** JSON, read with `addressOf`. Null once erased. */
  address: string | null;
  /** Its member is gone: erase the address when nothing is left to deliver. */
  eraseAddress: Generated<0 | 1>;
  paymentMethod: PaymentMethod;
  paymentState: PaymentState;
  voucherId: number | null;
  discount: Kurus;
  total: Kurus;
  createdAt: number;
}

/** A row for each unpaid order, for as long as it holds stock. */
export interface StockHoldsTable {
  orderId: number;
  expiresAt: number;
  email: string;
  phone: string;
  /** A digest of the caller's network address. */
  network: string;
}

export interface ShipmentsTable {
  id: Generated<number>;
  orderId: number;
  storeId: number;
  status: ShipmentStatus;
  /** The items, before any discount. */
  subtotal: Kurus;
  shippingFee: Kurus;
  /** Its share of the voucher. */
  discount: Kurus;
  /** As much of `discount` as the store funds. */
  storeDiscount: Kurus;
  /** What the buyer pays: subtotal − discount + shippingFee. */
  total: Kurus;
  /** What the store earns before commission: subtotal − storeDiscount + shippingFee. */
  gross: Kurus;
  commission: Kurus;
  estShipDate: string;
  cargoCompany: string | null;
  trackingNo: string | null;
  paidAt: number | null;
  /** When a seller first opened it. */
  openedAt: number | null;
  shippedAt: number | null;
  deliveredAt: number | null;
  cancelledAt: number | null;
  cancelCause: CancelCause | null;
  /** Kept out of payouts by the operator. */
  held: Generated<0 | 1>;
  /** Refunded after shipping. The status stays. */
  refundedAt: number | null;
  payoutId: number | null;
  /** The later payout that took this one's net back, after a refund. */
  clawbackPayoutId: number | null;
  updatedAt: number;
}

export interface OrderLinesTable {
  id: Generated<number>;
  shipmentId: number;
  variantId: number;
  productId: number;
  title: string;
  optionLabel: string;
  unitPrice: Kurus;
  qty: number;
  /** Sellers and imports set stock freely, so each line records what it took and gave back. */
  stockTaken: number;
  stockReturned: Generated<number>;
  reviewed: Generated<0 | 1>;
}

export type OrderRow = Selectable<OrdersTable>;
export type ShipmentRow = Selectable<ShipmentsTable>;

export type OrderTables = CartTables &
  PaymentTables & {
    orders: OrdersTable;
    stockHolds: StockHoldsTable;
    shipments: ShipmentsTable;
    orderLines: OrderLinesTable;
  };
