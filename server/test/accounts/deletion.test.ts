import { expect, it } from 'vitest';
import { deliveredOrder } from '../support/orders';
import { addProduct } from '../support/seed';
import { startStore } from '../support/store';

const ACCOUNT = { name: 'Nermin Uzunoğlu', email: 'nermin@example.com', password: 'çok gizli şifre' };
const ADDRESS = {
  recipient: ACCOUNT.name,
  phone: '+905559876543',
  province: 'Bursa',
  district: 'İnegöl',
  street: 'Lale Sk. 9',
};

async function withHistory() {
  const { server, store, seller } = await startStore();
  const product = await addProduct(server, store);
  const member = server.as((await server.post('/auth/signup', ACCOUNT)).body.token);
  const order = await deliveredOrder(server, [[product.variants[0], 1]], {
    by: member,
    contact: ACCOUNT,
    address: ADDRESS,
  });
  const replies = [
    await member.post('/addresses', ADDRESS),
    await member.put(`/favourites/${product.id}`),
    await member.post('/reviews', { orderLineId: order.shipments[0].lines[0].id, stars: 4 }),
    await member.post(`/products/${product.id}/questions`, { text: 'Kolide kaç adet var?' }),
    await member.post('/support', { subject: 'Fatura', message: `${ACCOUNT.name} adına kesilsin.` }),
  ];
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
  return { server, seller, product, member, order };
}

it('needs the password, and a wrong one signs no one out', async () => {
  const { member } = await withHistory();
  expect(await member.post('/me/delete', { password: 'yanlış' })).toMatchObject({
    status: 403,
    body: { code: 'WRONG_PASSWORD' },
  });
  expect((await member.get('/me')).status).toBe(200);
});

it('leaves nothing in the database that names the member', async () => {
  const { server, member } = await withHistory();

  await member.post('/me/delete', ACCOUNT);

  expect((await member.get('/me')).status).toBe(401);
  const names = [
    'users',
    'addresses',
    'favourites',
    'orders',
    'stockHolds',
    'reviews',
    'questions',
    'supportRequests',
    'supportMessages',
  ];
  const everything = JSON.stringify(
    await Promise.all(names.map((name) => server.db.selectFrom(name).selectAll().execute())),
  );
  for (const detail of ['Nermin', ACCOUNT.email, ADDRESS.phone, ADDRESS.street])
    expect(everything).not.toContain(detail);
});

it("keeps the review without its author and the store's sale, and frees the e-mail address", async () => {
  const { server, seller, product, member, order } = await withHistory();

  await member.post('/me/delete', ACCOUNT);

  expect((await server.get(`/products/${product.id}/reviews`)).body.items).toMatchObject([{ author: null, stars: 4 }]);
  expect((await seller.get(`/seller/shipments/${order.shipments[0].id}`)).body).toMatchObject({
    address: null,
    subtotal: 100,
  });
  const newcomer = server.as((await server.post('/auth/signup', ACCOUNT)).body.token);
  expect((await newcomer.get('/orders')).body.total).toBe(0);
});
