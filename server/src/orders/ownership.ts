import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import { tidyCode } from '../tokens';
import { findOrder, tokenOpens, type OrderCaller } from './access';

/** Gives a new member the guest orders placed with their e-mail. Anyone can type an e-mail, so they come locked. */
export async function attachGuestOrders(trx: Db, member: { id: number; email: string }): Promise<void> {
  await trx
    .updateTable('orders')
    .set({ userId: member.id, locked: 1 })
    .where('email', '=', member.email)
    .where('userId', 'is', null)
    .execute();
}

export async function unlockOrder(db: Db, caller: OrderCaller, id: number, typedCode = ''): Promise<void> {
  const order = await findOrder(db, id);
  const isProven =
    order !== undefined &&
    order.userId === caller.userId &&
    (!order.locked ||
      tokenOpens(order, caller.orderToken) ||
      [order.number, order.trackingCode].includes(tidyCode(typedCode)));
  found(isProven ? order : undefined, 'order');
  await db.updateTable('orders').set({ locked: 0 }).where('id', '=', id).execute();
}

const isFinished = sql<boolean>`not exists (select 1 from shipments
  where shipments."orderId" = orders.id and status not in ('delivered', 'cancelled'))`;

/** Erases the addresses that deleted members' orders kept only until they were delivered or cancelled. */
export async function eraseFinishedAddresses(db: Db): Promise<void> {
  await db
    .updateTable('orders')
    .set({ address: null, eraseAddress: 0 })
    .where('eraseAddress', '=', sql.lit(1))
    .where(isFinished)
    .execute();
}

/**
 * For a member who deletes their account: the amounts stay for the books, and the person goes.
 * A locked order may be a stranger's, so it only becomes a guest order again.
 */
export async function forgetMemberOrders(trx: Db, userId: number): Promise<void> {
  const theirs = trx.updateTable('orders').where('userId', '=', userId);
  await theirs.set({ userId: null, locked: 0 }).where('locked', '=', 1).execute();
  await theirs.set({ contactName: '', email: '', eraseAddress: 1 }).execute();
  const ids = trx.selectFrom('orders').select('id').where('userId', '=', userId);
  await trx.updateTable('stockHolds').set({ email: '', phone: '' }).where('orderId', 'in', ids).execute();
  await theirs.set({ userId: null }).execute();
  await eraseFinishedAddresses(trx);
}
