import { describe, expect, it } from 'vitest';
import {
  addVoucher,
  orderBody,
  paidOrder,
  placeOrder,
  reread,
  stockOf,
  tokenHeader,
  tryOrder,
} from '../support/orders';
import { addMember, addProduct } from '../support/seed';
import { openShop, tally, times, voucherRow } from './shop';

it("takes a guest's order by transfer and tells how to pay", async () => {
  const { server, a, b } = await openShop();
  const order = await placeOrder(
    server,
    [
      [a, 1],
      [b, 2],
    ],
    { expectedTotal: 2029.9 },
  );

  expect(order).toMatchObject({
    status: 'awaiting_payment',
    paymentState: 'pending',
    total: 2029.9,
    amountDue: 2029.9,
    iban: 'TR330006100519786457841326',
    transferDeadline: '2027-01-10T07:00:00.000Z',
    shipments: [
      { storeName: 'Mağaza A', status: 'awaiting_payment', subtotal: 420, shippingFee: 49.9, lines: [{ qty: 1 }] },
      { storeName: 'Mağaza B', status: 'awaiting_payment', subtotal: 1560, shippingFee: 0, lines: [{ qty: 2 }] },
    ],
  });
  for (const code of [order.number, order.trackingCode, order.transferReference])
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{10,}$/);
  expect(JSON.stringify(order)).not.toMatch(/commission|gross|Digest/);
  expect([await stockOf(server, a), await stockOf(server, b)]).toEqual([9, 8]);
  expect(await reread(server, order)).toEqual(order);
});

it("splits a marketplace coupon over the stores, and freezes each one's commission", async () => {
  const { server, a, b } = await openShop();
  const order = await placeOrder(server, [[a], [b]], { voucherCode: (await addVoucher(server)).code });

  expect(order.shipments).toMatchObject([
    { discount: 35, total: 434.9 },
    { discount: 65, total: 715 },
  ]);
  const rows = await server.db.selectFrom('shipments').selectAll().orderBy('id').execute();
  expect(rows.map((row) => [row.commission, row.gross - row.commission])).toEqual([
    [4200, 42_790],
    [7800, 70_200],
  ]);
});

it("takes commission after a store's own discount, at the set rate", async () => {
  const { server, stores, b } = await openShop({ settings: { TOPTAN_COMMISSION_PERCENT: '7,5' } });
  await placeOrder(server, [[b]], {
    voucherCode: (await addVoucher(server, { value: 80, storeId: stores[1].id })).code,
  });
  expect(await server.db.selectFrom('shipments').selectAll().execute()).toMatchObject([
    { gross: 70_000, commission: 5250 },
  ]);
});

it('ships with the slowest product', async () => {
  const { server, stores, a } = await openShop();
  const slow = await addProduct(server, stores[0], { dispatchDays: 5 });
  expect((await placeOrder(server, [[a]])).shipments[0].estShipDate).toBe('2027-01-12');
  expect((await placeOrder(server, [[a], slow.variants])).shipments[0].estShipDate).toBe('2027-01-15');
});

it('pays an order of ₺0 at once, even where no method is offered', async () => {
  const { server, b } = await openShop({ settings: { TOPTAN_IBAN: '' } });
  const gift = await addVoucher(server, { kind: 'gift', value: 1000 });
  const order = await placeOrder(server, [[b]], { voucherCode: gift.code });
  expect(order).toMatchObject({ total: 0, paymentState: 'paid', status: 'new', iban: null });
  expect((await voucherRow(server, gift)).balance).toBe(22_000);
});

