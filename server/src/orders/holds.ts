import { HOUR, MINUTE } from '@toptan/contract/calendar';
import type { PaymentMethod } from '@toptan/contract/order';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Db } from '../db/connect';
import { Refusal } from '../refusal';
import type { OrderRow, StockHoldsTable } from './tables';

const HOLD_TIME: Record<PaymentMethod, number> = { card: 30 * MINUTE, transfer: 48 * HOUR };

/** So that no one can freeze a shop's stock for free. Many phones share one network address. */
const MAX_UNPAID = { email: 5, phone: 5, network: 100 };

export type Holder = Pick<StockHoldsTable, keyof typeof MAX_UNPAID>;

export const deadlineOf = (order: Pick<OrderRow, 'createdAt' | 'paymentMethod'>): number =>
  order.createdAt + HOLD_TIME[order.paymentMethod];

/**
 * Makes one holder's orders take turns, or a burst of them would all count none. SQLite has one writer anyway.
 * Select it in any statement before `startHold`.
 */
export const holdersTurn = ({ email, phone, network }: Holder): AliasedRawBuilder<unknown, 'turn'> =>
  sql`concat(pg_advisory_xact_lock(1, hashtext(${email})), pg_advisory_xact_lock(2, hashtext(${phone})),
    pg_advisory_xact_lock(3, hashtext(${network})))`.as('turn');

export async function startHold(trx: Db, order: OrderRow, { email, phone, network }: Holder): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into "stockHolds" ("orderId", "expiresAt", email, phone, network)
    select ${order.id}, ${deadlineOf(order)}, ${email}, ${phone}, ${network}
    where (select count(*) from "stockHolds" where email = ${email}) < ${MAX_UNPAID.email}
      and (select count(*) from "stockHolds" where phone = ${phone}) < ${MAX_UNPAID.phone}
      and (select count(*) from "stockHolds" where network = ${network}) < ${MAX_UNPAID.network}`.execute(trx);
  if (!numAffectedRows)
    throw new Refusal('TOO_MANY_UNPAID', 'Too many unpaid orders are open. Pay or cancel one first');
}

export async function endHold(trx: Db, orderId: number, paymentState: 'paid' | 'failed'): Promise<void> {
  await trx.updateTable('orders').set({ paymentState }).where('id', '=', orderId).execute();
  await trx.deleteFrom('stockHolds').where('orderId', '=', orderId).execute();
}
