import { addProduct } from '../server/test/support/seed';
import {
  button,
  expectTitles,
  expectTitlesInAnyOrder,
  expectTotal,
  holdRequests,
  isSearch,
  searchBox,
  stockSmallShop,
  tile,
  tiles,
} from './support/browsing';
import { expect, test } from './support/marketplace';

let shop;
test.beforeEach(async ({ server }) => void (shop = await stockSmallShop(server)));

test('results follow text typed without Turkish letters, and the address follows too', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Search products').click();
  await expect(searchBox(page)).toBeFocused();
  await page.keyboard.type('cay bardagi ', { delay: 60 });

  await expectTitles(page, ['Çay Bardağı']);
  await expectTotal(page, '1 result');
  await expect(searchBox(page)).toHaveValue('cay bardagi ');
  await expect.poll(() => new URL(page.url()).searchParams.get('q')).toBe('cay bardagi ');
});

test('the old results stay while new ones load, and a late reply never replaces a newer one', async ({ page }) => {
  await page.goto('/search?q=cay');
  await expectTitles(page, ['Çay Bardağı']);
  const isSlow = (url) => isSearch(url) && url.searchParams.get('q') === 'matkap';
  const release = await holdRequests(page, isSlow);

  const requested = [];
  page.on('request', (request) => isSlow(new URL(request.url())) && requested.push(request));
  const sent = page.waitForRequest((request) => isSlow(new URL(request.url())));
  await searchBox(page).fill('matkap');
  const slow = await sent;
  await expect(page.getByTestId('results-awaited')).toBeVisible();
  await expectTitles(page, ['Çay Bardağı']);

  await searchBox(page).fill('pense');
  await expectTitles(page, ['Pense']);
  release();
  await expect.poll(() => slow.failure()?.errorText).toBe('net::ERR_ABORTED');
  expect(requested).toHaveLength(1);
  await expectTitles(page, ['Pense']);
});

test('a percent sign is text, when typed and in a link', async ({ page }) => {
  await page.goto('/search');
  await searchBox(page).fill('%100 pamuk');
  await expectTitles(page, ['%100 Pamuk Havlu']);
  await page.reload();
  await expect(searchBox(page)).toHaveValue('%100 pamuk');
  await expectTitles(page, ['%100 Pamuk Havlu']);
});

test('a suggestion completes the text, or opens its category', async ({ page }) => {
  await page.goto('/search');
  await searchBox(page).fill('matk');
  await button(page, /^Search for matkap$/i).click();
  await expect(searchBox(page)).toHaveValue(/^matkap ?$/i);

  await searchBox(page).fill('hirda');
  await button(page, /^Hardware/).click();
  await expect(page).toHaveURL('/search?categoryId=hardware');
  await expect(searchBox(page)).toHaveValue('');
});

test('a corrected typo is named', async ({ page }) => {
  await page.goto('/search?q=matkpa');
  await expect(page.getByText(/Showing results for “matkap”/i)).toBeVisible();
  await expectTitlesInAnyOrder(page, ['Darbeli Matkap', 'Şarjlı Matkap']);
});

test('a rare spelling keeps its few results and offers the common one', async ({ page, server }) => {
  await addProduct(server, shop.store, { title: 'Aliminyum Tepsi' });
  for (let size = 1; size <= 60; size++) await addProduct(server, shop.store, { title: `Alüminyum Folyo ${size} m` });
  await page.goto('/search?q=aliminyum');
  await expectTitles(page, ['Aliminyum Tepsi']);
  await button(page, /Did you mean “alüminyum”/i).click();
  await expectTotal(page, '6[01] results');
});

test('recent searches are kept, repeated and removed', async ({ page }) => {
  await page.goto('/search');
  await searchBox(page).fill('pense');
  await searchBox(page).press('Enter');
  await searchBox(page).fill('cekic');
  await expectTitles(page, ['Çekiç']);
  await tile(page, 'Çekiç').click();

  await page.goto('/search');
  await button(page, 'Remove pense from recent searches').click();
  await expect(button(page, 'pense')).toBeHidden();
  await button(page, 'cekic').click();
  await expectTitles(page, ['Çekiç']);
});

test('an empty result names the word to drop, and "Clear filters" clears the text when no filter is set', async ({
  page,
}) => {
  await page.goto('/search?q=darbeli+matkap+havlu');
  await expect(page.getByText('No products match')).toBeVisible();
  await button(page, 'Search without “havlu”').click();
  await expectTitles(page, ['Darbeli Matkap']);

  await searchBox(page).fill('zzzzqq');
  await button(page, 'Clear filters').click();
  await expect(searchBox(page)).toHaveValue('');
  await expectTotal(page, '6 results');
  await expect(tiles(page)).not.toHaveCount(0);
});
