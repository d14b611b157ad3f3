import { MINUTE } from '@toptan/contract/calendar';
import { expect, it } from 'vitest';
import { openShop, operate, times } from '../orders/shop';
import { paidOrder, reread } from '../support/orders';
import { openCardShop } from './card-shop';

/** Refund 1 is owed to a card, for the first of two shipments. */
async function oweCardRefund() {
  const shop = await openCardShop();
  const { order, choose, sale } = await shop.checkOut({ lines: [[shop.a], [shop.b]] });
  await (
    await choose('approve')
  )();
  await operate(shop.server, 'shipment', 'cancel', order.shipments[0].id);
  return { ...shop, order, sale, settle: (...options) => shop.server.cli('refund', 'settle', '1', ...options) };
}

it('sends a card refund once, however many operators try', async () => {
  const { server, order, sale, settle } = await oweCardRefund();
  const runs = await times(4, () => settle());
  expect(runs.filter((run) => run.code === 0)).toHaveLength(1);
  expect(sale().credited).toBe(46_990);
  expect((await reread(server, order)).refunds).toMatchObject([{ amount: 469.9, settled: true }]);
});

it('does not resend a refund whose answer was lost', async () => {
  const { server, line, sale, settle } = await oweCardRefund();
  line.fault = 'loses-answer';
  expect((await settle()).err).toContain('no clear answer');
  line.fault = undefined;
  expect((await settle()).err).toContain('outcome is unknown');
  expect((await server.cli('refund', 'list')).out).toContain('outcome unknown');
  expect([(await settle('--by-hand')).code, sale().credited]).toEqual([0, 46_990]);
});

it('resends when told to, once the first try is surely over', async () => {
  const { server, line, sale, settle } = await oweCardRefund();
  line.fault = 'Bad Gateway';
  await settle();
  line.fault = undefined;
  expect((await settle('--resend')).err).toContain('being sent');
  server.clock.time += MINUTE;
  expect([(await settle('--resend')).code, sale().credited]).toEqual([0, 46_990]);
});

it('keeps a declined refund owed', async () => {
  const { sale, settle } = await oweCardRefund();
  sale().status = 'PN';
  expect((await settle()).err).toContain('İade edilecek satış yok');
  sale().status = 'A';
  expect((await settle()).code).toBe(0);
});

it('marks a refund by transfer as settled', async () => {
  const { server, a } = await openShop();
  const order = await paidOrder(server, [[a]]);
  await operate(server, 'order', 'cancel', order.number);
  const { items } = await operate(server, 'refund', 'list');
  expect(items).toMatchObject([{ number: order.number, amount: 469.9, paymentMethod: 'transfer' }]);
  await operate(server, 'refund', 'settle', items[0].id);
  expect([
    (await operate(server, 'refund', 'list')).total,
    (await operate(server, 'refund', 'list', '--all')).total,
  ]).toEqual([0, 1]);
});
