import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { orderBody } from '../support/orders';
import { callerOf, openShop } from './checkouts';

const CALLER = '127.0.0.77';
const FORWARDED = '127.0.0.88';

it('logs no password, token or address, at its most talkative and when requests fail', async () => {
  const { shop, variant, serve } = await openShop();
  const server = await serve();
  const call = callerOf(server, CALLER);
  const account = { name: 'Nurgül Sezer', email: 'nurgul@example.com', password: 'uzun bir parola' };
  const body = orderBody([[variant]]);
  const key = randomUUID();

  const { token } = (await call('POST', '/api/auth/signup', account)).body;
  const signedIn = { authorization: `Bearer ${token}`, 'x-forwarded-for': FORWARDED };
  const order = (await call('POST', '/api/orders', body, { 'idempotency-key': key })).body;
  const replies = [
    await callerOf(server)('GET', '/api/me', undefined, signedIn),
    await call('POST', '/api/auth/login', { ...account, password: 'yanlis parola' }),
    await call('POST', '/api/auth/login', `{"password": ${account.password}`),
    await call('POST', '/api/orders/lookup', { number: order.number, email: body.contact.email }),
    await call('GET', `/api/orders/${order.id}`, undefined, { 'x-order-token': order.orderToken }),
    await call('GET', `/api/${token}?email=${account.email}`),
    await call('GET', `/api/products/%zz${token}`),
    await call('GET', `/photos/${token}.webp`),
  ];
  // PostgreSQL's error for a broken constraint quotes the whole row.
  const onPostgres = shop.market.engine === 'postgres';
  await (
    onPostgres
      ? sql`alter table orders add check (total < 0) not valid`
      : sql`create trigger broken before insert on orders begin select raise(abort, 'broken'); end`
  ).execute(shop.db);
  replies.push(await call('POST', '/api/orders', body, { ...signedIn, 'idempotency-key': randomUUID() }));
  await server.stop();

  expect(replies.map(({ status }) => status)).toEqual([200, 401, 400, 200, 200, 404, 400, 404, 500]);
  expect(server.output()).toContain('request failed');
  const personal = [...Object.values(account), 'yanlis', body.contact.email, body.address.street, body.address.phone];
  for (const secret of [...personal, token, key, order.orderToken, order.number, CALLER, FORWARDED]) {
    expect(server.output()).not.toContain(secret);
  }
});
