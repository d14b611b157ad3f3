import { randomUUID } from 'node:crypto';
import { Agent, fetch } from 'undici';
import { expect, onTestFinished } from 'vitest';
import { runToptan, startToptan } from '../../../scripts/toptan-process';
import { orderBody, stockOf } from '../support/orders';
import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

const STOCK = 1000;

/** A marketplace with one product. `serve` starts a server for it in a process of its own. */
export async function openShop(settings) {
  const shop = await startServer({ onDisk: true, settings });
  const store = await addStore(shop);
  const product = await addProduct(shop, store, { stock: STOCK });
  const serve = async () => {
    const running = await startToptan({ ...shop.environment, TOPTAN_TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'debug' });
    onTestFinished(() => running.stop('SIGKILL'));
    return running;
  };
  return { shop, store, product, variant: product.variants[0], serve };
}

/** Calls a server or a proxy from one of this machine's loopback addresses. Bytes and text are sent as they are. */
export function callerOf({ origin, certificate }, localAddress = '127.0.0.1') {
  const dispatcher = new Agent({ localAddress, connect: { ca: certificate } });
  onTestFinished(() => dispatcher.destroy());
  return async (method, path, body, headers) => {
    const reply = await fetch(origin + path, {
      method,
      dispatcher,
      body: Buffer.isBuffer(body) || typeof body === 'string' ? body : JSON.stringify(body),
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: isJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()) };
  };
}

/** The order, if the server acknowledged it. */
async function send(call, { body, key }) {
  const reply = await call('POST', '/api/orders', body, { 'idempotency-key': key }).catch(() => undefined);
  return reply?.status === 200 ? reply.body : undefined;
}

/** Eight buyers place 80 orders, and `fault` strikes at the 25th acknowledgement. */
export async function checkOutThrough(call, variant, fault) {
  const requests = Array.from({ length: 80 }, () => ({ body: orderBody([[variant]]), key: randomUUID() }));
  const waiting = requests.values();
  let acknowledged = 0;
  const buy = async () => {
    for (const request of waiting) {
      request.order = await send(call, request);
      if (request.order && ++acknowledged === 25) await fault();
    }
  };
  await Promise.all(Array.from({ length: 8 }, buy));
  expect(acknowledged).toBeGreaterThanOrEqual(25);
  return requests;
}

/** These orders exist, and `toptan check` passes. */
export async function expectKept(shop, orders) {
  const stored = await shop.db.selectFrom('orders').select('number').execute();
  expect(stored).toEqual(expect.arrayContaining(orders.map(({ number }) => ({ number }))));
  expect(await runToptan(shop.environment, 'check')).toContain('payouts add up');
}

/** Every acknowledged order is kept, and sending everything again leaves one order for each request. */
export async function expectNothingLost({ shop, variant }, call, requests) {
  await expectKept(
    shop,
    requests.flatMap(({ order }) => order ?? []),
  );
  const orders = [];
  for (const request of requests) {
    orders.push(await send(call, request));
    expect(orders.at(-1)).toMatchObject({ number: request.order?.number ?? expect.any(String) });
  }
  expect(await stockOf(shop, variant)).toBe(STOCK - requests.length);
  await expectKept(shop, orders);
}
