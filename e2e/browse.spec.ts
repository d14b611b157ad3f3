import { estimateShipDay } from '@toptan/contract/calendar';
import sharp from 'sharp';
import { addProduct } from '../server/test/support/seed';
import {
  button,
  expectAccessible,
  expectTitles,
  expectTitlesInAnyOrder,
  expectTotal,
  holdRequests,
  searchBox,
  stockSmallShop,
  tile,
} from './support/browsing';
import { expect, test } from './support/marketplace';

let shop;
test.beforeEach(async ({ server }) => void (shop = await stockSmallShop(server)));

const goHome = (page) => page.getByRole('tab', { name: 'Home' }).click();

test('a category opens with its leading brands, and the next one starts afresh', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Hardware' }).click();
  await expect(page.getByRole('heading', { name: 'Hardware' })).toBeVisible();
  await expectTotal(page, '4 results');
  await button(page, /^Akın/).click();
  await expectTitlesInAnyOrder(page, ['Darbeli Matkap', 'Şarjlı Matkap']);

  await goHome(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(button(page, 'Remove filter Akın')).toBeVisible();

  await goHome(page);
  await page.getByRole('link', { name: 'Kitchenware' }).click();
  await expectTitles(page, ['Çay Bardağı']);

  await goHome(page);
  await button(page, 'Search products').click();
  await expectTotal(page, '6 results');
});

test("a product opens from what its tile knew, on the variant at the tile's price", async ({ page }) => {
  const release = await holdRequests(page, `**/api/products/${shop.drill.id}`);
  await page.goto('/search?q=darbeli&minPrice=200');
  await tile(page, 'Darbeli Matkap').click();
  await expect(page.getByRole('heading', { name: 'Darbeli Matkap' })).toBeVisible();
  await expect(page.getByTestId('product-price')).toHaveText('₺300');

  release();
  await expect(page.getByRole('radio', { name: 'Çantalı' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Çantalı' })).toContainText('Only 3 left');
});

test('a product shows its options, ship date and store, and joins "Recently viewed"', async ({ page }) => {
  await page.goto(`/product/${shop.drill.id}`);
  await expect(page.getByRole('radio', { name: 'Sade' })).toBeChecked();
  await expect(page.getByText('Beton ve ahşap için.')).toBeVisible();
  const shipDay = Number(estimateShipDay(Date.now(), 2).slice(-2));
  await expect(page.getByText('Estimated ship date').locator('..')).toContainText(` ${shipDay} `);
  await expect(page.getByRole('link', { name: 'Demir Hırdavat' })).toContainText('★ 4.5 (2)');

  await page.getByRole('radio', { name: 'Teşhir' }).click();
  await expect(page.getByTestId('product-price')).toHaveText('₺50');
  await expect(page.getByRole('radio', { name: 'Teşhir' })).toContainText('Sold out');
  await expect(page.getByText('Estimated ship date')).toBeHidden();

  await page.goto('/');
  const recent = page.getByRole('heading', { name: 'Recently viewed' }).locator('../..');
  await expect(recent.getByRole('link')).toHaveText([/Darbeli Matkap₺150/]);
  await button(page, 'Clear').click();
  await expect(recent).toBeHidden();
});

test("a store's name opens its products under its terms, to be searched", async ({ page }) => {
  await page.goto(`/product/${shop.hammer.id}`);
  await page.getByRole('link', { name: 'Demir Hırdavat' }).click();
  await expect(page.getByRole('heading', { name: 'Demir Hırdavat' })).toBeVisible();
  await expect(page.getByText('Free shipping from ₺500, otherwise ₺49.90').filter({ visible: true })).toBeVisible();
  await expectTotal(page, '4 results');

  await searchBox(page).fill('havlu');
  await button(page, 'Clear filters').click();
  await expectTotal(page, '4 results');

  await tile(page, 'Çekiç').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Çekiç' })).toBeVisible();
});

test('photos open full screen, turn and zoom', async ({ page, server }) => {
  const paint = (background) =>
    sharp({ create: { width: 900, height: 900, channels: 3, background } })
      .png()
      .toBuffer();
  const names = await Promise.all(
    ['red', 'green', 'blue'].map(async (colour) => server.market.photos.save(await paint(colour))),
  );
  const product = await addProduct(server, shop.store, { photos: JSON.stringify(names) });
  await page.goto(`/product/${product.id}`);
  await button(page, 'Photo 1 of 3').click();

  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const second = viewer.locator(`img[src$="${names[1]}.webp"]`);
  await button(page, 'Next photo').click();
  await expect(viewer.getByText('Photo 2 of 3')).toBeVisible();
  await expect(second).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await button(page, 'Zoom in').click();
  expect((await second.boundingBox()).width).toBeGreaterThan(900);

  await button(page, 'Close').click();
  await expect(button(page, 'Photo 2 of 3')).toBeInViewport({ ratio: 0.9 });
});

test('a product that was taken down says so, and leaves "Recently viewed"', async ({ page, server }) => {
  await page.goto(`/product/${shop.hammer.id}`);
  await expect(page.getByText('Estimated ship date')).toBeVisible();
  await server.db.updateTable('products').set({ active: 0 }).where('id', '=', shop.hammer.id).execute();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();

  await button(page, 'Back').first().click();
  await expect(page.getByRole('heading', { name: 'New arrivals' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Recently viewed' })).toBeHidden();
});
