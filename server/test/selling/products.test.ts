import { describe, expect, it } from 'vitest';
import { placeOrder } from '../support/orders';
import { addProduct, addStore } from '../support/seed';
import { startStore } from '../support/store';

const TOWEL = {
  title: 'Pamuklu Havlu',
  categoryId: 'home-textiles',
  brand: 'Özdilek',
  description: '50x90 cm',
  barcode: '8690000000017',
  dispatchDays: 1,
  variants: [
    { optionLabel: 'Beyaz', price: 149.9, stock: 10 },
    { optionLabel: 'Gri', price: 159.9, stock: 0 },
  ],
};
const KEY = { 'idempotency-key': 'form-1' };

/** The form as the app sends it back: each stock figure with the one that was seen. */
const formOf = (product) => ({
  ...product,
  variants: product.variants.map((row) => ({ ...row, seenStock: row.stock })),
});

async function withTowel() {
  const started = await startStore();
  const { body: towel } = await started.seller.post('/products', TOWEL, KEY);
  const stocks = async () => (await started.server.get(`/products/${towel.id}`)).body.variants.map((row) => row.stock);
  const buy = (qty) => placeOrder(started.server, [[towel.variants[0], qty]]);
  return { ...started, towel, stocks, buy };
}

describe('adding a product', () => {
  it('shows it to buyers at once', async () => {
    const { server, towel } = await withTowel();
    expect(towel).toMatchObject({ ...TOWEL, active: true, hidden: false, photos: [] });
    expect((await server.get(`/products/${towel.id}`)).body).toMatchObject(TOWEL);
  });

  it('makes one product of requests repeated at once', async () => {
    const { seller } = await startStore();
    const replies = await Promise.all([1, 2, 3].map(() => seller.post('/products', TOWEL, KEY)));
    expect(replies.map(({ body }) => body)).toEqual(Array(3).fill(replies[0].body));
    expect((await seller.get('/seller/products')).body.total).toBe(1);
  });

  it('keeps what was changed before a retry, and does not restore what was sold meanwhile', async () => {
    const { seller, towel, stocks, buy } = await withTowel();
    await buy(3);
    const variants = [TOWEL.variants[0], { ...TOWEL.variants[1], stock: 4 }];

    const { body } = await seller.post('/products', { ...TOWEL, title: 'Yüz Havlusu', variants }, KEY);

    expect(body).toMatchObject({ id: towel.id, title: 'Yüz Havlusu' });
    expect(await stocks()).toEqual([7, 4]);
  });

  it.each([
    [{ variants: [{ optionLabel: '', price: 0, stock: 1 }] }, 'variants.0.price'],
    [{ variants: [{ optionLabel: '', price: 1.005, stock: 1 }] }, 'variants.0.price'],
    [{ variants: [{ optionLabel: '', price: 1, stock: -1 }] }, 'variants.0.stock'],
    [{ variants: [{ optionLabel: '', price: 1 }] }, 'variants.0.stock'],
    [{ variants: [TOWEL.variants[1], { optionLabel: 'GRİ ', price: 1, stock: 1 }] }, 'variants.1.optionLabel'],
    [{ variants: [TOWEL.variants[1], { optionLabel: '', price: 1, stock: 1 }] }, 'variants.1.optionLabel'],
    [{ variants: [] }, 'variants'],
    [{ dispatchDays: 11 }, 'dispatchDays'],
    [{ title: ' ' }, 'title'],
  ])('refuses %j at %s', async (change, path) => {
    const { seller } = await startStore();
    const { body } = await seller.post('/products', { ...TOWEL, ...change });
    expect(body.fields.map((field) => field.path)).toEqual([path]);
  });
});

describe('editing a product', () => {
  it('refuses a form that would restore sold stock, and saves none of it', async () => {
    const { seller, towel, stocks, buy } = await withTowel();
    await buy(3);

    const reply = await seller.put(`/products/${towel.id}`, { ...formOf(towel), title: 'Yüz Havlusu' });

    expect(reply).toMatchObject({
      status: 409,
      body: { code: 'STOCK_CHANGED', variants: [{ id: towel.variants[0].id, stock: 7 }] },
    });
    expect(await stocks()).toEqual([7, 0]);
    expect((await seller.get(`/seller/products/${towel.id}`)).body.title).toBe(TOWEL.title);
  });

  it('refuses such a form without ids too', async () => {
    const { seller, towel, buy } = await withTowel();
    await buy(3);
    expect((await seller.put(`/products/${towel.id}`, TOWEL)).body.code).toBe('STOCK_CHANGED');
  });

  it('leaves alone the stock and the fields that a form does not carry', async () => {
    const { seller, towel, stocks, buy } = await withTowel();
    await buy(3);
    const variants = towel.variants.map(({ id, optionLabel }) => ({ id, optionLabel, price: 99 }));

    const { body } = await seller.put(`/products/${towel.id}`, {
      title: 'Havlu',
      categoryId: 'food',
      barcode: '',
      variants,
    });

    expect(body).toMatchObject({ title: 'Havlu', brand: 'Özdilek', dispatchDays: 1, barcode: null, variants });
    expect(await stocks()).toEqual([7, 0]);
  });

  it('archives a dropped variant, adds a new one once, and brings the old one back by its name', async () => {
    const { server, seller, towel } = await withTowel();
    const [white, grey] = formOf(towel).variants;
    const save = async (variants) => (await seller.put(`/products/${towel.id}`, { ...TOWEL, variants })).body.variants;
    const edited = [
      { ...grey, stock: 6 },
      { optionLabel: 'Mavi', price: 10, stock: 2 },
    ];

    const saved = await save(edited);
    expect(saved).toMatchObject([{ id: grey.id, stock: 6 }, { optionLabel: 'Mavi' }]);
    expect(await save(edited)).toEqual(saved);

    expect(await save([{ optionLabel: 'BEYAZ', price: 5, stock: 1 }])).toEqual([
      { id: white.id, optionLabel: 'BEYAZ', price: 5, stock: 1 },
    ]);
    expect(await server.db.selectFrom('variants').select('id').execute()).toHaveLength(3);
  });

  it("does not take in another product's variant", async () => {
    const { server, seller, towel } = await withTowel();
    const [foreign] = (await addProduct(server, await addStore(server))).variants;
    const variants = [{ id: String(foreign.id), optionLabel: 'Benim', price: 1 }];
    expect((await seller.put(`/products/${towel.id}`, { ...TOWEL, variants })).status).toBe(404);
    expect((await seller.post('/products', { ...TOWEL, variants })).status).toBe(404);
  });

  it('takes a product off sale and back, but not past the operator', async () => {
    const { server, seller, towel } = await withTowel();
    const statusAfter = async (active) => {
      await seller.patch(`/products/${towel.id}`, { active });
      return (await server.get(`/products/${towel.id}`)).status;
    };
    expect([await statusAfter(false), await statusAfter(true)]).toEqual([404, 200]);

    await server.cli('product', 'hide', towel.id);
    await seller.put(`/products/${towel.id}`, { ...formOf(towel), hidden: false });
    expect(await statusAfter(true)).toBe(404);
    await server.cli('product', 'unhide', towel.id);
    expect(await statusAfter(true)).toBe(200);
  });
});

