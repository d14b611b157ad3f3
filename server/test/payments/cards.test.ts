import { createHash } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@toptan/contract/calendar';
import { describe, expect, it } from 'vitest';
import { signatureOf } from '../../src/payments/bank/signature';
import { times, voucherRow } from '../orders/shop';
import { addVoucher, placeOrder, reread, stockOf, tokenHeader } from '../support/orders';
import { addMember } from '../support/seed';
import { openCardShop, postForm } from './card-shop';

const PAID = { paymentState: 'paid', status: 'new', refunds: [] };
const RELEASED = { paymentState: 'failed', status: 'cancelled', refunds: [] };
const WAITING = { paymentState: 'pending' };

it('signs the values in natural order, escaped, with the store key last', () => {
  const fields = { b10: 'ş', B2: 'x|y', a_b: 'c\\d', aZ: '', HASH: 'no', encoding: 'no', NationalIdNo: 'no' };
  expect(signatureOf(fields, 'k|')).toBe(createHash('sha512').update('|c\\\\d|x\\|y|ş|k\\|').digest('base64'));
});

it("opens the bank's page through a page of ours that may post only there", async () => {
  const { bank, checkOut } = await openCardShop({ TOPTAN_PUBLIC_URL: 'https://toptan.example/' });
  const { order, session, page, start } = await checkOut();

  expect(session.successUrl).toBe(`https://toptan.example/payment/success?order=${order.id}`);
  expect(start.fields).toMatchObject({ amount: '469.90', currency: '949', lang: 'en', storetype: '3d_pay_hosting' });
  const policy = page.headers['content-security-policy'];
  expect(policy).toContain(`form-action ${new URL(start.action).origin}`);
  expect(policy).toContain(`'nonce-${/nonce="(.+?)"/.exec(page.body)[1]}'`);
  for (const secret of [bank.environment.TOPTAN_BANK_STORE_KEY, order.number]) expect(page.body).not.toContain(secret);
  expect((await postForm(start.action, { ...start.fields, amount: '1.00' })).status).toBe(400);
});

it('pays the order when the bank approves, and only then empties the cart', async () => {
  const { server, a, checkOut } = await openCardShop();
  const by = await addMember(server);
  await by.patch('/cart', { lines: [{ variantId: String(a.id), qty: 1 }] });
  const { order, session, choose, check } = await checkOut({ by });
  expect((await by.get('/cart')).body.lines).toHaveLength(1);

  expect(await (await choose('approve'))()).toBe('/payment/success');
  expect(await check(true)).toMatchObject({ outcome: 'paid', order: PAID });
  expect((await by.get('/cart')).body.lines).toEqual([]);
  expect((await server.app.inject(session.url)).headers.location).toBe(session.successUrl);
  expect((await server.post(`/orders/${order.id}/card-session`, undefined, tokenHeader(order))).body.code).toBe(
    'WRONG_STATE',
  );
});

it('releases the stock and voucher on a decline', async () => {
  const { server, a, checkOut } = await openCardShop();
  const coupon = await addVoucher(server);
  const { order, choose, check } = await checkOut({ voucherCode: coupon.code });
  expect(await (await choose('decline'))()).toBe('/payment/failure');
  expect(await reread(server, order)).toMatchObject(RELEASED);
  expect([(await check(false)).outcome, await stockOf(server, a), (await voucherRow(server, coupon)).usesLeft]).toEqual(
    ['failed', 10, 1],
  );
});

it('cancels on a closed page, but not while it is open', async () => {
  const { check } = await (await openCardShop()).checkOut();
  expect(await check(false)).toMatchObject({ outcome: 'pending', order: WAITING });
  expect(await check(true)).toMatchObject({ outcome: 'failed', order: RELEASED });
});

it('leaves an order by transfer alone', async () => {
  const { server, a } = await openCardShop();
  const order = await placeOrder(server, [[a]]);
  for (const action of ['card-session', 'card-check']) {
    expect(
      (await server.post(`/orders/${order.id}/${action}`, { pageClosed: true }, tokenHeader(order))).body.code,
    ).toBe('WRONG_STATE');
  }
  expect((await server.get(`/card-payments/${order.transferReference}`)).status).toBe(404);
});

