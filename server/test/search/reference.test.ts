import { searchPage } from '@toptan/contract/search';
import { nameKey } from '@toptan/contract/text';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addProduct, addStore } from '../support/seed';
import { openShop } from './shop';

const word = fc.constantFrom('Tava', 'Tencere', 'Çelik', 'Granit', 'Döküm');
const brand = fc.constantFrom('', 'Bosch', 'BOSCH', 'bosch ', 'Işık', 'ISIK', 'Makita');
const categoryId = fc.constantFrom('hardware', 'food', 'cosmetics');
const lira = fc.constantFrom(10, 49.9, 50, 100, 150, 300);
const flag = fc.constantFrom(0, 0, 0, 1);
const details = {
  title: fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' ')),
  brand,
  categoryId,
  createdAt: fc.nat(3),
  hidden: flag,
  active: flag.map((off) => 1 - off),
};
const variant = { price: lira, stock: fc.nat(2), archived: flag };
const product = fc.record({ ...details, variants: fc.array(fc.record(variant), { minLength: 1, maxLength: 3 }) });
const status = fc.constantFrom('active', 'active', 'suspended');
const someOf = (columns) => fc.record(columns, { requiredKeys: [] }).filter((set) => Object.keys(set).length > 0);
const edit = fc.oneof(
  fc.record({ table: fc.constant('products'), row: fc.nat(), set: someOf(details) }),
  fc.record({
    table: fc.constant('variants'),
    row: fc.nat(),
    set: someOf({ ...variant, price: lira.map((l) => l * 100) }),
  }),
  fc.record({ table: fc.constant('stores'), row: fc.nat(), set: fc.record({ status }) }),
  fc.record({ table: fc.constant('variants'), row: fc.nat() }),
  fc.record({ added: product, row: fc.nat() }),
);
const rarely = (value) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, { arbitrary: value, weight: 1 });
const request = fc
  .record({
    q: fc.array(word, { maxLength: 2 }).map((words) => words.map((text) => `${text} `).join('')),
    minPrice: rarely(lira),
    maxPrice: rarely(lira),
    brand: rarely(fc.array(brand.filter(Boolean), { minLength: 1, maxLength: 2 })),
    categoryId: rarely(categoryId),
    storeId: rarely(fc.constantFrom(1, 2)),
    inStock: rarely(fc.boolean()),
    sort: fc.constantFrom('relevance', 'price_asc', 'price_desc', 'newest'),
  })
  .filter(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice);

async function readVisible(db) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const [stores, products, variants] = [await all('stores'), await all('products'), await all('variants')];
  return products
    .filter((p) => p.active && !p.hidden && stores.find((store) => store.id === p.storeId).status === 'active')
    .map((p) => ({ ...p, variants: variants.filter((v) => v.productId === p.id && !v.archived) }));
}

/** The rules, followed the slow and obvious way. */
function naiveHits(products, { q, minPrice = 0, maxPrice = Infinity, brand, categoryId, storeId, inStock }) {
  const offered = (v) => v.price / 100 >= minPrice && v.price / 100 <= maxPrice && (!inStock || v.stock > 0);
  const preferred = (a, b) => (b.stock > 0) - (a.stock > 0) || a.price - b.price || a.id - b.id;
  return products
    .filter((p) => q.split(' ').every((text) => p.title.includes(text)))
    .filter((p) => !brand || brand.map(nameKey).includes(nameKey(p.brand)))
    .filter((p) => (!categoryId || p.categoryId === categoryId) && (!storeId || p.storeId === storeId))
    .map((p) => ({ ...p, offers: p.variants.filter(offered).sort(preferred) }))
    .filter((p) => p.offers.length > 0);
}

const SORT_KEYS = {
  relevance: () => 0,
  price_asc: (p) => p.offers[0].price,
  price_desc: (p) => -p.offers[0].price,
  newest: (p) => -p.createdAt,
};

const countsOf = (keys, listed = []) =>
  Object.fromEntries([...keys, ...listed].filter(Boolean).map((key) => [key, keys.filter((k) => k === key).length]));

async function expectNaiveAnswer(search, products, asked) {
  const key = SORT_KEYS[asked.sort];
  const hits = naiveHits(products, asked).sort((a, b) => key(a) - key(b) || b.id - a.id);
  const pages = [];
  for (let page = 1; page <= Math.floor(hits.length / 20) + 1; page++) pages.push(await search({ ...asked, page }));
  expect(searchPage.encode(searchPage.parse(pages[0]))).toEqual(pages[0]);
  const items = pages.flatMap((page) => page.items);
  if (asked.sort === 'relevance') {
    expect(items.map((item) => item.inStock)).toEqual(items.map((item) => item.inStock).sort((a, b) => b - a));
    items.sort((a, b) => b.id - a.id);
  }
  expect(items.map((item) => [+item.id, item.title, +item.variantId, item.price, item.inStock])).toEqual(
    hits.map(({ id, title, offers: [shown] }) => [id, title, shown.id, shown.price / 100, shown.stock > 0]),
  );

  const without = (filters) => naiveHits(products, { ...asked, ...filters });
  const prices = without({ minPrice: 0, maxPrice: Infinity }).flatMap((p) => p.offers.map((v) => v.price / 100));
  const { total, facets } = pages.at(-1);
  expect(total).toBe(hits.length);
  expect(facets.price).toEqual(prices.length > 0 ? { min: Math.min(...prices), max: Math.max(...prices) } : null);
  expect(Object.fromEntries(facets.brands.map(({ name, count }) => [nameKey(name), count]))).toEqual(
    countsOf(
      without({ brand: undefined }).map((p) => nameKey(p.brand)),
      asked.brand?.map(nameKey),
    ),
  );
  expect(Object.fromEntries(facets.categories.map(({ id, count }) => [id, count]))).toEqual(
    countsOf(without({ categoryId: undefined }).map((p) => p.categoryId)),
  );
}

it('filters, sorts, pages and counts like a naive reference, before and after random edits', async () => {
  const { server, search, store } = await openShop();
  const { db } = server;
  const stores = [store, await addStore(server)];
  for (const [n, columns] of fc.sample(product, 300).entries()) await addProduct(server, stores[n % 2], columns);

  async function apply({ table, row, set, added }) {
    if (added) return addProduct(server, stores[row % 2], added);
    const rows = await db.selectFrom(table).select('id').orderBy('id').execute();
    const change = set ? db.updateTable(table).set(set) : db.deleteFrom(table);
    return change.where('id', '=', rows[row % rows.length].id).execute();
  }

  const staysRight = async (asked, edits) => {
    await expectNaiveAnswer(search, await readVisible(db), asked);
    for (const change of edits) await apply(change);
    await expectNaiveAnswer(search, await readVisible(db), asked);
  };
  // The edits pile up from run to run, so a failure can't be shrunk.
  await fc.assert(fc.asyncProperty(request, fc.array(edit), staysRight), { numRuns: 150, endOnFailure: true });
});
