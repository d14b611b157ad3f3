import { DAY, HOUR } from '@toptan/contract/calendar';
import { describe, expect, it, onTestFinished } from 'vitest';
import { correctTracking, shipShipment } from '../../src/orders/shipments';
import { runTimedWork, startTimedWork } from '../../src/orders/timed-work';
import {
  addVoucher,
  orderBody,
  paidOrder,
  placeOrder,
  reread,
  shippedOrder,
  stockOf,
  tokenHeader,
  TRACKING,
} from '../support/orders';
import { openShop, operate, voucherRow } from './shop';

const cancel = (server, order, shipment) =>
  server.post(
    `/orders/${order.id}${shipment ? `/shipments/${shipment.id}` : ''}/cancel`,
    undefined,
    tokenHeader(order),
  );

describe('cancelling', () => {
  it('takes an unpaid order whole, and frees its stock and coupon', async () => {
    const { server, a, b } = await openShop();
    const coupon = await addVoucher(server);
    const order = await placeOrder(server, [[a, 3], [b]], { voucherCode: coupon.code });

    expect((await cancel(server, order, order.shipments[0])).body.code).toBe('WRONG_STATE');
    await cancel(server, order);
    expect((await cancel(server, order)).body).toMatchObject({
      status: 'cancelled',
      paymentState: 'failed',
      refunds: [],
      iban: null,
    });
    expect([await stockOf(server, a), (await voucherRow(server, coupon)).usesLeft]).toEqual([10, 1]);
  });

  it("refunds a paid shipment's own share once, and returns the coupon with the last", async () => {
    const { server, a, b } = await openShop();
    const coupon = await addVoucher(server);
    const order = await paidOrder(server, [[a], [b]], { voucherCode: coupon.code });

    await cancel(server, order, order.shipments[0]);
    expect((await cancel(server, order, order.shipments[0])).body).toMatchObject({
      status: 'new',
      paymentState: 'paid',
      refunds: [{ amount: 434.9, reason: 'cancelled', settled: false }],
      shipments: [
        { status: 'cancelled', cancelCause: 'buyer' },
        { status: 'new', total: 715 },
      ],
    });
    expect([await stockOf(server, a), await stockOf(server, b), (await voucherRow(server, coupon)).usesLeft]).toEqual([
      10, 9, 0,
    ]);

    const end = await operate(server, 'shipment', 'cancel', order.shipments[1].id);
    expect(end).toMatchObject({ paymentState: 'refunded', refunds: [{ amount: 434.9 }, { amount: 715 }] });
    expect((await voucherRow(server, coupon)).usesLeft).toBe(1);
  });

  it("returns a gift's share to its balance", async () => {
    const { server, a, b } = await openShop();
    const gift = await addVoucher(server, { kind: 'gift' });
    const order = await paidOrder(server, [[a], [b]], { voucherCode: gift.code });
    await cancel(server, order, order.shipments[0]);
    expect((await voucherRow(server, gift)).balance).toBe(3500);
  });

  it('is too late once shipped', async () => {
    const { server, a, b } = await openShop();
    const order = await paidOrder(server, [[a], [b]]);
    await shipShipment(server.market, Number(order.shipments[0].id), TRACKING);
    expect((await cancel(server, order, order.shipments[0])).body.code).toBe('WRONG_STATE');
    expect((await cancel(server, order)).body.code).toBe('WRONG_STATE');
    expect(await reread(server, order)).toMatchObject({
      refunds: [],
      shipments: [{ status: 'shipped' }, { status: 'new' }],
    });
  });

  it("does not reach another order's shipment", async () => {
    const { server, a } = await openShop();
    const [mine, theirs] = [await paidOrder(server, [[a]]), await paidOrder(server, [[a]])];
    expect((await cancel(server, mine, theirs.shipments[0])).status).toBe(404);
  });

  it('lets the operator cancel unpaid orders in bulk', async () => {
    const { server, a, b } = await openShop();
    const same = {
      contact: { name: 'Ali', email: 'ali@example.com' },
      address: { ...orderBody([]).address, phone: '05321234567' },
    };
    const paid = await paidOrder(server, [[a]], same);
    const [first, second, third] = [
      await placeOrder(server, [[a]], same),
      await placeOrder(server, [[b]]),
      await placeOrder(server, [[a]]),
    ];
    const chosen = async (...options) => (await operate(server, 'order', 'cancel', '--unpaid', ...options)).numbers;

    expect((await server.cli('order', 'cancel', '--unpaid')).code).toBe(1);
    expect((await server.cli('order', 'cancel', first.number, '--dry-run')).code).toBe(1);
    expect(await chosen('--dry-run', '--phone', '0532 123 45 67')).toEqual([first.number]);
    expect(await chosen('--dry-run', '--store', 'magaza b')).toEqual([second.number]);
    expect(await chosen('--dry-run', '--network-of', third.number)).toHaveLength(3);
    expect(await chosen('--email', 'ALI@example.com')).toEqual([first.number]);
    expect(await chosen('--all')).toEqual([second.number, third.number]);
    expect([(await reread(server, paid)).status, await stockOf(server, a)]).toEqual(['new', 9]);
  });
});

