import { expect, it } from 'vitest';
import { placeOrder, tokenHeader } from '../support/orders';
import { addMember, addProduct } from '../support/seed';
import { startStore } from '../support/store';

const REQUEST = { subject: 'Eksik ürün', message: 'Koliden iki bardak eksik çıktı.' };

async function withBuyers() {
  const { server, store } = await startStore();
  const lines = [[(await addProduct(server, store)).variants[0], 1]];
  return { server, member: await addMember(server), order: (by = server) => placeOrder(by, lines) };
}

it('goes back and forth between a member and the operator', async () => {
  const { server, member, order } = await withBuyers();
  const { id: orderId, number } = await order(member);
  const { body: opened } = await member.post('/support', { ...REQUEST, orderId });
  const { id } = opened;
  const status = async () => (await member.get('/support')).body.items[0].status;
  expect(opened).toMatchObject({
    status: 'open',
    orderNumber: number,
    messages: [{ from: 'user', text: REQUEST.message }],
  });
  expect((await server.cli('support', 'list')).out).toContain(REQUEST.subject);

  await server.cli('support', 'reply', id, 'Yenilerini gönderiyoruz.');
  expect([await status(), (await server.cli('support', 'list')).out]).toEqual(['answered', 'None.']);
  await server.cli('support', 'close', id);
  expect(await status()).toBe('closed');
  await member.post(`/support/${id}/messages`, { text: 'Gelmedi.' });

  expect((await member.get(`/support/${id}`)).body).toMatchObject({
    status: 'open',
    messages: [{ from: 'user' }, { from: 'staff' }, { from: 'user' }],
  });
  expect((await server.cli('support', 'show', id)).out).toContain(
    `From Ayşe Kaya <${member.email}>, about order ${number}`,
  );
});

it('keeps a resent request or message as one', async () => {
  const { member } = await withBuyers();
  const { body } = await member.post('/support', REQUEST);
  expect((await member.post('/support', REQUEST)).body).toEqual(body);
  const replies = await Promise.all(
    [1, 2].map(() => member.post(`/support/${body.id}/messages`, { text: 'Bekliyorum.' })),
  );
  expect(replies.map((reply) => reply.body.messages.length)).toEqual([2, 2]);
});

it('serves a guest about the order of their token, and about no other', async () => {
  const { server, order } = await withBuyers();
  const [own, other] = [await order(), await order()];

  const { body } = await server.post('/support', REQUEST, tokenHeader(own));

  expect(body.orderNumber).toBe(own.number);
  expect((await server.get('/support', tokenHeader(own))).body.items).toMatchObject([{ id: body.id }]);
  expect((await server.get('/support', tokenHeader(other))).body.items).toEqual([]);
  expect((await server.get(`/support/${body.id}`, tokenHeader(other))).status).toBe(404);
  expect((await server.post('/support', { ...REQUEST, orderId: other.id }, tokenHeader(own))).status).toBe(404);
  expect((await server.post('/support', REQUEST, { 'x-order-token': 'wrong' })).status).toBe(404);
  expect((await server.post('/support', REQUEST)).status).toBe(401);
});

it("does not open a member's request to the token of its order", async () => {
  const { server, member, order } = await withBuyers();
  const placed = await order(member);
  const { body } = await member.post('/support', { ...REQUEST, orderId: placed.id });
  expect((await server.get(`/support/${body.id}`, tokenHeader(placed))).status).toBe(404);
});

it("shows a guest's request to the member they become, once the order is unlocked", async () => {
  const { server, order } = await withBuyers();
  const placed = await order();
  await server.post('/support', REQUEST, tokenHeader(placed));
  const member = server.as(
    (await server.post('/auth/signup', { ...placed.contact, password: 'çok gizli şifre' })).body.token,
  );

  expect((await member.get('/support')).body.total).toBe(0);
  expect((await member.post('/support', { ...REQUEST, orderId: placed.id })).status).toBe(404);
  await member.post(`/orders/${placed.id}/unlock`, { number: placed.number });
  expect((await member.get('/support')).body.total).toBe(1);
});

it('refuses a message past the length of a thread', async () => {
  const { server, member } = await withBuyers();
  const { id } = (await member.post('/support', REQUEST)).body;
  const filler = { requestId: Number(id), author: 'user', text: '?', at: server.clock.time };
  await server.db.insertInto('supportMessages').values(Array(199).fill(filler)).execute();
  expect((await member.post(`/support/${id}/messages`, { text: 'Bir daha' })).body.code).toBe('THREAD_FULL');
});

it("keeps a buyer's text from steering the operator's terminal", async () => {
  const { server, member } = await withBuyers();
  const { id } = (
    await member.post('/support', { subject: '\u001b[2JAcil', message: 'Merhaba\n2027-01-08 10:00 staff' })
  ).body;
  const { out } = await server.cli('support', 'show', id);
  expect(out).not.toContain('\u001b');
  expect(out).toContain('\n  Merhaba\n  2027-01-08 10:00 staff');
});
