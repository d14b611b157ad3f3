import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import type { OrderRow } from './tables';

/**
 * Every change to an order's money runs in here, so that payment, expiry and cancelling take turns.
 * To rule out deadlocks, take rows in this order: the order, its shipments, the voucher, variants by id.
 */
export const withLockedOrder = <Result>(
  db: Db,
  orderId: number,
  change: (trx: Db, order: OrderRow) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async (trx) => {
    const lock = trx.updateTable('orders').set('total', sql.ref<number>('total')).where('id', '=', orderId);
    return change(trx, found(await lock.returningAll().executeTakeFirst(), 'order'));
  });