describe('a refused order takes nothing', () => {
  it('counts the same variant twice as one line', async () => {
    const { server, a, b } = await openShop({ stock: 5 });
    const coupon = await addVoucher(server);
    const { status, body } = await tryOrder(server, [[b], [a, 3], [a, 3]], { voucherCode: coupon.code });
    expect(status).toBe(409);
    expect(body).toEqual({
      code: 'OUT_OF_STOCK',
      message: 'Only 5 left',
      lines: [{ variantId: String(a.id), available: 5 }],
    });
    expect([await stockOf(server, b), (await voucherRow(server, coupon)).usesLeft]).toEqual([5, 1]);
    expect(
      (
        await placeOrder(server, [
          [a, 2],
          [a, 3],
        ])
      ).shipments[0].lines,
    ).toMatchObject([{ qty: 5 }]);
  });

  it('names the lines that are no longer on sale', async () => {
    const { server, stores, a, b } = await openShop();
    await server.db.updateTable('stores').set({ status: 'suspended' }).where('id', '=', stores[0].id).execute();
    const { body } = await tryOrder(server, [[a], [b], [{ id: 999 }]]);
    expect(body.lines).toEqual([a.id, 999].map((id) => ({ variantId: String(id), available: 0, unavailable: true })));
  });

  it('gives the new total when the price has changed', async () => {
    const { server, a } = await openShop();
    expect(await tryOrder(server, [[a]], { expectedTotal: 420 })).toMatchObject({
      status: 409,
      body: { code: 'TOTAL_CHANGED', total: 469.9 },
    });
    expect(await stockOf(server, a)).toBe(10);
  });

  it('refuses a method that is not set up', async () => {
    const { server, a } = await openShop();
    expect((await tryOrder(server, [[a]], { paymentMethod: 'card' })).body.code).toBe('METHOD_NOT_OFFERED');
  });

  it('names the field of bad input', async () => {
    const { server, a } = await openShop({ stock: 500 });
    const { address } = orderBody([]);
    const faultsOf = async (...request) => (await tryOrder(server, ...request)).body.fields.map((field) => field.path);
    expect(await faultsOf([[a]], { contact: { name: ' ', email: 'ayse@' } })).toEqual([
      'contact.name',
      'contact.email',
    ]);
    expect(await faultsOf([[a]], { address: { ...address, phone: '12', province: 'Paris' } })).toEqual([
      'address.phone',
      'address.province',
    ]);
    for (const qty of [0, -1, 1.5, 100]) expect(await faultsOf([[a, qty]])).toEqual(['lines.0.qty']);
    for (const lines of [
      [],
      Array(101).fill([a]),
      [
        [a, 50],
        [a, 50],
      ],
    ])
      expect(await faultsOf(lines)).toEqual(['lines']);
    expect((await server.post('/orders', orderBody([[a]]))).body.fields[0].path).toBe('idempotency-key');
    expect(await stockOf(server, a)).toBe(500);
  });
});

describe('an idempotency key', () => {
  const key = { 'idempotency-key': 'k1' };

  it('gives the same order again, though that took the last unit and the coupon', async () => {
    const { server, a } = await openShop({ stock: 1 });
    const body = orderBody([[a]], { voucherCode: (await addVoucher(server)).code });
    const first = await server.post('/orders', body, key);
    expect(first.status).toBe(200);
    expect((await server.post('/orders', Object.fromEntries(Object.entries(body).reverse()), key)).body).toEqual(
      first.body,
    );
  });

  it('is bound to its caller and body', async () => {
    const { server, a } = await openShop();
    const body = orderBody([[a]]);
    await server.post('/orders', body, key);
    const reuses = [
      await server.post('/orders', orderBody([[a, 2]]), key),
      await (await addMember(server)).post('/orders', body, key),
    ];
    expect(reuses).toMatchObject(Array(2).fill({ status: 409, body: { code: 'IDEMPOTENCY_KEY_REUSED' } }));
    expect(await stockOf(server, a)).toBe(9);
  });

  it('is not used up by a refusal', async () => {
    const { server, a } = await openShop();
    await server.post('/orders', orderBody([[a, 11]]), key);
    expect((await server.post('/orders', orderBody([[a]]), key)).status).toBe(200);
  });
});

describe('unpaid orders', () => {
  it.each([
    ['an e-mail', { contact: { name: 'Ali', email: 'ali@example.com' } }],
    ['a phone', { address: orderBody([]).address }],
  ])('are at most 5 for %s, even in a burst', async (_, same) => {
    const { server, a } = await openShop({ stock: 50 });
    await paidOrder(server, [[a]], same);
    const replies = await times(12, () => tryOrder(server, [[a]], same));
    expect(tally(replies)).toEqual({ ok: 5, TOO_MANY_UNPAID: 7 });

    const { body: open } = replies.find((reply) => reply.status === 200);
    await server.post(`/orders/${open.id}/cancel`, undefined, tokenHeader(open));
    expect((await tryOrder(server, [[a]], same)).status).toBe(200);
  });

  it('are at most 100 for a network address', async () => {
    const { server, a } = await openShop({ stock: 500, settings: { TOPTAN_TRUSTED_PROXIES: '127.0.0.1' } });
    expect(tally(await times(102, () => tryOrder(server, [[a]])))).toEqual({ ok: 100, TOO_MANY_UNPAID: 2 });
    const elsewhere = { 'idempotency-key': 'k', 'x-forwarded-for': '192.0.2.7' };
    expect((await server.post('/orders', orderBody([[a]]), elsewhere)).status).toBe(200);
  });
});
