import type { ShipmentStatus } from '@toptan/contract/order';
import type { Updateable } from 'kysely';
import type { Db } from '../db/connect';
import type { ShipmentRow, ShipmentsTable } from './tables';

/** Every way in which a shipment's status changes, with the column that records when. */
const MOVES = {
  pay: { from: 'awaiting_payment', to: 'new', stamp: 'paidAt' },
  release: { from: 'awaiting_payment', to: 'cancelled', stamp: 'cancelledAt' },
  ship: { from: 'new', to: 'shipped', stamp: 'shippedAt' },
  cancel: { from: 'new', to: 'cancelled', stamp: 'cancelledAt' },
  deliver: { from: 'shipped', to: 'delivered', stamp: 'deliveredAt' },
} as const satisfies Record<string, { from: ShipmentStatus; to: ShipmentStatus; stamp: keyof ShipmentRow }>;

export type MovedShipment = Pick<ShipmentRow, 'id' | 'status' | 'discount' | 'total'>;

export type ShipmentChoice = { orderId: number } | { ids: number[] };

/** Moves those of the chosen shipments that may move, and returns them. Of two racing moves, one finds none. */
export function moveShipments(
  db: Db,
  move: keyof typeof MOVES,
  chosen: ShipmentChoice,
  now: number,
  columns: Updateable<ShipmentsTable> = {},
): Promise<MovedShipment[]> {
  const { from, to, stamp } = MOVES[move];
  return db
    .updateTable('shipments')
    .set({ ...columns, status: to, [stamp]: now, updatedAt: now })
    .where((eb) => ('ids' in chosen ? eb('id', 'in', chosen.ids) : eb('orderId', '=', chosen.orderId)))
    .where('status', '=', from)
    .returning(['id', 'status', 'discount', 'total'])
    .execute();
}

export const timelineOf = (shipment: ShipmentRow, placedAt: number): { status: ShipmentStatus; at: number }[] => [
  { status: 'awaiting_payment', at: placedAt },
  ...[MOVES.pay, MOVES.ship, MOVES.deliver, MOVES.cancel].flatMap(({ to, stamp }) => {
    const at = shipment[stamp];
    return at === null ? [] : [{ status: to, at }];
  }),
];
