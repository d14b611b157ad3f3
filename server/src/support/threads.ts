import { supportMessage, supportRequest, type SupportMessage, type SupportStatus } from '@toptan/contract/support';
import type { Expression } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readPage, type Page } from '../db/paging';
import type { Marketplace } from '../marketplace';
import { found, Refusal } from '../refusal';

const MAX_MESSAGES = 200;

/** A request as the operator sees it. Routes answer with the contract's narrower form. */
export const requestRecord = supportRequest.extend({ name: z.string(), email: z.string() });
export type RequestRecord = z.output<typeof requestRecord>;

export const threadRecord = requestRecord.extend({ messages: z.array(supportMessage) });
export type ThreadRecord = z.output<typeof threadRecord>;

export interface RequestFilter {
  ids?: Expression<number>;
  status?: SupportStatus;
}

const requestRecords = (db: Db) =>
  db
    .selectFrom('supportRequests')
    .leftJoin('users', 'users.id', 'supportRequests.userId')
    .leftJoin('orders', 'orders.id', 'supportRequests.orderId')
    .selectAll('supportRequests')
    .select(({ fn }) => [
      'orders.number as orderNumber',
      fn.coalesce('users.name', 'orders.contactName').$notNull().as('name'),
      fn.coalesce('users.email', 'orders.email').$notNull().as('email'),
    ]);

export function listRequests(db: Db, { ids, status }: RequestFilter, page?: number): Promise<Page<RequestRecord>> {
  let requests = requestRecords(db).orderBy('updatedAt', 'desc').orderBy('supportRequests.id', 'desc');
  if (ids) requests = requests.where('supportRequests.id', 'in', ids);
  if (status) requests = requests.where('status', '=', status);
  return readPage(requests, page);
}

export async function readThread(db: Db, id: number): Promise<ThreadRecord> {
  const request = found(
    await requestRecords(db).where('supportRequests.id', '=', id).executeTakeFirst(),
    'support request',
  );
  const messages = await db
    .selectFrom('supportMessages')
    .select(['id', 'author as from', 'text', 'at'])
    .where('requestId', '=', id)
    .orderBy('id')
    .execute();
  return { ...request, messages };
}

export async function setStatus(db: Db, id: number, status: SupportStatus, updatedAt: number): Promise<void> {
  const update = db.updateTable('supportRequests').set({ status, updatedAt }).where('id', '=', id).returning('id');
  found(await update.executeTakeFirst(), 'support request');
}

/** Hands the request to the other side. A repeat of the last message, as after a lost answer, adds nothing. */
export const addMessage = (
  { db, now }: Marketplace,
  id: number,
  from: SupportMessage['from'],
  text: string,
): Promise<ThreadRecord> =>
  db.transaction().execute(async (trx) => {
    await setStatus(trx, id, from === 'user' ? 'open' : 'answered', now());
    const thread = await readThread(trx, id);
    const last = thread.messages.at(-1);
    if (last?.from === from && last.text === text) return thread;
    if (from === 'user' && thread.messages.length >= MAX_MESSAGES) {
      throw new Refusal('THREAD_FULL', `A request holds ${MAX_MESSAGES} messages. Open a new one`);
    }
    await trx.insertInto('supportMessages').values({ requestId: id, author: from, text, at: now() }).execute();
    return readThread(trx, id);
  });
