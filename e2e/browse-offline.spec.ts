import { button, expectTitles, isSearch, searchBox, stockSmallShop, tile } from './support/browsing';
import { expect, test } from './support/marketplace';

let shop;
test.beforeEach(async ({ server }) => void (shop = await stockSmallShop(server)));

const banner = (page) => page.getByText('Offline', { exact: true });

/** A phone has the app itself at hand, so only the server's answers are cut off. */
const loseSignal = (page) => page.route('**/api/**', (route) => route.abort('internetdisconnected'));

test('lists and products seen before open after a restart without signal, and refresh when it returns', async ({
  page,
  server,
}) => {
  await page.goto('/search?q=cekic');
  await tile(page, 'Çekiç').click();
  await expect(page.getByText('Estimated ship date')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('["product",');

  await loseSignal(page);
  await page.goto('/search?q=cekic');
  await expect(banner(page)).toBeVisible();
  await tile(page, 'Çekiç').click();
  await expect(page.getByText('Estimated ship date')).toBeVisible();
  await button(page, 'Back').click();

  await server.db.updateTable('variants').set({ price: 13_500 }).where('productId', '=', shop.hammer.id).execute();
  await page.unrouteAll();
  await expect(banner(page)).toBeHidden();
  await expect(tile(page, 'Çekiç')).toContainText('₺135');
});

test('a search never seen needs a connection, and loads by itself once there is one', async ({ page, context }) => {
  await page.goto('/search?q=cekic');
  await expectTitles(page, ['Çekiç']);
  await context.setOffline(true);
  await searchBox(page).fill('pense');
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await expect(page.getByText('No products match')).toBeHidden();

  await context.setOffline(false);
  await expectTitles(page, ['Pense']);
});

test('a server that never answers counts as offline', async ({ page }) => {
  await page.route('**/api/**', () => undefined);
  await page.goto('/search');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(banner(page)).toBeVisible({ timeout: 30_000 });
});

test('a server error offers a retry, and is not called offline', async ({ page }) => {
  await page.route(isSearch, (route) => route.fulfill({ status: 503, body: 'Service Unavailable' }));
  await page.goto('/search?q=pense');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expect(banner(page)).toBeHidden();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectTitles(page, ['Pense']);
});
