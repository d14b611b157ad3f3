import { MAX_FAVOURITES } from '@toptan/contract/favourites';
import { expect, it } from 'vitest';
import { addMember, addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

async function withStore() {
  const server = await startServer();
  return { server, store: await addStore(server), member: await addMember(server) };
}

it('shows a favourite at its cheapest variant in stock', async () => {
  const { server, store, member } = await withStore();
  const variants = [{ price: 50, stock: 0 }, { price: 300 }, { price: 150 }, { price: 1, archived: 1 }];
  const product = await addProduct(server, store, { variants, photos: '["abc"]', starSum: 9, ratingCount: 2 });

  await member.put(`/favourites/${product.id}`);
  await member.put(`/favourites/${product.id}`);

  expect((await member.get('/favourites')).body).toMatchObject({
    total: 1,
    items: [{ price: 150, inStock: true, rating: 4.5, photo: '/photos/abc.thumb.webp', storeName: store.name }],
  });
});

it('pages favourites, last added first, and removes them', async () => {
  const { server, store, member } = await withStore();
  const ids = [];
  for (let count = 0; count < 23; count++) ids.push(String((await addProduct(server, store)).id));
  for (const id of ids.toReversed()) {
    server.clock.time += 1;
    await member.put(`/favourites/${id}`);
  }

  await member.delete(`/favourites/${ids.shift()}`);

  const pages = await Promise.all([1, 2, 3].map((page) => member.get(`/favourites?page=${page}`)));
  expect(pages.map(({ body }) => [body.items.length, body.total])).toEqual([
    [20, 22],
    [2, 22],
    [0, 22],
  ]);
  expect(pages.flatMap(({ body }) => body.items.map((item) => item.id))).toEqual(ids);
  expect((await member.get('/favourites/ids')).body).toEqual({ ids });
});

it('leaves out a favourite for as long as it is off sale', async () => {
  const { server, store, member } = await withStore();
  const product = await addProduct(server, store);
  await member.put(`/favourites/${product.id}`);

  await server.db.updateTable('products').set({ active: 0 }).execute();
  expect((await member.get('/favourites')).body).toMatchObject({ total: 0, items: [] });
  expect((await member.put(`/favourites/${product.id}`)).status).toBe(404);

  await server.db.updateTable('products').set({ active: 1 }).execute();
  expect((await member.get('/favourites')).body.total).toBe(1);
});

it('refuses a new favourite past the limit, but not one that is there already', async () => {
  const { server, store, member } = await withStore();
  const { id: extra, variants, ...columns } = await addProduct(server, store);
  const kept = await server.db
    .insertInto('products')
    .values(Array(MAX_FAVOURITES).fill(columns))
    .returning('id')
    .execute();
  const rows = kept.map(({ id }) => ({ userId: member.id, productId: id, createdAt: 0 }));
  await server.db.insertInto('favourites').values(rows).execute();

  expect((await member.put(`/favourites/${extra}`)).body.code).toBe('TOO_MANY_FAVOURITES');
  expect((await member.put(`/favourites/${kept[0].id}`)).status).toBe(200);
});
