import { button, expectAccessible, expectTotal, stockSmallShop, tile } from './support/browsing';
import { expect, test } from './support/marketplace';

const CONTROLS = 'a,[role=button],[role=link],[role=tab],[role=radio],[role=checkbox],input';

const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((all) =>
      all
        .filter((each) => each.offsetWidth < 44 || each.offsetHeight < 44)
        .map((each) => each.ariaLabel ?? each.textContent),
    );

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} screens pass axe on a narrow phone, with targets of 44 px`, async ({ page, server }) => {
    test.slow();
    await stockSmallShop(server);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    const check = async () => {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expectAccessible(page);
      expect(await smallTargets(page)).toEqual([]);
    };

    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'New arrivals' })).toBeVisible();
    await check();
    await page.getByRole('link', { name: 'Hardware' }).click();
    await expectTotal(page, '4 results');
    await check();
    await button(page, /^Filters/).click();
    await expect(page.getByRole('dialog').getByRole('checkbox', { name: 'Akın' })).toBeVisible();
    await check();
    await button(page, 'Close').click();
    await button(page, /^Sort/).click();
    await expect(page.getByRole('dialog', { name: 'Sort' })).toBeVisible();
    await check();
    await button(page, 'Close').click();
    await tile(page, 'Darbeli Matkap').click();
    await expect(page.getByText('Estimated ship date')).toBeVisible();
    await check();
    await page.getByRole('link', { name: 'Demir Hırdavat' }).click();
    await expectTotal(page, '4 results');
    await check();
    await page.goto('/search?q=matkap&minPrice=5000');
    await expect(page.getByText('No products match')).toBeVisible();
    await check();
  });
}

test('a tile is a link that the keyboard can follow', async ({ page, server }) => {
  const { hammer } = await stockSmallShop(server);
  await page.goto('/search?q=cekic');
  const address = await tile(page, 'Çekiç').getAttribute('href');
  expect(address).toContain(`/product/${hammer.id}?`);
  await tile(page, 'Çekiç').press('Enter');
  await expect(page.getByRole('heading', { name: 'Çekiç' })).toBeVisible();
  await expect(page).toHaveURL(address);
});

test.describe('on a Turkish phone', () => {
  test.use({ locale: 'tr-TR' });

  test("the app's words are Turkish with dotted capitals, and a seller's keep their case", async ({ page, server }) => {
    await stockSmallShop(server);
    await page.goto('/');
    await expect(page.getByText('KATEGORİLER', { exact: true })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
    await page.getByRole('link', { name: /^Hırdavat/ }).click();
    await expectTotal(page, '4 sonuç');
    await expect(tile(page, 'Şarjlı Matkap')).toContainText('Şarjlı Matkap₺1.250,50');
  });
});
