import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { POSTGRES_URL } from '../support/database';
import { addProduct } from '../support/seed';
import { startServer } from '../support/server';
import { copies, openShop, searcher } from './shop';

async function twoServers(products) {
  const shop = await openShop(products, { onDisk: true });
  const second = await startServer({ onDisk: true, settings: shop.server.environment });
  return { ...shop, second, searches: [shop.search, searcher(second).search] };
}

const setPrice = (db, product, price) =>
  db.updateTable('variants').set({ price }).where('productId', '=', product.id).execute();

it("shows another process's raw SQL in the very next search", async () => {
  const { second, search } = await twoServers(['Tava']);
  const steps = [
    ['update variants set price = 1250', [{ price: 12.5 }]],
    ['update variants set stock = 0', [{ inStock: false }]],
    [`update products set title = 'Granit Tava', brand = 'Ege'`, [{ title: 'Granit Tava', brand: 'Ege' }]],
    ['update products set "starSum" = 9, "ratingCount" = 2', [{ rating: 4.5 }]],
    [`update products set photos = '["a"]'`, [{ photo: '/photos/a.thumb.webp' }]],
    [`update stores set name = 'Yeni Ad'`, [{ storeName: 'Yeni Ad' }]],
    [`update stores set status = 'suspended'`, []],
    [`update stores set status = 'active'`, [{ price: 12.5 }]],
    ['update products set active = 0', []],
    ['update products set active = 1', [{ price: 12.5 }]],
    ['delete from variants', []],
  ];
  for (const [statement, items] of steps) {
    await sql.raw(statement).execute(second.db);
    expect((await search({ q: 'tava' })).items, statement).toMatchObject(items);
  }
});

it('finds a new product by the prefixes and endings that were searched before it came', async () => {
  const titles = 'Kase Kaşık Kapak Kavanoz Kanca Kablo Kalem Kazak Kağıt Kayış Bardak'.split(' ');
  const { server, store, search, rows } = await openShop(titles);
  const totals = async () => [(await search({ q: 'ka' })).total, (await search({ q: 'bardak ' })).total];
  expect(await totals()).toEqual([10, 1]);
  await addProduct(server, store, { title: 'Kahve Bardağı' });
  expect(await totals()).toEqual([11, 2]);
  await server.db.updateTable('products').set({ title: 'Tabak' }).where('id', '=', rows[0].id).execute();
  expect(await totals()).toEqual([10, 2]);
});

it('shows each of many concurrent writers their edit on both servers', async () => {
  const { server, second, searches, rows } = await twoServers(copies(8, 'Tava'));
  await Promise.all(
    rows.map(async (product, writer) => {
      const { db } = writer % 2 === 0 ? server : second;
      for (let lira = 1; lira <= 20; lira++) {
        await db.transaction().execute((trx) => setPrice(trx, product, lira * 100));
        for (const { items } of await Promise.all(searches.map((search) => search()))) {
          expect(items.find((item) => item.id === String(product.id)).price).toBe(lira);
        }
      }
    }),
  );
});

it.runIf(POSTGRES_URL)('neither skips nor waits for a transaction that began first and commits last', async () => {
  const variants = [{ price: 100 }, { price: 200 }];
  const { server, second, search, rows } = await twoServers([{ variants }, 'Tava']);
  const prices = async () => (await search({ sort: 'price_asc' })).items.map((item) => item.price);
  const reprice = (db, { id }, price) => db.updateTable('variants').set({ price }).where('id', '=', id).execute();
  const slow = await second.db.startTransaction().execute();
  await reprice(slow, rows[0].variants[0], 100);
  await reprice(server.db, rows[0].variants[1], 500);
  await setPrice(server.db, rows[1], 700);
  expect(await prices()).toEqual([5, 7]);
  await slow.commit().execute();
  expect(await prices()).toEqual([1, 7]);
});

it('keeps one log entry for a product, and none for stock that stays above zero', async () => {
  const { server, rows } = await openShop(['Tava']);
  const log = () => server.db.selectFrom('searchChanges').selectAll().where('kind', '=', 'product').execute();
  const before = await log();
  await server.db.updateTable('variants').set({ stock: 3 }).execute();
  expect(await log()).toEqual(before);
  for (let price = 1; price <= 10; price++) await setPrice(server.db, rows[0], price);
  expect(await log()).toHaveLength(1);
});
