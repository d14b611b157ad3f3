import { expect, it } from 'vitest';
import { runTimedWork } from '../../src/orders/timed-work';
import { deliveredOrder, paidOrder, placeOrder, tokenHeader } from '../support/orders';
import { addMember } from '../support/seed';
import { openShop, operate, tally, times } from './shop';

const contact = { name: 'Ayşe Kaya', email: 'ayse@example.com' };
const PASSWORD = 'uzun bir parola';

async function signUp(server) {
  const { body } = await server.post('/auth/signup', { name: 'Yabancı', email: contact.email, password: PASSWORD });
  return server.as(body.token);
}
const deleteAccount = async (member) =>
  expect((await member.post('/me/delete', { password: PASSWORD })).status).toBe(200);

it('opens an order to its member and its token only', async () => {
  const { server, a } = await openShop();
  const [owner, other] = [await addMember(server), await addMember(server)];
  const [order, another] = [await placeOrder(owner, [[a]]), await placeOrder(server, [[a]])];
  const path = `/orders/${order.id}`;

  expect([(await owner.get(path)).status, (await server.get(path, tokenHeader(order))).status]).toEqual([200, 200]);
  const forged = { 'x-order-token': another.orderToken.replace(/^\d+/, order.id) };
  for (const [caller, headers] of [[server], [other], [server, tokenHeader(another)], [server, forged]]) {
    expect((await caller.get(path, headers)).status).toBe(404);
    for (const action of ['cancel', 'card-session', 'card-check']) {
      expect((await caller.post(`${path}/${action}`, { pageClosed: true }, headers)).status).toBe(404);
    }
  }
  expect((await server.get(`/orders/${another.id}`)).status).toBe(404);
});

it("pages a member's own orders, newest first", async () => {
  const { server, a } = await openShop({ stock: 50 });
  const member = await addMember(server);
  await placeOrder(server, [[a]]);
  const numbers = [];
  for (let count = 0; count < 21; count += 1) numbers.unshift((await placeOrder(member, [[a]])).number);

  const [first, second] = [(await member.get('/orders')).body, (await member.get('/orders?page=2')).body];
  expect([...first.items, ...second.items].map((order) => order.number)).toEqual(numbers);
  expect(second).toMatchObject({ total: 21, items: [{ total: 469.9, shipments: [{ storeName: 'Mağaza A' }] }] });
});

it('looks an order up by number or tracking code, with one answer for every miss', async () => {
  const { server, a } = await openShop();
  const order = await placeOrder(server, [[a]], { contact });
  const lookUp = (number, email = contact.email) => server.post('/orders/lookup', { number, email });

  expect((await lookUp(` ${order.number.toLowerCase()} `, 'AYSE@example.com')).body).toEqual(order);
  expect((await lookUp(order.trackingCode.replace(/.{4}/g, '$&-'))).body).toEqual(order);
  for (const miss of [
    await lookUp(order.number, 'x@example.com'),
    await lookUp(order.transferReference),
    await lookUp('?'),
  ]) {
    expect([miss.status, miss.body]).toEqual([404, { code: 'NOT_FOUND', message: 'No such order' }]);
  }
});

it('limits guessing, but not honest lookups', async () => {
  const { server, a } = await openShop();
  const order = await placeOrder(server, [[a]], { contact });
  const lookUp = (number) => server.post('/orders/lookup', { number, email: contact.email });
  for (let count = 0; count < 25; count += 1) expect((await lookUp(order.number)).status).toBe(200);
  expect(tally(await times(22, () => lookUp('2345678923')))).toEqual({ NOT_FOUND: 20, TOO_MANY_REQUESTS: 2 });
});

it("shows whoever signs up with a stranger's e-mail only a date and a status", async () => {
  const { server, a } = await openShop();
  const order = await placeOrder(server, [[a]], { contact });
  const stranger = await signUp(server);
  await placeOrder(server, [[a]], { contact });

  expect((await stranger.get('/orders')).body.items).toEqual([
    { id: order.id, locked: true, createdAt: order.createdAt, status: 'awaiting_payment' },
  ]);
  expect((await stranger.get(`/orders/${order.id}`)).status).toBe(404);
  expect((await stranger.post(`/orders/${order.id}/cancel`)).status).toBe(404);
  for (const body of [{}, { number: '-' }, { number: order.transferReference }]) {
    expect((await stranger.post(`/orders/${order.id}/unlock`, body)).status).toBe(404);
  }

  await deleteAccount(stranger);
  expect((await server.get(`/orders/${order.id}`, tokenHeader(order))).body).toMatchObject({
    contact,
    address: order.address,
  });
});

it('unlocks an attached order with its token or its number', async () => {
  const { server, a } = await openShop();
  const [first, second] = [await placeOrder(server, [[a]], { contact }), await placeOrder(server, [[a]], { contact })];
  const member = await signUp(server);

  expect((await (await addMember(server)).post(`/orders/${first.id}/unlock`, { number: first.number })).status).toBe(
    404,
  );
  await member.post(`/orders/${first.id}/unlock`, {}, tokenHeader(first));
  await member.post(`/orders/${second.id}/unlock`, { number: second.number.toLowerCase() });
  expect((await member.get('/orders')).body.items.map((order) => order.number)).toEqual([second.number, first.number]);
});

it("erases a deleted member from their orders, and each address once it isn't needed", async () => {
  const { server, a } = await openShop();
  const by = await signUp(server);
  const [done, open] = [
    await deliveredOrder(server, [[a]], { by, contact }),
    await paidOrder(server, [[a]], { by, contact }),
  ];
  await placeOrder(by, [[a]], { contact });
  await deleteAccount(by);
  expect(await server.db.selectFrom('stockHolds').selectAll().execute()).toMatchObject([{ email: '', phone: '' }]);

  expect(await operate(server, 'order', 'show', done.number)).toMatchObject({
    contact: { name: '', email: '' },
    address: null,
    total: 469.9,
  });
  expect((await server.get(`/orders/${open.id}`, tokenHeader(open))).status).toBe(404);
  expect((await operate(server, 'order', 'cancel', open.number)).address).toEqual(open.address);
  await runTimedWork(server.market);
  expect((await operate(server, 'order', 'show', open.number)).address).toBeNull();
  expect((await (await signUp(server)).get('/orders')).body.items).toEqual([]);
});
