import { expect, it } from 'vitest';
import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

it('lists the ten categories', async () => {
  const { body } = await (await startServer()).get('/categories');
  expect(body).toHaveLength(10);
  expect(body[0]).toEqual({ id: 'hardware', name: 'Hırdavat', nameEn: 'Hardware' });
});

it('shows a product with its live variants, store and ship date', async () => {
  const server = await startServer();
  const store = await addStore(server, { name: 'Ege Züccaciye', starSum: 16, ratingCount: 4, payoutIban: 'TR00' });
  const variants = [
    { price: 149.9, stock: 5 },
    { optionLabel: 'Koli', price: 1500, stock: 0 },
    { price: 1, archived: 1 },
  ];
  const product = await addProduct(server, store, { variants, sku: 'private' });

  const { body } = await server.get(`/products/${product.id}`);

  expect(body).toMatchObject({ id: String(product.id), estShipDate: '2027-01-12', rating: null, photos: [] });
  expect(body.variants).toEqual([
    { id: String(product.variants[0].id), optionLabel: 'Adet', price: 149.9, stock: 5 },
    { id: String(product.variants[1].id), optionLabel: 'Koli', price: 1500, stock: 0 },
  ]);
  expect(body.store).toEqual({
    id: String(store.id),
    name: 'Ege Züccaciye',
    rating: 4,
    ratingCount: 4,
    freeShippingThreshold: 500,
    shippingFee: 49.9,
  });
  expect(body).not.toHaveProperty('sku');
});

it('does not find what buyers may not see', async () => {
  const server = await startServer();
  const open = await addStore(server);
  const unseen = [
    await addProduct(server, open, { active: 0 }),
    await addProduct(server, open, { hidden: 1 }),
    await addProduct(server, await addStore(server, { status: 'suspended' })),
    { id: 'no-such-thing' },
    { id: '99999999999999' },
  ];
  for (const { id } of unseen) {
    expect(await server.get(`/products/${id}`)).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  }
});
