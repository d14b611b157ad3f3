import { soughtId } from '@toptan/contract/wire';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/connect';
import { found } from '../refusal';
import { digestOf, tidyCode } from '../tokens';
import type { OrderRow } from './tables';

export interface OrderCaller {
  userId?: number;
  orderToken?: string;
}

export function callerOf(request: FastifyRequest): OrderCaller {
  const token = request.headers['x-order-token'];
  return { userId: request.member?.id, orderToken: typeof token === 'string' ? token : undefined };
}

/**
 * Made from the order's random codes and its e-mail, which a lookup asks for anyway. So it is stored nowhere,
 * every lookup gives the same one, and erasing the e-mail revokes it.
 */
export const tokenOf = (order: OrderRow): string =>
  `${order.id}.${digestOf([order.number, order.trackingCode, order.keyDigest, order.email].join(' '))}`;

/** Compares digests, so that the time taken tells nothing about the token. */
export const tokenOpens = (order: OrderRow, token: string | undefined): boolean =>
  token !== undefined && order.email !== '' && digestOf(token) === digestOf(tokenOf(order));

export const findOrder = (db: Db, id: number): Promise<OrderRow | undefined> =>
  db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();

/** Finds an order by its number or tracking code, however that was typed. */
export function findOrderByCode(db: Db, typed: string): Promise<OrderRow | undefined> {
  const code = tidyCode(typed);
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb('number', '=', code).or('trackingCode', '=', code))
    .executeTakeFirst();
}

/** The order, if it is the member's own and unlocked, or the token is its token. Otherwise NOT_FOUND. */
export async function orderFor(db: Db, { userId, orderToken }: OrderCaller, id: number): Promise<OrderRow> {
  const order = await findOrder(db, id);
  const mayOpen = order && ((order.userId === userId && !order.locked) || tokenOpens(order, orderToken));
  return found(mayOpen ? order : undefined, 'order');
}

export const orderOfToken = (db: Db, orderToken: string): Promise<OrderRow> =>
  orderFor(db, { orderToken }, soughtId.safeParse(orderToken.split('.')[0]).data ?? 0);

export async function lookUpOrder(db: Db, code: string, email: string): Promise<OrderRow> {
  const order = await findOrderByCode(db, code);
  return found(order?.email === email ? order : undefined, 'order');
}