describe('timed work', () => {
  it('releases a transfer after 48 hours by the clock', async () => {
    const { server, a } = await openShop();
    const [order, paid] = [await placeOrder(server, [[a, 4]]), await paidOrder(server, [[a]])];
    server.clock.time += 48 * HOUR - 1;
    await runTimedWork(server.market);
    expect(await stockOf(server, a)).toBe(5);

    server.clock.time += 1;
    onTestFinished(startTimedWork(server.market));
    await expect.poll(() => stockOf(server, a), { timeout: 20_000 }).toBe(9);
    expect((await reread(server, order)).shipments).toMatchObject([{ status: 'cancelled', cancelCause: 'expiry' }]);
    expect((await reread(server, paid)).status).toBe('new');
  });

  it('delivers 14 days after shipping, whenever the tracking number was corrected', async () => {
    const { server, a } = await openShop();
    const order = await shippedOrder(server, [[a]]);
    server.clock.time += 14 * DAY - 1;
    await correctTracking(server.market, Number(order.shipments[0].id), { ...TRACKING, trackingNo: '999' });
    await runTimedWork(server.market);
    expect((await reread(server, order)).status).toBe('shipped');

    server.clock.time += 1;
    await runTimedWork(server.market);
    const [shipment] = (await reread(server, order)).shipments;
    expect(shipment).toMatchObject({ status: 'delivered', trackingNo: '999' });
    expect(shipment.timeline.map((step) => step.status)).toEqual(['awaiting_payment', 'new', 'shipped', 'delivered']);
    expect(shipment.timeline[3].at).toBe('2027-01-22T07:00:00.000Z');
  });
});

describe('after shipping the operator can', () => {
  it('deliver, hold and release', async () => {
    const { server, a } = await openShop();
    const [{ id }] = (await shippedOrder(server, [[a]])).shipments;
    expect((await operate(server, 'shipment', 'deliver', id)).status).toBe('delivered');
    await operate(server, 'shipment', 'hold', id);
    expect((await operate(server, 'shipment', 'held')).items).toMatchObject([{ id, total: 469.9 }]);
    await operate(server, 'shipment', 'hold', id, '--release');
    expect((await operate(server, 'shipment', 'held')).items).toEqual([]);
  });

  it('refund once, which returns the gift but no stock', async () => {
    const { server, a } = await openShop();
    const gift = await addVoucher(server, { kind: 'gift' });
    const [{ id }] = (await shippedOrder(server, [[a]], { voucherCode: gift.code })).shipments;
    const order = await operate(server, 'shipment', 'refund', id);
    expect(order).toMatchObject({ paymentState: 'refunded', refunds: [{ amount: 369.9, reason: 'after_shipping' }] });
    expect(await server.cli('shipment', 'refund', id)).toMatchObject({
      code: 1,
      err: 'This shipment is already refunded',
    });
    expect([await stockOf(server, a), (await voucherRow(server, gift)).balance]).toEqual([9, 10_000]);
  });

  it.each(['deliver', 'hold', 'refund'])('%s, but not before', async (command) => {
    const { server, a } = await openShop();
    const [{ id }] = (await paidOrder(server, [[a]])).shipments;
    expect(await server.cli('shipment', command, id)).toMatchObject({
      code: 1,
      err: expect.stringContaining('status is new'),
    });
  });
});

it('shows the operator an order by any of its codes', async () => {
  const { server, a } = await openShop();
  const order = await placeOrder(server, [[a, 2]]);
  for (const code of [order.number.toLowerCase(), order.trackingCode, order.transferReference]) {
    const { out } = await server.cli('order', 'show', code);
    for (const part of [order.number, '₺840 by transfer: pending', 'Konak', 'Çay Bardağı']) expect(out).toContain(part);
  }
  expect((await operate(server, 'order', 'cancel', order.number)).shipments[0].cancelCause).toBe('operator');
});
