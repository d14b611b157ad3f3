import { expect, test } from 'vitest';
import { CatalogueImport } from '../../src/importing/catalogue-import';
import { tryOrder } from '../support/orders';
import { startServer } from '../support/server';
import { startImporting } from './lists';

const order = (server, lines) =>
  tryOrder(
    server,
    lines.map(([id, qty]) => [{ id }, qty]),
  );

const longList = (row) => [
  'store,sku,title,category,price,stock',
  ...Array.from({ length: 1000 }, (_, place) => row(place)),
];

test.each([
  { figure: 10, left: 7 },
  { figure: 50, left: 47 },
  { figure: 2, left: 0 },
  { figure: undefined, left: 7 },
])('an order for 3 of 10 placed during an import of $figure leaves $left', async ({ figure, left }) => {
  const shop = await startImporting();
  await shop.load(['title,category,price,stock', 'Un,food,5,10']);
  const listed = { line: 2, store: 'Örs', title: 'Un', variants: [{ line: 2, price: 600, stock: figure }] };
  const run = new CatalogueImport(shop.market, [listed], {});
  await run.identify();
  await run.check();
  expect((await order(shop, [[(await shop.catalogue())[0].variantId, 3]])).status).toBeLessThan(300);
  await run.write();
  expect(await shop.catalogue()).toMatchObject([{ price: 600, stock: left }]);
});

test('two imports at once add each store and product once', async () => {
  const shop = await startImporting({ onDisk: true });
  const other = await startServer({ onDisk: true, settings: shop.environment });
  const file = shop.write(longList((place) => `Dükkan ${place % 3},${place % 2 ? place : ''},Ürün ${place},food,5,10`));
  const runs = await Promise.all([shop, other].map(({ cli }) => cli('import', file, '--create-stores', '--json')));
  const [first, second] = runs.map(({ out }) => JSON.parse(out));
  expect(first.productsAdded + second.productsAdded).toBe(1000);
  expect([...first.storesCreated, ...second.storesCreated]).toHaveLength(3);
  expect(await shop.catalogue()).toHaveLength(1000);
});

test('checkouts go through while every price changes, and keep what they took', async () => {
  const shop = await startImporting({ onDisk: true });
  const buyers = await startServer({ onDisk: true, settings: shop.environment });
  await shop.load(longList((place) => `Örs,${place},Ürün ${place},food,5,10`));
  const ids = (await shop.catalogue()).map((row) => row.variantId);

  const importing = shop.load(longList((place) => `Örs,${999 - place},Yeni ${999 - place},food,6,10`));
  for (let turn = 0; turn < 30; turn++) {
    const lines = [ids[999 - turn * 30], ids[990 - turn * 30]].map((id) => [id, 1]);
    expect((await order(buyers, lines)).status).toBeLessThan(300);
    await new Promise((resume) => setImmediate(resume));
  }
  expect(await importing).toMatchObject({ code: 0, variantsUpdated: 1000 });
  expect((await shop.catalogue()).reduce((sum, row) => sum + row.stock, 0)).toBe(10_000 - 60);
});
