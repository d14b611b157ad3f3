import { formatPhone } from '@toptan/contract/contact';
import { formatLira, type Kurus } from '@toptan/contract/money';
import { order as orderSchema, type Order, type OrderShipment } from '@toptan/contract/order';
import { report, type OperatorConsole } from '../cli/console';
import { tableOf } from '../cli/lists';
import { formatTime } from '../cli/time';
import { readOrder } from './reading';

const lira = (amount: Kurus): string => formatLira(amount, 'en');

function shipmentAsText(shipment: OrderShipment): string {
  const { id, storeName, status, cancelCause, cargoCompany, trackingNo, lines } = shipment;
  const detail = cancelCause ?? (trackingNo && `${cargoCompany} ${trackingNo}`);
  return [
    `Shipment ${id} from ${storeName}: ${status}${detail ? ` (${detail})` : ''}`,
    `Shipping ${lira(shipment.shippingFee)}, discount ${lira(shipment.discount)}, total ${lira(shipment.total)}`,
    tableOf(lines, {
      Product: (line) => line.title,
      Option: (line) => line.optionLabel,
      Quantity: (line) => line.qty,
      Price: (line) => lira(line.unitPrice),
    }),
  ].join('\n');
}

function orderAsText(order: Order): string {
  const { contact, address, transferDeadline } = order;
  return [
    `Order ${order.number}, placed ${formatTime(order.createdAt)}`,
    contact.email && `${contact.name} <${contact.email}>`,
    address &&
      `${address.recipient}, ${formatPhone(address.phone)}, ${address.street}, ${address.district}, ${address.province}`,
    `${lira(order.total)} by ${order.paymentMethod}: ${order.paymentState}`,
    transferDeadline && `Reference ${order.transferReference}, due by ${formatTime(transferDeadline)}`,
    order.voucherCode && `Voucher ${order.voucherCode} took off ${lira(order.discount)}`,
    ...order.refunds.map(
      (refund) =>
        `Refund ${refund.id} of ${lira(refund.amount)} (${refund.reason}): ${refund.settled ? 'settled' : 'owed'}`,
    ),
    ...order.shipments.map((shipment) => `\n${shipmentAsText(shipment)}`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Prints an order in full for the operator. */
export async function reportOrder(io: OperatorConsole, orderId: number): Promise<void> {
  const order = await readOrder(await io.market(), orderId);
  report(io, orderSchema.encode(order), orderAsText(order));
}