describe('a return that is', () => {
  it('lost is made up for by the check, or by the timer', async () => {
    const { server, checkOut, pass } = await openCardShop();
    const [checked, forgotten] = [await checkOut(), await checkOut()];
    await checked.choose('lose-return');
    await forgotten.choose('lose-return');
    expect(await checked.check(true)).toMatchObject({ outcome: 'paid', order: PAID });
    await pass(HOUR);
    expect(await reread(server, forgotten.order)).toMatchObject(PAID);
  });

  it('repeated pays once', async () => {
    const { server, checkOut, pass } = await openCardShop();
    const { order, choose, check } = await checkOut();
    const deliver = await choose('repeat-return');
    const [ends] = await Promise.all([times(8, deliver), check(true), pass(MINUTE)]);
    expect(new Set(ends)).toEqual(new Set(['/payment/success']));
    expect(await reread(server, order)).toMatchObject(PAID);
  });

  it('forged neither pays nor cancels', async () => {
    const { server, bank, checkOut, deliverReturn } = await openCardShop();
    const { order, start } = await checkOut();
    const signed = (fields) => ({ ...fields, HASH: signatureOf(fields, bank.environment.TOPTAN_BANK_STORE_KEY) });
    const { oid, okUrl } = start.fields;
    const forgeries = [
      {},
      { oid, ProcReturnCode: '00', HASH: 'guess' },
      { oid, ProcReturnCode: '05', HASH: 'guess' },
      signed({ oid, ProcReturnCode: '00' }),
      signed({ oid: 'ANOTHER', ProcReturnCode: '05' }),
    ];
    for (const fields of forgeries) expect(await deliverReturn(okUrl, fields)).toBe('/payment/failure');
    expect(await reread(server, order)).toMatchObject(WAITING);

    await deliverReturn(okUrl, signed({ oid, ProcReturnCode: '05' }));
    expect(await reread(server, order)).toMatchObject(RELEASED);
  });

  it('late is owed back, and does not revive the order', async () => {
    const { server, a, checkOut, pass } = await openCardShop();
    const { choose, check } = await checkOut();
    await pass(30 * MINUTE);
    expect(await times(3, await choose('approve'))).toEqual(Array(3).fill('/payment/failure'));
    const refunds = [{ amount: 469.9, reason: 'order_not_open' }];
    expect(await check(true)).toMatchObject({ outcome: 'refund_due', order: { ...RELEASED, refunds } });
    expect(await stockOf(server, a)).toBe(10);
  });

  it('for another amount pays nothing, and is owed back', async () => {
    const { choose, check, sale } = await (await openCardShop()).checkOut();
    await choose('approve');
    sale().amount = 100;
    const refunds = [{ amount: 1, reason: 'wrong_amount' }];
    expect(await check(false)).toMatchObject({ outcome: 'refund_due', order: { ...RELEASED, refunds } });
  });
});

describe('the timer', () => {
  it('releases a card order after 30 minutes, opened or not', async () => {
    const { server, a, checkOut, pass } = await openCardShop();
    await placeOrder(server, [[a]], { paymentMethod: 'card' });
    await checkOut();
    const undecided = await checkOut();
    await undecided.choose('pending');
    expect((await undecided.check(true)).outcome).toBe('pending');
    await pass(30 * MINUTE - 1);
    expect(await stockOf(server, a)).toBe(7);
    await pass(1);
    expect(await stockOf(server, a)).toBe(10);
    expect((await undecided.check(true)).outcome).toBe('pending');
  });

  it('finds an approval that comes after the page was closed', async () => {
    const { server, checkOut, pass } = await openCardShop();
    const { order, choose, check } = await checkOut();
    await choose('succeed-late');
    expect((await check(true)).outcome).toBe('failed');
    await pass(MINUTE);
    expect(await reread(server, order)).toMatchObject({ ...RELEASED, refunds: [{ amount: 469.9 }] });
  });

  it('asks about a released attempt for a day', async () => {
    const { line, checkOut, pass } = await openCardShop();
    await (await checkOut()).check(true);
    await pass(DAY - HOUR);
    await pass(HOUR);
    expect(line.calls).toBe(3);
    await pass(DAY);
    expect(line.calls).toBe(3);
  });
});

it.each([
  ['times out', 'silent'],
  ['drops the line', 'loses-answer'],
  ['answers with a web page', '<html><body>Bakım'],
  [
    'gives its general error',
    '<CC5Response><ProcReturnCode>99</ProcReturnCode><ErrMsg>Hata</ErrMsg><Extra/></CC5Response>',
  ],
])('keeps the order, past its deadline too, while the bank %s', async (_, fault) => {
  const { server, line, checkOut, pass } = await openCardShop();
  const { order, choose, check } = await checkOut();
  await choose('approve');
  line.fault = fault;
  server.market.settings.TOPTAN_BANK_TIMEOUT_MS = 200;
  await pass(HOUR);
  expect(await check(true)).toMatchObject({ outcome: 'pending', order: WAITING });

  line.fault = undefined;
  server.market.settings.TOPTAN_BANK_TIMEOUT_MS = 10_000;
  await pass(MINUTE);
  expect(await reread(server, order)).toMatchObject(PAID);
});
