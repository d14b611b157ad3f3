import {
  button,
  expectTitles,
  expectTitlesInAnyOrder,
  expectTotal,
  holdRequests,
  searchBox,
  stockSmallShop,
  tile,
} from './support/browsing';
import { expect, test } from './support/marketplace';

test.beforeEach(({ server }) => stockSmallShop(server));

const openFilters = (page) => button(page, /^Filters/).click();
const brand = (page, name) => page.getByRole('checkbox', { name });

test('a brand and a price range leave only matching products, and clearing brings the rest back', async ({ page }) => {
  await page.goto('/search');
  await openFilters(page);
  await brand(page, 'Akın').click();
  await page.getByLabel('Min price').fill('100');
  await page.getByLabel('Max price').fill('200');
  await button(page, 'Show 1 result').click();

  await expectTitles(page, ['Darbeli Matkap']);
  await expect(tile(page, 'Darbeli Matkap')).toContainText('₺150');
  await expect(button(page, 'Remove filter ₺100 – ₺200')).toBeVisible();

  await openFilters(page);
  await button(page, 'Clear').click();
  await button(page, 'Show 6 results').click();
  await expectTotal(page, '6 results');
  await expect(page).toHaveURL('/search');
});

test('prices are read however they are typed, and a bad range is explained', async ({ page }) => {
  await page.goto('/search');
  await openFilters(page);
  await expect(page.getByTestId('price-histogram')).toContainText('₺');
  for (const typed of ['1.250,50', '1250.5', '1,250.50', '1.250']) {
    await page.getByLabel('Min price').fill('');
    await expect(button(page, 'Show 6 results')).toBeVisible();
    await page.getByLabel('Min price').fill(typed);
    await expect(button(page, 'Show 1 result')).toBeVisible();
  }
  await page.getByLabel('Max price').fill('10');
  await expect(page.getByText('The minimum is above the maximum')).toBeVisible();
  await expect(button(page, 'Show results')).toBeDisabled();
  await page.getByLabel('Max price').fill('on lira');
  await expect(page.getByText('Enter a price, such as 149.90')).toBeVisible();
});

test('brands hold their places and counts while ticked, can be found, and are dropped on closing', async ({ page }) => {
  await page.goto('/search');
  await openFilters(page);
  const rows = page.getByRole('group', { name: 'Brand' }).getByRole('checkbox');
  const order = [/Akın2$/, /Bora, Oğlu & Co2$/, /Cam-İş1$/];
  await expect(rows).toHaveText(order);
  const place = await brand(page, 'Cam-İş').boundingBox();

  await brand(page, 'Cam-İş').click();
  await expect(button(page, 'Show 1 result')).toBeVisible();
  await expect(rows).toHaveText(order);
  expect(await brand(page, 'Cam-İş').boundingBox()).toEqual(place);

  await brand(page, 'Cam-İş').click();
  await page.getByLabel('Find a brand').fill('oglu');
  await expect(rows).toHaveText([/Bora/]);
  await brand(page, 'Bora').click();
  await button(page, 'Close').click();
  await expectTotal(page, '6 results');
});

test("a late count never replaces the newer draft's", async ({ page }) => {
  await page.goto('/search');
  await openFilters(page);
  const isSlow = (url) => url.pathname.endsWith('/facets') && url.searchParams.getAll('brand').join() === 'Cam-İş';
  const release = await holdRequests(page, isSlow);
  const sent = page.waitForRequest((request) => isSlow(new URL(request.url())));
  await brand(page, 'Cam-İş').click();
  const slow = await sent;
  await brand(page, 'Akın').click();
  await expect(button(page, 'Show 3 results')).toBeVisible();

  release();
  await slow.response();
  await expect(button(page, 'Show 3 results')).toBeVisible();
});

test('category, stock and several brands survive a reload, and each chip removes its own filter', async ({ page }) => {
  await page.goto('/search');
  await openFilters(page);
  await brand(page, 'Bora').click();
  await brand(page, 'Cam-İş').click();
  await page.getByRole('checkbox', { name: 'In stock only' }).click();
  await page.getByRole('radio', { name: 'Hardware' }).click();
  await button(page, 'Show 1 result').click();
  await expectTitles(page, ['Çekiç']);

  await page.reload();
  await expectTitles(page, ['Çekiç']);
  await button(page, 'Remove filter In stock').click();
  await expectTitles(page, ['Çekiç', 'Pense']);
  await expect(tile(page, 'Pense')).toContainText('Sold out');
  await button(page, 'Remove filter Hardware').click();
  await button(page, 'Remove filter Bora, Oğlu & Co').click();
  await expectTitles(page, ['Çay Bardağı']);
});

test('sorting orders by the price on the tile', async ({ page }) => {
  await page.goto('/search?categoryId=hardware');
  await button(page, 'Sort: Relevance').click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expectTitles(page, ['Şarjlı Matkap', 'Darbeli Matkap', 'Çekiç', 'Pense']);
  await button(page, 'Sort: Highest price').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expectTitles(page, ['Pense', 'Çekiç', 'Darbeli Matkap', 'Şarjlı Matkap']);
});

test('an empty result names the filter to drop, and "Clear filters" keeps the text', async ({ page }) => {
  await page.goto('/search?q=matkap&minPrice=5000');
  await expect(page.getByText('No products match')).toBeVisible();
  await expect(page.getByText('Without “₺5,000 and up” there are 2 results.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(searchBox(page)).toHaveValue('matkap');
  await expectTitlesInAnyOrder(page, ['Darbeli Matkap', 'Şarjlı Matkap']);
});

test('a link with a bad parameter still opens the rest of its search', async ({ page }) => {
  await page.goto('/search?q=pense&sort=sideways&minPrice=abc&categoryId=toys');
  await expectTitles(page, ['Pense']);
});
