import { HOUR } from '@toptan/contract/calendar';
import { sumOf } from '@toptan/contract/shares';
import { expect, it } from 'vitest';
import { auditOrders } from '../../src/orders/audit';
import { shipShipment } from '../../src/orders/shipments';
import { runTimedWork } from '../../src/orders/timed-work';
import {
  addVoucher,
  orderBody,
  paidOrder,
  placeOrder,
  reread,
  stockOf,
  tokenHeader,
  TRACKING,
  tryOrder,
} from '../support/orders';
import { startServer } from '../support/server';
import { openShop, tally, times, voucherRow } from './shop';

/** Two servers on one database. `at(n)` takes them in turn, each call from another network address. */
async function openTwoServers(options) {
  const shop = await openShop({ ...options, onDisk: true, settings: { TOPTAN_TRUSTED_PROXIES: '127.0.0.1' } });
  const other = await startServer({ onDisk: true, settings: shop.server.environment });
  const at = (index) => {
    const server = index % 2 ? other : shop.server;
    const post = (path, body, headers) =>
      server.post(path, body, { ...headers, 'x-forwarded-for': `192.0.2.${index}` });
    return { ...server, post };
  };
  return { ...shop, other, at };
}

it('sells 5 units to 5 of 50 racing buyers', async () => {
  const { server, at, a } = await openTwoServers({ stock: 5 });
  const replies = await times(50, (index) => tryOrder(at(index), [[a]]));
  expect(tally(replies)).toEqual({ ok: 5, OUT_OF_STOCK: 45 });
  expect(replies.find((reply) => reply.status === 409).body.lines).toEqual([{ variantId: String(a.id), available: 0 }]);
  expect(await stockOf(server, a)).toBe(0);
});

it('lets one order use a one-use coupon', async () => {
  const { server, at, a } = await openTwoServers({ stock: 50 });
  const { code } = await addVoucher(server);
  expect(tally(await times(20, (index) => tryOrder(at(index), [[a]], { voucherCode: code })))).toEqual({
    ok: 1,
    VOUCHER_USED_UP: 19,
  });
  expect(await stockOf(server, a)).toBe(49);
});

it('gives exactly ₺100 from a ₺100 gift', async () => {
  const { server, at, a } = await openTwoServers({ prices: [30], stock: 50 });
  const gift = await addVoucher(server, { kind: 'gift' });
  const replies = await times(20, (index) => tryOrder(at(index), [[a]], { voucherCode: gift.code }));
  expect(tally(replies)).toEqual({ ok: 4, VOUCHER_USED_UP: 16 });
  expect(sumOf(replies, ({ body }) => body.discount ?? 0)).toBe(100);
  expect((await voucherRow(server, gift)).balance).toBe(0);
});

it.each([1, 50])('makes one order of a request sent 20 times at once, with %i in stock', async (stock) => {
  const { server, at, a } = await openTwoServers({ stock });
  const body = orderBody([[a]]);
  const replies = await times(20, (index) => at(index).post('/orders', body, { 'idempotency-key': 'once' }));
  expect(tally(replies)).toEqual({ ok: 20 });
  expect(new Set(replies.map((reply) => reply.body.number)).size).toBe(1);
  expect(await stockOf(server, a)).toBe(stock - 1);
});

it('ends a confirmation that races expiry one way only', async () => {
  const { server, other, at, a } = await openTwoServers({ stock: 20 });
  const orders = await times(20, () => placeOrder(server, [[a]]));
  server.clock.time = other.clock.time += 48 * HOUR;

  await Promise.all([
    runTimedWork(server.market),
    runTimedWork(other.market),
    (async () => {
      for (const [index, order] of orders.toReversed().entries())
        await at(index).cli('transfer', 'confirm', order.transferReference, '469.90');
    })(),
  ]);

  const ends = await Promise.all(orders.map((order) => reread(server, order)));
  for (const { paymentState, status, refunds } of ends) {
    expect([
      ['paid', 'new', []],
      ['failed', 'cancelled', [469.9]],
    ]).toContainEqual([paymentState, status, refunds.map((refund) => refund.amount)]);
  }
  expect(await stockOf(server, a)).toBe(ends.filter((order) => order.status === 'cancelled').length);
});

it('records a transfer once when two operators enter it', async () => {
  const { server, at, a } = await openTwoServers();
  const order = await placeOrder(server, [[a]]);
  const runs = await times(6, (index) => at(index).cli('transfer', 'confirm', order.transferReference, '469.90'));
  expect(runs.filter((run) => run.code === 0)).toHaveLength(1);
  expect(await reread(server, order)).toMatchObject({ status: 'new', refunds: [] });
});

it('either ships or cancels, and returns the stock once', async () => {
  const { server, other, at, a } = await openTwoServers();
  const orders = await times(10, () => paidOrder(server, [[a]]));
  await Promise.allSettled(
    orders.flatMap((order, index) => [
      ...[0, 1].map((turn) => at(turn).post(`/orders/${order.id}/cancel`, undefined, tokenHeader(order))),
      reread(at(index), order).then(() => shipShipment(other.market, Number(order.shipments[0].id), TRACKING)),
    ]),
  );
  const ends = await Promise.all(orders.map((order) => reread(server, order)));
  for (const { status, refunds } of ends)
    expect([
      ['shipped', 0],
      ['cancelled', 1],
    ]).toContainEqual([status, refunds.length]);
  expect(await stockOf(server, a)).toBe(ends.filter((order) => order.status === 'cancelled').length);
});

it('neither deadlocks nor alarms the audit while orders cross on the same variants and voucher', async () => {
  const { server, at, variants } = await openTwoServers({ prices: [10, 20, 30], stock: 100 });
  const { code } = await addVoucher(server, { value: 5, uses: 100 });
  const lines = variants.map((variant) => [variant]);
  let isBusy = true;
  const trade = times(60, async (index) => {
    const order = await placeOrder(at(index), index % 2 ? lines : lines.toReversed(), {
      voucherCode: index % 3 ? code : '',
    });
    if (index % 4 === 0) await at(index).cli('transfer', 'confirm', order.transferReference, String(order.total));
    return at(index + 1).post(`/orders/${order.id}/cancel`, undefined, tokenHeader(order));
  }).finally(() => (isBusy = false));

  while (isBusy) {
    expect(await auditOrders(server.db)).toEqual([]);
    await new Promise(setImmediate);
  }
  expect(tally(await trade)).toEqual({ ok: 60 });
  expect(await Promise.all(variants.map((variant) => stockOf(server, variant)))).toEqual([100, 100, 100]);
});
