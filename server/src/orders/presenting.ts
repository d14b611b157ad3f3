import type { Kurus } from '@toptan/contract/money';
import { SHIPMENT_STATUSES, type Order, type OrderLine, type ShipmentStatus } from '@toptan/contract/order';
import { sumOf } from '@toptan/contract/shares';
import type { Settings } from '../settings';
import { addressOf } from './address';
import { deadlineOf } from './holds';
import { timelineOf } from './moves';
import type { OrderRow, ShipmentRow } from './tables';

export interface OrderParts {
  order: OrderRow;
  shipments: (ShipmentRow & { storeName: string; lines: OrderLine[] })[];
  voucherCode: string | null;
  received: Kurus;
  refunds: Order['refunds'];
}

export const overallStatus = (shipments: { status: ShipmentStatus }[]): ShipmentStatus =>
  SHIPMENT_STATUSES.find((status) => shipments.some((shipment) => shipment.status === status)) ?? 'cancelled';

export const awaitsTransfer = (order: OrderRow): boolean =>
  order.paymentMethod === 'transfer' && order.paymentState === 'pending';

const NO_TRANSFER = { iban: null, accountName: null, transferReference: null, transferDeadline: null, amountDue: null };

/** The order as its buyer sees it. Encoding it with the contract's `order` drops the columns that are not theirs. */
export function presentOrder(
  settings: Settings,
  { order, shipments, voucherCode, received, refunds }: OrderParts,
): Order {
  const transfer = {
    iban: settings.TOPTAN_IBAN ?? null,
    accountName: settings.TOPTAN_ACCOUNT_NAME ?? null,
    transferReference: order.reference,
    transferDeadline: deadlineOf(order),
    amountDue: order.total - received,
  };
  return {
    status: overallStatus(shipments),
    ...order,
    ...(awaitsTransfer(order) ? transfer : NO_TRANSFER),
    contact: { name: order.contactName, email: order.email },
    address: addressOf(order.address),
    voucherCode,
    subtotal: sumOf(shipments, (shipment) => shipment.subtotal),
    shippingFee: sumOf(shipments, (shipment) => shipment.shippingFee),
    shipments: shipments.map((shipment) => ({ timeline: timelineOf(shipment, order.createdAt), ...shipment })),
    refunds,
  };
}
