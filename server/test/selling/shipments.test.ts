import { DAY } from '@toptan/contract/calendar';
import { describe, expect, it } from 'vitest';
import { deliveredOrder, paidOrder, placeOrder, reread, tokenHeader, TRACKING } from '../support/orders';
import { addProduct, addStore } from '../support/seed';
import { startStore } from '../support/store';

async function withStock() {
  const started = await startStore();
  const [variant] = (await addProduct(started.server, started.store, { price: 210, stock: 100, sku: 'CB-6' })).variants;
  return { ...started, variant };
}

describe("a seller's shipments", () => {
  it('move from New to To ship when opened, and to Shipped with a tracking number', async () => {
    const { server, seller, variant } = await withStock();
    const order = await paidOrder(server, [[variant, 2]]);
    const [{ id }] = order.shipments;
    const tab = async (name) => (await seller.get(`/seller/shipments?tab=${name}`)).body;

    expect(await tab('new')).toMatchObject({
      counts: { new: 1, toShip: 0, shipped: 0 },
      items: [
        {
          id,
          status: 'new',
          gross: 469.9,
          firstTitle: 'Çay Bardağı',
          lineCount: 1,
          recipient: order.address.recipient,
        },
      ],
    });
    await seller.get(`/seller/shipments/${id}`);
    expect(await tab('toShip')).toMatchObject({
      counts: { new: 0, toShip: 1, shipped: 0 },
      items: [{ id, status: 'new' }],
    });

    const blank = await seller.post(`/shipments/${id}/ship`, { ...TRACKING, trackingNo: ' ' });
    expect(blank.body.fields).toMatchObject([{ path: 'trackingNo' }]);
    await seller.post(`/shipments/${id}/ship`, TRACKING);
    expect(await tab('shipped')).toMatchObject({
      counts: { new: 0, toShip: 0, shipped: 1 },
      items: [{ id, ...TRACKING }],
    });
    expect((await reread(server, order)).shipments).toMatchObject([{ status: 'shipped', ...TRACKING }]);
  });

  it("show the address and the store's own lines, never the e-mail or the order's codes", async () => {
    const { server, seller, variant, store } = await withStock();
    const [foreign] = (await addProduct(server, await addStore(server), { title: 'Çekiç' })).variants;
    const order = await paidOrder(server, [
      [variant, 2],
      [foreign, 1],
    ]);
    const { id } = order.shipments.find(({ storeId }) => storeId === String(store.id));

    const list = await seller.get('/seller/shipments');
    const { body } = await seller.get(`/seller/shipments/${id}`);

    expect(body).toMatchObject({
      address: order.address,
      lines: [{ sku: 'CB-6', unitPrice: 210, qty: 2 }],
      commission: 42,
      net: 427.9,
    });
    for (const secret of [order.contact.email, order.number, order.trackingCode, 'Çekiç']) {
      expect(JSON.stringify([body, list.body])).not.toContain(secret);
    }
  });

  it('do not include an order that is unpaid, or was cancelled unpaid', async () => {
    const { server, seller, variant } = await withStock();
    const [waiting, dropped] = [await placeOrder(server, [[variant, 1]]), await placeOrder(server, [[variant, 1]])];
    await server.post(`/orders/${dropped.id}/cancel`, undefined, tokenHeader(dropped));

    expect((await seller.get('/seller/shipments')).body.counts).toEqual({ new: 0, toShip: 0, shipped: 0 });
    for (const [{ id }] of [waiting.shipments, dropped.shipments]) {
      expect((await seller.get(`/seller/shipments/${id}`)).status).toBe(404);
      expect((await seller.post(`/shipments/${id}/ship`, TRACKING)).status).toBe(404);
      expect((await seller.post(`/seller/shipments/${id}/cancel`)).status).toBe(404);
    }
  });

  it('take a corrected tracking number without a new shipping time', async () => {
    const { server, seller, variant } = await withStock();
    const [{ id }] = (await paidOrder(server, [[variant, 1]])).shipments;
    const correct = () => seller.put(`/shipments/${id}/tracking`, { ...TRACKING, trackingNo: '999' });
    expect((await correct()).body.code).toBe('WRONG_STATE');
    const { body: shipped } = await seller.post(`/shipments/${id}/ship`, TRACKING);
    server.clock.time += DAY;

    expect((await correct()).body).toEqual({ ...shipped, trackingNo: '999' });
  });

  it('can be cancelled until they ship, which refunds the buyer', async () => {
    const { server, seller, variant } = await withStock();
    const order = await paidOrder(server, [[variant, 2]]);
    const [{ id }] = order.shipments;
    const [delivered] = (await deliveredOrder(server, [[variant, 1]])).shipments;

    expect((await seller.post(`/seller/shipments/${id}/cancel`)).body.status).toBe('cancelled');

    expect(await reread(server, order)).toMatchObject({
      shipments: [{ cancelCause: 'seller' }],
      refunds: [{ amount: 469.9 }],
    });
    expect((await seller.post(`/shipments/${id}/ship`, TRACKING)).body.code).toBe('WRONG_STATE');
    expect((await seller.post(`/seller/shipments/${delivered.id}/cancel`)).body.code).toBe('WRONG_STATE');
  });
});

it('sums paid, uncancelled shipments by the Istanbul day on which they were paid', async () => {
  const { server, seller, variant } = await withStock();
  const sell = (time, qty) => {
    server.clock.time = Date.parse(`${time}+03:00`);
    return paidOrder(server, [[variant, qty]]);
  };
  await sell('2027-01-08T23:59:59', 3);
  await sell('2027-01-09T00:00:00', 4);
  await sell('2027-01-15T09:00:00', 1);
  await sell('2027-01-15T10:00:00', 3);
  await seller.post(`/seller/shipments/${(await sell('2027-01-15T11:00:00', 5)).shipments[0].id}/cancel`);
  await placeOrder(server, [[variant, 1]]);

  const { body: week } = await seller.get('/seller/sales');
  expect(week).toMatchObject({ gross: 1729.9, orderCount: 3 });
  expect(week.daily.map(({ gross }) => gross)).toEqual([840, 0, 0, 0, 0, 0, 889.9]);
  expect(week.daily.at(-1)).toEqual({ day: '2027-01-15', gross: 889.9, orderCount: 2 });

  const { body: month } = await seller.get('/seller/sales?days=30');
  expect(month).toMatchObject({ gross: 2359.9, orderCount: 4, daily: { length: 30 } });
  expect((await seller.get('/seller/sales?days=9')).status).toBe(400);
});
