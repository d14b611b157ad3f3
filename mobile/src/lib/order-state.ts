import type { Order, OrderShipment, ShipmentStatus } from '@toptan/contract/order';

/** How often an order that can still change is asked for. */
export const ORDER_POLL_INTERVAL = 10_000;

export const isOpen = ({ status }: { status: ShipmentStatus }): boolean =>
  status !== 'delivered' && status !== 'cancelled';

/** The shipments whose status or tracking number is news to the buyer, who knows of their own cancelling. */
export const shipmentsWithNews = (before: Order, after: Order): OrderShipment[] =>
  after.shipments.filter(({ id, status, trackingNo, cancelCause }) => {
    const earlier = before.shipments.find((each) => each.id === id);
    return cancelCause !== 'buyer' && (earlier?.status !== status || earlier.trackingNo !== trackingNo);
  });
