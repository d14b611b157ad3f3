import { addProduct } from '../server/test/support/seed';
import {
  button,
  expectTotal,
  isSearch,
  scrollResults,
  scrollUntil,
  searchBox,
  shownTitles,
  stockScrews,
  tile,
  tiles,
} from './support/browsing';
import { expect, test } from './support/marketplace';

const end = (page) => page.getByText("You've seen them all");
const isPage = (number) => (url) => isSearch(url) && url.searchParams.get('page') === String(number);

test('a thousand products scroll by in order, with only a screenful drawn at a time', async ({ page, server }) => {
  test.slow();
  const { titles } = await stockScrews(server, 1000);
  await page.goto('/search?sort=price_asc');
  await expectTotal(page, '1,000 results');

  const seen = new Set();
  let mostDrawn = 0;
  await expect(async () => {
    const drawn = await shownTitles(page);
    drawn.forEach((title) => seen.add(title));
    mostDrawn = Math.max(mostDrawn, drawn.length);
    if (drawn.length > 0) await scrollResults(page, 700);
    expect(seen.has('Vida 1000')).toBe(true);
  }).toPass({ intervals: [0], timeout: 200_000 });

  expect([...seen].sort()).toEqual(titles);
  expect(mostDrawn).toBeLessThan(40);
  await scrollUntil(page, end(page));
});

test('the next page is fetched ahead, and a product pushed onto it shows once', async ({ page, server }) => {
  const { store } = await stockScrews(server, 24);
  await page.goto('/search?sort=price_asc');
  await expectTotal(page, '24 results');
  await addProduct(server, store, { title: 'Pul', price: 0.5 });

  const second = page.waitForResponse((response) => isPage(2)(new URL(response.url())));
  await scrollResults(page, 700);
  await second;
  await expect(tile(page, 'Vida 0020')).toHaveCount(0);

  await scrollUntil(page, end(page));
  await expect
    .poll(async () => (await shownTitles(page)).slice(-6))
    .toEqual([19, 20, 21, 22, 23, 24].map((at) => `Vida 00${at}`));
});

test('a page that fails is retried in place', async ({ page, server }) => {
  await stockScrews(server, 30);
  await page.route(isPage(2), (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/search?sort=price_asc');
  await scrollUntil(page, button(page, 'Try again'));
  await expect(tile(page, 'Vida 0020')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await scrollUntil(page, tile(page, 'Vida 0030'));
});

test('Back from a product restores the text, filters, pages and scroll position', async ({ page, server }) => {
  await stockScrews(server, 90);
  await page.goto('/search?q=vida&minPrice=3&sort=price_asc');
  const target = tile(page, 'Vida 0055');
  await scrollUntil(page, target);

  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await target.scrollIntoViewIfNeeded();
    const offset = await scrollResults(page);
    await target.click();
    await expect(page.getByRole('heading', { name: 'Vida 0055' })).toBeVisible();
    await goBack();

    await expect(target).toBeInViewport();
    expect(await scrollResults(page)).toBe(offset);
    expect(await tiles(page).count()).toBeLessThan(40);
    await expect(searchBox(page)).toHaveValue('vida');
    await expect(button(page, 'Remove filter ₺3 and up')).toBeVisible();
  }

  await button(page, 'Remove filter ₺3 and up').click();
  await expect(tile(page, 'Vida 0001')).toBeInViewport();
});
