import { expect, it } from 'vitest';
import { auditRatings } from '../../src/community/audit';
import { deliveredOrder, shippedOrder } from '../support/orders';
import { addMember, addProduct } from '../support/seed';
import { startStore } from '../support/store';

async function withProduct() {
  const { server, store } = await startStore();
  const product = await addProduct(server, store, { stock: 100 });
  const member = await addMember(server);
  const receive = async (by = member, { variants } = product) =>
    (await deliveredOrder(server, [[variants[0], 1]], { by })).shipments[0].lines[0].id;
  const review = async (form, by = member, of = product) =>
    (await by.post('/reviews', { orderLineId: await receive(by, of), ...form })).body;
  const page = async () => (await server.get(`/products/${product.id}`)).body;
  const reviews = async (query = '') => (await server.get(`/products/${product.id}/reviews${query}`)).body;
  return { server, store, product, member, receive, review, page, reviews };
}

it('lists a review, updates both ratings and marks the line as reviewed', async () => {
  const { member, review, page, reviews } = await withProduct();

  const written = await review({ stars: 4, text: ' Sağlam geldi. ' });

  expect(written).toMatchObject({ author: 'Ayşe K.', stars: 4, text: 'Sağlam geldi.' });
  expect(await reviews()).toMatchObject({ items: [written], summary: { rating: 4, count: 1 } });
  expect(await page()).toMatchObject({ rating: 4, ratingCount: 1, store: { rating: 4, ratingCount: 1 } });
  const [order] = (await member.get('/orders')).body.items;
  expect((await member.get(`/orders/${order.id}`)).body.shipments[0].lines[0].reviewed).toBe(true);
});

it("rates a store by the mean of its reviews, not of its products' means", async () => {
  const { server, store, member, review, page } = await withProduct();
  for (const stars of [5, 5, 5]) await review({ stars });
  await review({ stars: 1 }, member, await addProduct(server, store));
  expect(await page()).toMatchObject({ rating: 5, store: { rating: 4, ratingCount: 4 } });
});

it.each([
  ['Ayşe Nur Kaya', 'Ayşe K.'],
  ['ali  inan', 'ali İ.'],
  ['Zeynep', 'Zeynep'],
])('signs a review by %s as %s', async (name, author) => {
  const { server, review } = await withProduct();
  expect((await review({ stars: 5 }, await addMember(server, { name }))).author).toBe(author);
});

it('takes one review of a line, also from requests that race or repeat', async () => {
  const { member, receive, page } = await withProduct();
  const orderLineId = await receive();

  const replies = await Promise.all([1, 2, 3].map(() => member.post('/reviews', { orderLineId, stars: 2 })));

  expect(replies.map(({ body }) => body)).toEqual(Array(3).fill(replies[0].body));
  expect((await member.post('/reviews', { orderLineId, stars: 5 })).body.code).toBe('ALREADY_REVIEWED');
  expect(await page()).toMatchObject({ rating: 2, ratingCount: 1 });
});

it('refuses a line that is not delivered, and stars or text out of range', async () => {
  const { server, product, member, review } = await withProduct();
  const order = await shippedOrder(server, [[product.variants[0], 1]], { by: member });
  const early = await member.post('/reviews', { orderLineId: order.shipments[0].lines[0].id, stars: 5 });
  expect(early.body.code).toBe('NOT_DELIVERED');
  for (const form of [{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { stars: 5, text: 'ş'.repeat(1001) }]) {
    expect((await review(form)).code).toBe('INVALID_REQUEST');
  }
});

it("refuses a line of an order that only the member's e-mail address attached", async () => {
  const { server, product } = await withProduct();
  const order = await deliveredOrder(server, [[product.variants[0], 1]]);
  const { body } = await server.post('/auth/signup', { ...order.contact, password: 'çok gizli şifre' });
  const reply = await server.as(body.token).post('/reviews', { orderLineId: order.shipments[0].lines[0].id, stars: 1 });
  expect(reply.status).toBe(404);
});

it('pages reviews, newest first, under a summary of them all', async () => {
  const { review, reviews } = await withProduct();
  for (let number = 1; number <= 21; number++) await review({ stars: number === 1 ? 1 : 5 });

  const { items, total, summary } = await reviews('?page=2');

  expect([items.map(({ stars }) => stars), total, summary.rating]).toEqual([[1], 21, 4.81]);
  expect(summary.byStars.map(({ count }) => count)).toEqual([20, 0, 0, 0, 1]);
});

it('leaves a hidden review out of the list and the ratings, once', async () => {
  const { server, review, page, reviews } = await withProduct();
  await review({ stars: 5 });
  const { id } = await review({ stars: 1, text: 'Reklam' });

  await Promise.all([1, 2].map(() => server.cli('review', 'hide', id)));

  expect((await reviews()).total).toBe(1);
  expect(await page()).toMatchObject({ rating: 5, store: { rating: 5 } });
  expect(JSON.parse((await server.cli('review', 'list', '--json')).out).items[0]).toMatchObject({
    id,
    text: 'Reklam',
    hidden: true,
  });
  expect(await auditRatings(server.db)).toEqual([]);
  await server.cli('review', 'unhide', id);
  expect(await page()).toMatchObject({ rating: 3, store: { rating: 3 } });
});

it('is caught by the audit when a rating drifts', async () => {
  const { server, store, product, review } = await withProduct();
  await review({ stars: 5 });
  await server.db.updateTable('reviews').set({ stars: 4 }).execute();
  expect(await auditRatings(server.db)).toEqual([
    `Product ${product.id} has a rating that is not that of its reviews`,
    `Store ${store.id} has a rating that is not that of its reviews`,
  ]);
});
