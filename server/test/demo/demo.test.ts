import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { CATEGORY_IDS } from '@toptan/contract/categories';
import { SHIPMENT_STATUSES } from '@toptan/contract/order';
import { expect, onTestFinished, test } from 'vitest';
import { startToptan } from '../../../scripts/toptan-process';
import { SIGN_INS } from '../../src/demo/people';
import { seedOnce } from '../../src/demo/seed';
import { demoEnvironment, SAMPLE_IBAN } from '../../src/demo/settings';
import { VOUCHER_CODES } from '../../src/demo/vouchers';
import { demoUrl } from '../../src/demo/welcome';
import { auditOrders } from '../../src/orders/audit';
import { auditSelling } from '../../src/selling/audit';
import { readSettings } from '../../src/settings';
import { scratchFolder } from '../support/database';
import { startServer, TRANSFER_SETTINGS } from '../support/server';

const SEEDING = { timeout: 120_000 };

test('the sample marketplace has something on every screen, and its books add up', SEEDING, async () => {
  const environment = demoEnvironment({ TOPTAN_DATA: scratchFolder() });
  await seedOnce(readSettings(environment));
  const server = await startServer({ onDisk: true, settings: { ...environment, DATABASE_URL: undefined } });
  server.clock.time = Date.now();
  const signIn = async (email) =>
    server.as((await server.post('/auth/login', { email, password: SIGN_INS.password })).body.token);

  for (const categoryId of CATEGORY_IDS) {
    expect((await server.get(`/products?categoryId=${categoryId}`)).body.total).toBeGreaterThan(20);
  }
  for (const q of ['cay bardagi', 'matkap', 'vida', 'havlu', 'zeytinyağı', 'çadır', 'defter', 'şampuan', 'deterjan']) {
    const { items } = (await server.get(`/products?q=${encodeURIComponent(q)}`)).body;
    expect(items.length, q).toBeGreaterThan(3);
    expect((await server.app.inject(items[0].photo)).statusCode).toBe(200);
    expect(
      items.some((item) => item.rating !== null),
      q,
    ).toBe(true);
  }

  const buyer = await signIn(SIGN_INS.buyer);
  const { items: orders } = (await buyer.get('/orders')).body;
  expect(new Set(orders.map((order) => order.status))).toEqual(new Set(SHIPMENT_STATUSES));
  expect((await buyer.get('/support')).body.items).toMatchObject([{ status: 'answered' }]);

  const seller = await signIn(SIGN_INS.seller);
  expect(Math.min(...Object.values((await seller.get('/seller/shipments')).body.counts))).toBeGreaterThan(0);
  expect((await seller.get('/seller/questions')).body.unanswered).toBe(3);
  const { items: payouts } = (await seller.get('/seller/payouts')).body;
  expect(payouts.map((payout) => payout.status)).toEqual(['scheduled', 'paid', 'paid']);

  expect([...(await auditOrders(server.db)), ...(await auditSelling(server.db))]).toEqual([]);
});

test('the demo takes neither the real database nor the real bank from the environment', () => {
  const real = { ...TRANSFER_SETTINGS, DATABASE_URL: 'postgres://127.0.0.1/real', TOPTAN_BANK_STORE_KEY: 'secret' };
  const settings = readSettings(
    demoEnvironment({ ...real, PORT: '4100', HOST: '0.0.0.0', TOPTAN_DATA: '/srv/toptan' }),
  );
  expect(settings).toMatchObject({
    PORT: 4100,
    HOST: '0.0.0.0',
    TOPTAN_DATA: '/srv/toptan/demo',
    TOPTAN_IBAN: SAMPLE_IBAN,
  });
  expect([settings.DATABASE_URL, settings.TOPTAN_BANK_STORE_KEY]).toEqual([undefined, undefined]);
});

test('toptan demo recovers from an interrupted seeding, and keeps what was done in it', SEEDING, async () => {
  const TOPTAN_DATA = scratchFolder();
  mkdirSync(join(TOPTAN_DATA, 'demo.draft-interrupted'));
  writeFileSync(join(TOPTAN_DATA, 'demo.draft-interrupted', 'toptan.sqlite'), 'half');
  const account = { name: 'Ayşe Kaya', email: 'ayse@example.com', password: 'uzun bir parola' };
  async function startAndPost(path) {
    const demo = await startToptan({ TOPTAN_DATA }, 'demo');
    onTestFinished(() => demo.stop());
    const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(account) };
    const { ok } = await fetch(`${demo.origin}/api${path}`, request);
    await demo.stop();
    return { ok, ...demo };
  }

  const first = await startAndPost('/auth/signup');
  for (const told of [first.origin, ...Object.values(SIGN_INS), VOUCHER_CODES.coupon])
    expect(first.output()).toContain(told);
  expect(readdirSync(TOPTAN_DATA)).toEqual(['demo']);
  expect(existsSync(join(TOPTAN_DATA, 'demo', 'toptan.sqlite'))).toBe(true);
  expect((await startAndPost('/auth/login')).ok).toBe(true);
});

test('it gives an address that a phone can reach when it listens everywhere', () => {
  const external = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  expect(demoUrl('http://127.0.0.1:3000', '0.0.0.0')).toBe(`http://${external[0]?.address ?? '127.0.0.1'}:3000`);
  expect(demoUrl('http://[::1]:3000', '::1')).toBe('http://[::1]:3000');
});
