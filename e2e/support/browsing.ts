import AxeBuilder from '@axe-core/playwright';
import { addProduct, addStore } from '../../server/test/support/seed';
import { expect } from './marketplace';

export const tiles = (page) => page.getByTestId('product-tile').filter({ visible: true });
export const tile = (page, title) => tiles(page).filter({ hasText: title });
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const searchBox = (page) => page.getByRole('searchbox');
export const isSearch = (url) => url.pathname === '/api/products';

/** The titles of the drawn tiles in reading order. The list recycles its tiles, so the page's own order says nothing. */
export const shownTitles = (page) =>
  tiles(page).evaluateAll((all) =>
    all
      .map((each) => ({ box: each.getBoundingClientRect(), title: each.lastChild.firstChild.textContent }))
      .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
      .map(({ title }) => title),
  );

export const expectTitles = (page, titles) => expect.poll(() => shownTitles(page)).toEqual(titles);
export const expectTitlesInAnyOrder = (page, titles) =>
  expect.poll(async () => (await shownTitles(page)).sort()).toEqual([...titles].sort());

export const expectTotal = (page, text) =>
  expect(page.getByRole('heading', { name: new RegExp(`^${text}$`) })).toHaveAttribute('aria-live', 'polite');

/** Scrolls the list of results down by `pixels`, and returns its offset after the next frame. */
export const scrollResults = (page, pixels = 0) =>
  tiles(page)
    .first()
    .evaluate(async (element, by) => {
      let list = element;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop += by;
      await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));
      return list.scrollTop;
    }, pixels);

export const scrollUntil = (page, target) =>
  expect(async () => {
    await scrollResults(page, 600);
    await expect(target).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [10], timeout: 60_000 });

/** Holds back the requests that `matches` picks until the returned function is called. */
export async function holdRequests(page, matches) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(matches, (route) => released.then(() => route.continue()));
  return release;
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 100)} ${nodes[0].failureSummary}`)).toEqual(
    [],
  );
}

export async function stockSmallShop(server) {
  const store = await addStore(server, { name: 'Demir Hırdavat', starSum: 9, ratingCount: 2 });
  const other = await addStore(server, { name: 'Billur Züccaciye' });
  const tool = (title, brand, price, more) =>
    addProduct(server, store, { title, brand, price, categoryId: 'hardware', ...more });
  return {
    store,
    drill: await tool('Darbeli Matkap', 'Akın', 150, {
      description: 'Beton ve ahşap için.',
      variants: [
        { optionLabel: 'Çantalı', price: 300, stock: 3 },
        { optionLabel: 'Sade', price: 150, stock: 12 },
        { optionLabel: 'Teşhir', price: 50, stock: 0 },
      ],
    }),
    cordless: await tool('Şarjlı Matkap', 'Akın', 1250.5),
    hammer: await tool('Çekiç', 'Bora, Oğlu & Co', 120),
    pliers: await tool('Pense', 'Bora, Oğlu & Co', 90, { stock: 0 }),
    glass: await addProduct(server, other, { title: 'Çay Bardağı', brand: 'Cam-İş', price: 180 }),
    towel: await addProduct(server, other, { title: '%100 Pamuk Havlu', categoryId: 'home-textiles', price: 60 }),
  };
}

/** "Vida 0001" and on, each a lira dearer than the last. */
export async function stockScrews(server, count) {
  const store = await addStore(server);
  const titles = Array.from({ length: count }, (_, at) => `Vida ${String(at + 1).padStart(4, '0')}`);
  await server.db.transaction().execute(async (db) => {
    const within = { market: { ...server.market, db } };
    for (const [at, title] of titles.entries())
      await addProduct(within, store, { title, categoryId: 'hardware', price: at + 1 });
  });
  return { store, titles };
}