describe('a quick edit', () => {
  it('changes the price whatever was sold, and the stock only from the figure seen', async () => {
    const { seller, towel, buy } = await withTowel();
    const edit = async (form) => (await seller.patch(`/variants/${towel.variants[0].id}`, form)).body;
    await buy(3);

    expect((await edit({ price: 120 })).variants[0]).toMatchObject({ price: 120, stock: 7 });
    expect((await edit({ stock: 20 })).code).toBe('INVALID_REQUEST');
    expect(await edit({ price: 1, stock: 20, seenStock: 10 })).toMatchObject({
      code: 'STOCK_CHANGED',
      variants: [{ stock: 7 }],
    });
    for (let attempt = 0; attempt < 2; attempt++) {
      expect((await edit({ stock: 20, seenStock: 7 })).variants[0]).toMatchObject({ price: 120, stock: 20 });
    }
  });

  it('loses no sale to a race with buyers', async () => {
    const { seller, towel, stocks, buy } = await withTowel();
    const [edit] = await Promise.all([
      seller.patch(`/variants/${towel.variants[0].id}`, { stock: 50, seenStock: 10 }),
      buy(1),
      buy(2),
    ]);
    expect((await stocks())[0]).toBe(edit.status === 200 ? 47 : 7);
  });
});

describe("the store's list", () => {
  it('is paged, newest first', async () => {
    const { server, store, seller } = await startStore();
    for (let number = 1; number <= 21; number++) await addProduct(server, store, { title: `Ürün ${number}` });
    expect((await seller.get('/seller/products?page=2')).body).toMatchObject({
      total: 21,
      items: [{ title: 'Ürün 1' }],
    });
  });

  it('finds a product by the brand that it was last saved with', async () => {
    const { seller } = await startStore();
    const form = { title: 'Havlu', categoryId: 'home-textiles', variants: [{ optionLabel: '', price: 5, stock: 1 }] };
    const { id } = (await seller.post('/products', { ...form, brand: 'Taç' })).body;
    await seller.put(`/products/${id}`, { ...form, brand: 'Öz Dilek' });
    await seller.put(`/products/${id}`, form);
    const totalFor = async (q) => (await seller.get(`/seller/products?q=${q}`)).body.total;
    expect([await totalFor('tac'), await totalFor('OZ'), await totalFor('dil')]).toEqual([0, 1, 1]);
  });

  it('saves half of an emoji as a replacement mark, and a backslash as it is', async () => {
    const { seller } = await startStore();
    const variants = ['Mavi \ud83d', 'A\\ud83d 😀'].map((optionLabel) => ({ optionLabel, price: 5, stock: 1 }));
    const { body } = await seller.post('/products', { title: 'Havlu', categoryId: 'home-textiles', variants });
    expect(body.variants.map((variant) => variant.optionLabel)).toEqual(['Mavi \uFFFD', 'A\\ud83d 😀']);
  });

  it.each([
    ['ISITICI su', ['Su Isıtıcı']],
    ['arcelik isit', ['Su Isıtıcı']],
    ['ky-12', ['Su Isıtıcı']],
    ['KY-120 su', ['Su Isıtıcı']],
    ['8691', ['Su Isıtıcı']],
    ['8692', ['%100 Pamuk Bez']],
    ['%', ['%100 Pamuk Bez']],
    ['_', []],
    [' ', ['%100 Pamuk Bez', 'Su Isıtıcı']],
  ])('finds "%s", on sale or not', async (q, titles) => {
    const { server, store, seller } = await startStore();
    await addProduct(server, store, {
      title: 'Su Isıtıcı',
      brand: 'ARÇELİK',
      sku: 'KY-120',
      barcode: '8691',
      active: 0,
    });
    await addProduct(server, store, { title: '%100 Pamuk Bez', variants: [{ price: 5, barcode: '8692' }] });
    await addProduct(server, await addStore(server), { title: 'Su Isıtıcı', barcode: '8691' });
    const { body } = await seller.get(`/seller/products?${new URLSearchParams({ q })}`);
    expect(body.items.map((item) => item.title)).toEqual(titles);
  });
});
