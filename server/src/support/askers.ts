import type { SupportForm } from '@toptan/contract/support';
import { sql, type Expression } from 'kysely';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { found } from '../refusal';
import { readThread, type ThreadRecord } from './threads';

/** A member, the bearer of one order's token, or both. */
export interface Asker {
  userId?: number;
  tokenOrderId?: number;
}

const openOrderIds = (db: Db, { userId = 0, tokenOrderId = 0 }: Asker) =>
  db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.or([eb.and({ userId, locked: 0 }), eb('id', '=', tokenOrderId)]));

/**
 * The asker's own requests, and those made as a guest about an order that they can open.
 * An order's token never opens what a member wrote.
 */
export const requestIdsOf = (db: Db, asker: Asker): Expression<number> => {
  const requests = db.selectFrom('supportRequests').select('id');
  return requests
    .where('userId', '=', asker.userId ?? 0)
    .unionAll(requests.where('userId', 'is', null).where('orderId', 'in', openOrderIds(db, asker)))
    .$asScalar();
};

/** Returns `id`, if the request is the asker's. */
export async function ownRequestId(db: Db, asker: Asker, id: number): Promise<number> {
  const own = db
    .selectFrom('supportRequests')
    .select('id')
    .where('id', '=', id)
    .where('id', 'in', requestIdsOf(db, asker));
  return found(await own.executeTakeFirst(), 'support request').id;
}

export async function deleteRequestsOf(db: Db, userId: number): Promise<void> {
  await db.deleteFrom('supportRequests').where('id', 'in', requestIdsOf(db, { userId })).execute();
}

/** The same request sent again while it is open, as after a lost answer, stays one request. */
export const openRequest = ({ db, now }: Marketplace, asker: Asker, form: SupportForm): Promise<ThreadRecord> =>
  db.transaction().execute(async (trx) => {
    const { subject, message: text } = form;
    const orderId = form.orderId ?? (asker.userId === undefined ? asker.tokenOrderId : undefined) ?? null;
    if (orderId !== null) found(await openOrderIds(trx, asker).where('id', '=', orderId).executeTakeFirst(), 'order');

    const same = await trx
      .selectFrom('supportRequests')
      .innerJoin('supportMessages', 'supportMessages.requestId', 'supportRequests.id')
      .select('requestId')
      .where('supportRequests.id', 'in', requestIdsOf(trx, asker))
      .where((eb) => eb.and({ subject, text, status: 'open' }))
      .where(sql.ref('orderId'), 'is not distinct from', orderId)
      .executeTakeFirst();
    if (same) return readThread(trx, same.requestId);

    const at = now();
    const { id } = await trx
      .insertInto('supportRequests')
      .values({ userId: asker.userId, orderId, subject, status: 'open', createdAt: at, updatedAt: at })
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx.insertInto('supportMessages').values({ requestId: id, author: 'user', text, at }).execute();
    return readThread(trx, id);
  });
