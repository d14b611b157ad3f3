import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { runToptan, startToptan } from '../../../scripts/toptan-process';
import { POSTGRES_URL } from '../support/database';
import { orderBody, stockOf } from '../support/orders';
import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

const STOCK = 1000;
const BEHIND_PROXY = { TOPTAN_TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'debug' };

async function openShop(settings) {
  const shop = await startServer({ onDisk: true, settings });
  const { variants } = await addProduct(shop, await addStore(shop), { stock: STOCK });
  const serve = async () => {
    const running = await startToptan({ ...shop.environment, ...BEHIND_PROXY });
    onTestFinished(() => running.stop('SIGKILL'));
    return running;
  };
  return { shop, variant: variants[0], serve };
}

const post = ({ origin }, path, body, headers) =>
  fetch(`${origin}/api${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers },
  });

/** The order, if the server acknowledged it. */
async function send(server, { body, key, from }) {
  const headers = { 'idempotency-key': key, 'x-forwarded-for': from };
  const reply = await post(server, '/orders', body, headers).catch(() => undefined);
  return reply?.ok ? reply.json().catch(() => undefined) : undefined;
}

/** Eight buyers place 80 orders, and `fault` strikes at the 25th acknowledgement. */
async function checkOutThrough(server, variant, fault) {
  const requests = Array.from({ length: 80 }, (_, n) => ({
    body: orderBody([[variant]]),
    key: randomUUID(),
    from: `203.0.113.${n}`,
  }));
  const waiting = requests.values();
  let acknowledged = 0;
  const buy = async () => {
    for (const request of waiting) {
      request.order = await send(server, request);
      if (request.order && ++acknowledged === 25) await fault();
    }
  };
  await Promise.all(Array.from({ length: 8 }, buy));
  expect(acknowledged).toBeGreaterThanOrEqual(25);
  return requests;
}

/** Every acknowledged order exists, and sending everything again leaves one order for each request. */
async function expectNothingLost({ shop, variant }, server, requests) {
  const stored = (await shop.db.selectFrom('orders').select('number').execute()).map((row) => row.number);
  expect(stored).toEqual(expect.arrayContaining(requests.flatMap(({ order }) => order?.number ?? [])));
  for (const request of requests) {
    expect(await send(server, request)).toMatchObject({ number: request.order?.number ?? expect.any(String) });
  }
  expect(await stockOf(shop, variant)).toBe(STOCK - requests.length);
  expect(await runToptan(shop.environment, 'check')).toContain('add up');
}

it('keeps every acknowledged order through kill -9, and logs nothing personal', async () => {
  const setting = await openShop();
  const first = await setting.serve();
  const requests = await checkOutThrough(first, setting.variant, () => first.stop('SIGKILL'));
  await expectNothingLost(setting, await setting.serve(), requests);

  const { body, order, from } = requests.find((request) => request.order);
  expect(first.output()).toContain('/api/orders');
  for (const secret of [body.contact.email, body.address.street, order.orderToken, order.number, from]) {
    expect(first.output()).not.toContain(secret);
  }
});

it.runIf(POSTGRES_URL)('keeps every acknowledged order, and keeps serving, when PostgreSQL crashes', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const setting = await openShop({ DATABASE_URL: postgres.url });
  const server = await setting.serve();
  const requests = await checkOutThrough(server, setting.variant, postgres.crashAndRestart);
  await sleep(200);
  await expectNothingLost(setting, server, requests);
  expect((await (await fetch(`${server.origin}/api/products?q=cay`)).json()).total).toBe(1);
});

it.runIf(POSTGRES_URL)(
  "counts a caller's tries across two servers, by the address that the proxy reports",
  async () => {
    const { serve } = await openShop();
    const servers = [await serve(), await serve()];
    const write = async (turn, forwardedFor) =>
      (await post(servers[turn % 2], '/auth/logout', {}, { 'x-forwarded-for': forwardedFor })).status;

    // A caller can put anything in front of the address that the proxy appends.
    const statuses = [];
    for (let batch = 0; batch < 61; batch++) {
      const tries = Array.from({ length: 20 }, (_, turn) => write(turn, `192.0.2.${batch}, 198.51.100.7`));
      statuses.push(...(await Promise.all(tries)));
    }

    expect(statuses.filter((status) => status === 429)).toHaveLength(20);
    expect(await write(0, '198.51.100.8')).toBe(401);
  },
);
