import { HOUR } from '@toptan/contract/calendar';
import { expect, it } from 'vitest';
import { runTimedWork } from '../../src/orders/timed-work';
import { readSettings } from '../../src/settings';
import { openShop, operate } from '../orders/shop';
import { placeOrder, reread, stockOf } from '../support/orders';
import { startServer } from '../support/server';
import { openCardShop } from './card-shop';

/** An unpaid order of ₺469.90. */
async function awaitTransfer() {
  const { server, a } = await openShop();
  const order = await placeOrder(server, [[a]]);
  const confirm = (...args) => server.cli('transfer', 'confirm', order.transferReference.toLowerCase(), ...args);
  const expire = () => runTimedWork({ ...server.market, now: () => server.clock.time + 48 * HOUR });
  return { server, a, order, confirm, expire, now: () => reread(server, order) };
}

it('confirms a transfer, once', async () => {
  const { server, order, confirm, now } = await awaitTransfer();
  expect((await operate(server, 'transfer', 'list')).items).toMatchObject([
    { reference: order.transferReference, total: 469.9 },
  ]);
  expect((await confirm('469,90 TL')).out).toBe(`Order ${order.number} is paid.`);
  expect(await confirm('469.90')).toMatchObject({ code: 1, err: expect.stringContaining('already recorded') });
  expect(await now()).toMatchObject({ paymentState: 'paid', shipments: [{ status: 'new' }], refunds: [] });
  expect((await operate(server, 'transfer', 'list')).items).toEqual([]);
});

it('confirms nothing until all of the total has come', async () => {
  const { confirm, now } = await awaitTransfer();
  expect((await confirm('400', '--differs')).out).toContain('₺69.90 is still due');
  expect(await now()).toMatchObject({ status: 'awaiting_payment', amountDue: 69.9 });
  await confirm('69.90', '--another');
  expect(await now()).toMatchObject({ status: 'new', refunds: [] });
});

it('owes back a part payment when the order expires', async () => {
  const { confirm, expire, now } = await awaitTransfer();
  await confirm('400', '--differs');
  await expire();
  expect(await now()).toMatchObject({ status: 'cancelled', refunds: [{ amount: 400 }] });
});

it('owes back what was paid too much, or twice', async () => {
  const { confirm, now } = await awaitTransfer();
  expect((await confirm('500', '--differs')).out).toContain('A refund of ₺30.10 is owed');
  await confirm('469.90', '--another');
  expect(await now()).toMatchObject({
    status: 'new',
    refunds: [{ amount: 30.1, reason: 'overpaid' }, { amount: 469.9 }],
  });
});

it('owes back money for a cancelled order, which stays cancelled', async () => {
  const { server, a, confirm, expire, now } = await awaitTransfer();
  await expire();
  expect((await confirm('469.90')).out).toContain('no longer open');
  expect(await now()).toMatchObject({ status: 'cancelled', refunds: [{ amount: 469.9, reason: 'order_not_open' }] });
  expect(await stockOf(server, a)).toBe(10);
});

it('records nothing for a wrong reference or amount', async () => {
  const { server, order, confirm, now } = await awaitTransfer();
  const runs = [
    await confirm('0'),
    await confirm('1.250'),
    await server.cli('transfer', 'confirm', order.number, '469.90'),
  ];
  expect(runs.map((run) => run.code)).toEqual([1, 1, 1]);
  expect((await now()).amountDue).toBe(469.9);
});

it.each([
  ['4699', '₺4,699 is ₺4,229.10 more than the ₺469.90 expected'],
  ['46,99', '₺46.99 is ₺422.91 less than the ₺469.90 expected'],
])('records nothing for %s until the operator says that the amount differs', async (amount, message) => {
  const { confirm, now } = await awaitTransfer();
  expect(await confirm(amount)).toMatchObject({ code: 1, err: expect.stringContaining(message) });
  expect(await now()).toMatchObject({ status: 'awaiting_payment', amountDue: 469.9, refunds: [] });
});

it('offers the methods whose settings are complete', async () => {
  const methodsOf = async (server) => (await server.get('/payment-methods')).body.methods;
  expect(
    await methodsOf(await startServer({ settings: { TOPTAN_ACCOUNT_NAME: '', TOPTAN_BANK_CLIENT_ID: '1' } })),
  ).toEqual([]);
  expect(await methodsOf(await startServer())).toEqual(['transfer']);
  expect(await methodsOf((await openCardShop()).server)).toEqual(['card', 'transfer']);
});

it('names a wrong setting', () => {
  expect(() => readSettings({ TOPTAN_IBAN: 'TR330006100519786457841327' })).toThrow('TOPTAN_IBAN');
  expect(() => readSettings({ TOPTAN_COMMISSION_PERCENT: '110' })).toThrow('TOPTAN_COMMISSION_PERCENT');
});
