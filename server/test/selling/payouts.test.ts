import { DAY } from '@toptan/contract/calendar';
import { toKurus } from '@toptan/contract/money';
import { sumOf } from '@toptan/contract/shares';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { refundShipment } from '../../src/orders/cancelling';
import { holdShipment } from '../../src/orders/shipments';
import { auditSelling } from '../../src/selling/audit';
import { addVoucher, deliveredOrder, paidOrder, shippedOrder } from '../support/orders';
import { addProduct, addStore } from '../support/seed';
import { startStore } from '../support/store';

async function withSales() {
  const started = await startStore();
  const { server, store } = started;
  const lineAt = async (price, from = store) => [(await addProduct(server, from, { price })).variants[0], 1];
  const deliver = async (price, from) => (await deliveredOrder(server, [await lineAt(price, from)])).shipments[0].id;
  const run = async (...args) => {
    const { code, out, err } = await server.cli(...args, '--json');
    if (code !== 0) throw new Error(err);
    return JSON.parse(out);
  };
  const refund = (id) => refundShipment(server.market, Number(id));
  return { ...started, lineAt, deliver, refund, run, generate: (...args) => run('payout', 'generate', ...args) };
}

it("pays each store its items and shipping less commission, whatever the marketplace's coupon took off", async () => {
  const { server, seller, lineAt, generate } = await withSales();
  await addVoucher(server, { code: 'YUZ', value: 100 });
  const order = await deliveredOrder(server, [await lineAt(420), await lineAt(780, await addStore(server))], {
    voucherCode: 'YUZ',
  });
  expect(order.shipments.map(({ total }) => total)).toEqual([434.9, 715]);

  const payouts = await generate();

  expect(payouts).toMatchObject([
    { gross: 469.9, commission: 42, refunds: 0, net: 427.9, status: 'scheduled' },
    { gross: 780, commission: 78, refunds: 0, net: 702, status: 'scheduled' },
  ]);
  const { storeId, store, iban, ...own } = payouts[0];
  expect((await seller.get('/seller/payouts')).body.items).toEqual([own]);
});

it("takes a store's own coupon off its gross and its commission", async () => {
  const { server, store, lineAt, generate } = await withSales();
  await addVoucher(server, { code: 'EGE', value: 100, storeId: store.id });
  await deliveredOrder(server, [await lineAt(780)], { voucherCode: 'EGE' });
  expect(await generate()).toMatchObject([{ gross: 680, commission: 68, net: 612 }]);
});

it('pays nothing twice, however many commands run at once', async () => {
  const { deliver, generate } = await withSales();
  for (const price of [600, 700, 800]) await deliver(price);

  const runs = await Promise.all([generate(), generate(), generate()]);

  expect(runs.flat()).toMatchObject([{ net: 1890 }]);
  expect(await generate()).toEqual([]);
});

it('leaves out what is undelivered, held or refunded', async () => {
  const { server, lineAt, deliver, refund, generate } = await withSales();
  await paidOrder(server, [await lineAt(600)]);
  await shippedOrder(server, [await lineAt(600)]);
  await refund(await deliver(600));
  const held = await deliver(1000);
  await holdShipment(server.market, Number(held), true);
  expect(await generate()).toEqual([]);

  await holdShipment(server.market, Number(held), false);
  expect(await generate()).toMatchObject([{ net: 900 }]);
});

it('takes a refund after a payout off the next one, once, and waits while that would be below zero', async () => {
  const { server, deliver, refund, generate } = await withSales();
  const refunded = await deliver(420);
  await generate();
  await refund(refunded);
  await deliver(100);

  expect(await server.cli('payout', 'generate')).toMatchObject({
    out: 'None.',
    err: expect.stringContaining('₺288 of refunds'),
  });
  await deliver(1000);
  expect((await Promise.all([generate(), generate()])).flat()).toMatchObject([
    { gross: 1149.9, commission: 110, refunds: 427.9, net: 612 },
  ]);
  await deliver(1000);
  expect(await generate()).toMatchObject([{ refunds: 0, net: 900 }]);
  expect(await auditSelling(server.db)).toEqual([]);
});

it('can be limited to a store and a last day', async () => {
  const { server, store, deliver, generate } = await withSales();
  await deliver(600, await addStore(server));
  for (const price of [600, 700, 800]) {
    await deliver(price);
    server.clock.time += DAY;
  }
  expect(await generate('--store', store.name, '--until', '2027-01-09')).toMatchObject([
    { periodStart: '2027-01-08', periodEnd: '2027-01-09', gross: 1300 },
  ]);
});

it('is marked as paid once, and remembers where it went', async () => {
  const { server, store, seller, deliver, run, generate } = await withSales();
  const iban = 'TR330006100519786457841326';
  await deliver(600);
  const [{ id }] = await generate();
  await run('store', 'set', store.name, '--iban', iban);

  await run('payout', 'mark-paid', id);

  await server.db.updateTable('stores').set({ payoutIban: null }).execute();
  expect((await run('payout', 'list')).items).toMatchObject([{ status: 'paid', iban }]);
  expect((await run('payout', 'list', '--scheduled')).items).toEqual([]);
  expect((await seller.get('/seller/payouts')).body.items).toMatchObject([
    { status: 'paid', paidAt: '2027-01-08T07:00:00.000Z' },
  ]);
  await expect(run('payout', 'mark-paid', id)).rejects.toThrow('already marked as paid');
});

it('pays exactly the unrefunded deliveries, in whatever order things happen', async () => {
  const { server, deliver, refund, generate } = await withSales();
  const step = fc.oneof(fc.integer({ min: 1, max: 90_000 }), fc.constantFrom('refund', 'generate'));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), async (steps) => {
      const store = await addStore(server);
      const [kept, payouts] = [[], []];
      // The last, large sale covers any refunds that still wait.
      for (const each of [...steps, 10_000_000, 'generate']) {
        if (each === 'generate') payouts.push(...(await generate('--store', store.name)));
        else if (each !== 'refund') kept.push({ id: await deliver(each / 100, store), price: each });
        else if (kept.length > 0) await refund(kept.shift().id);
      }
      const earned = sumOf(kept, ({ price }) => price + (price < 50_000 ? 4_990 : 0) - Math.round(price / 10));
      expect(sumOf(payouts, ({ net }) => toKurus(net))).toBe(earned);
    }),
    { numRuns: 12 },
  );
  expect(await auditSelling(server.db)).toEqual([]);
});

it('is caught by the audit when it no longer adds up', async () => {
  const { server, deliver, generate } = await withSales();
  const shipment = await deliver(600);
  const [{ id }] = await generate();

  await server.db.updateTable('shipments').set({ payoutId: 99 }).execute();

  expect(await auditSelling(server.db)).toEqual([
    `Payout ${id} is not the sum of its shipments`,
    `Shipment ${shipment} is in a payout that it doesn't belong in`,
  ]);
});

it('splits more than 2,000 shipments over several payouts, and loses none', async () => {
  const { server, deliver, generate } = await withSales();
  await deliver(1000);
  const { id, ...shipment } = await server.db.selectFrom('shipments').selectAll().executeTakeFirstOrThrow();
  for (const copies of [1000, 1000])
    await server.db.insertInto('shipments').values(Array(copies).fill(shipment)).execute();

  expect(await generate()).toMatchObject([{ net: 2000 * 900 }, { net: 900 }]);
});
