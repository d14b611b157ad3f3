import { DAY } from '@toptan/contract/calendar';
import { expect, it } from 'vitest';
import { deliveredOrder, paidOrder, placeOrder } from '../support/orders';
import { addMember, addProduct } from '../support/seed';
import { startServer } from '../support/server';
import { startStore } from '../support/store';

const jsonOf = async (server, ...args) => JSON.parse((await server.cli(...args, '--json')).out);

it('sells nothing from a store until it is approved, or while it is suspended', async () => {
  const server = await startServer();
  const store = await jsonOf(server, 'store', 'create', 'Işık Hırdavat', '--shipping-fee', '39,90');
  expect(store).toMatchObject({ status: 'pending', shippingFee: 39.9, freeShippingThreshold: 500, payoutIban: null });
  const { id } = await addProduct(server, { id: Number(store.id) });
  const statusAfter = async (verb) => {
    await server.cli('store', verb, 'ISIK HIRDAVAT');
    return (await server.get(`/products/${id}`)).status;
  };

  expect((await server.get(`/products/${id}`)).status).toBe(404);
  expect([await statusAfter('approve'), await statusAfter('suspend'), await statusAfter('approve')]).toEqual([
    200, 404, 200,
  ]);
});

it('changes only the terms that are given', async () => {
  const { server, store } = await startStore();
  await server.cli('store', 'set', store.name, '--iban', 'tr33 0006 1005 1978 6457 8413 26', '--shipping-fee', '0');
  await server.cli('store', 'set', store.name, '--free-shipping-from', '1.250,00', '--name', 'Ege Ev');

  expect(await jsonOf(server, 'store', 'list')).toEqual([
    {
      id: String(store.id),
      name: 'Ege Ev',
      status: 'active',
      shippingFee: 0,
      freeShippingThreshold: 1250,
      payoutIban: 'TR330006100519786457841326',
    },
  ]);
  expect((await server.cli('store', 'approve', 'ege ev')).out).toContain('₺1,250');
});

it.each([
  [['create', 'EGE ZUCCACIYE'], 'already a store named Ege Züccaciye'],
  [['set', 'Başka', '--name', 'ege züccaciye'], 'already a store named Ege Züccaciye'],
  [['set', 'Başka', '--iban', 'TR330006100519786457841327'], 'check digits'],
  [['set', 'Başka', '--free-shipping-from', '1.250'], 'two ways'],
  [['set', 'Başka'], 'Say what to change'],
  [['approve', 'Yok'], 'No such store: Yok'],
])('refuses store %j', async (args, message) => {
  const { server } = await startStore();
  await server.cli('store', 'create', 'Başka');
  const before = await jsonOf(server, 'store', 'list');
  expect(await server.cli('store', ...args)).toMatchObject({ code: 1, err: expect.stringContaining(message) });
  expect(await jsonOf(server, 'store', 'list')).toEqual(before);
});

it('shows the operator everything that waits today', async () => {
  const { server, store, seller } = await startStore();
  expect((await server.cli('today')).out).toBe('Nothing is waiting.');
  const lines = [[(await addProduct(server, store)).variants[0], 1]];
  const late = await paidOrder(server, lines);
  await deliveredOrder(server, lines);
  await server.cli('payout', 'generate');
  await deliveredOrder(server, lines);
  await seller.post(`/seller/shipments/${(await paidOrder(server, lines)).shipments[0].id}/cancel`);
  await server.cli('store', 'create', 'Yeni');
  await (await addMember(server)).post('/support', { subject: 'Fatura', message: 'Faturam gelmedi.' });

  server.clock.time += 4 * DAY;
  expect((await jsonOf(server, 'today')).lateShipments).toBe(0);
  server.clock.time += DAY;
  await placeOrder(server, lines);

  expect(await jsonOf(server, 'today')).toEqual({
    transfers: 1,
    refunds: 1,
    heldShipments: 0,
    pendingStores: 1,
    supportRequests: 1,
    storesToPay: 1,
    scheduledPayouts: 1,
    lateShipments: 1,
    longestOverdue: [
      { id: late.shipments[0].id, store: store.name, orderNumber: late.number, estShipDate: '2027-01-12' },
    ],
  });
  expect((await server.cli('today')).out).toContain(late.number);
});
