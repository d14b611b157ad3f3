import sharp from 'sharp';
import { addMember, addProduct, addStore } from '../server/test/support/seed';
import { button, expectAccessible, searchBox, tile } from './support/browsing';
import { expect, test } from './support/marketplace';
import { field, openAs } from './support/screens';

let store, seller;
test.beforeEach(async ({ server }) => {
  store = await addStore(server);
  seller = await addMember(server, { storeId: store.id });
});

const ownProducts = async () => (await seller.get('/seller/products')).body.items;
const sellDownTo = (server, stock) => server.db.updateTable('variants').set({ stock }).execute();

async function photo(background) {
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .png()
    .toBuffer();
  return { name: `${background}.png`, mimeType: 'image/png', buffer };
}

test('a new product appears in search, and its option without stock cannot be added to the cart', async ({ page }) => {
  await openAs(page, seller, '/seller/products');
  await button(page, 'Add your first product').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'From library').click();
  await (await choosing).setFiles([await photo('teal'), await photo('orange')]);
  await field(page, 'Title').fill('Çelik Termos');
  await page.getByRole('radio', { name: 'Kitchenware' }).click();
  await button(page, 'Add option').click();
  for (const [at, [label, price, stock]] of [
    ['1 L', '249,90', '5'],
    ['2 L', '1.250', '0'],
  ].entries()) {
    await field(page, `Option ${at + 1}`).fill(label);
    await field(page, 'Price (₺)').nth(at).fill(price);
    await field(page, 'Stock').nth(at).fill(stock);
  }
  await button(page, 'Save').click();
  await expect(page.getByText(/can be read two ways/)).toBeVisible();
  await field(page, 'Price (₺)').last().fill('1.250,00');

  await page.route('**/photos', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByText(/saved, but not all of its photos/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, /2 L.*₺1,250/)).toBeVisible();
  expect(await ownProducts()).toMatchObject([
    {
      photos: [{}, {}],
      variants: [
        { price: 249.9, stock: 5 },
        { price: 1250, stock: 0 },
      ],
    },
  ]);

  await page.goto('/search?q=termos');
  await tile(page, 'Çelik Termos').click();
  await expect(page.getByRole('radio', { name: /^1 L/ })).toBeChecked();
  await expect(button(page, 'Add to cart')).toBeEnabled();
  await page.getByRole('radio', { name: /^2 L/ }).click();
  await expect(button(page, 'Add to cart')).toBeDisabled();
});

test('a quick edit of a stock that has changed is refused until the seller has seen it', async ({ page, server }) => {
  await addProduct(server, store, { title: 'Çelik Termos', stock: 10 });
  await addProduct(server, store, { title: 'Çay Bardağı', stock: 3 });
  await openAs(page, seller, '/seller/products');
  await expect(page.getByRole('link', { name: /Çay Bardağı/ })).toBeVisible();
  await searchBox(page).fill('celik');
  await expect(page.getByRole('link', { name: /Çay Bardağı/ })).toBeHidden();
  await button(page, /10 in stock/).click();
  await sellDownTo(server, 7);
  await field(page, 'Stock').fill('12');
  await field(page, 'Price (₺)').fill('89,5');
  await button(page, /10 in stock/).click();
  await expect(field(page, 'Price (₺)')).toHaveValue('89,5');
  await button(page, 'Save').click();
  await expect(page.getByText('Stock is now 7')).toBeVisible();
  expect((await ownProducts())[1].variants).toMatchObject([{ price: 100, stock: 7 }]);
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(button(page, /12 in stock.*₺89\.50/)).toBeVisible();
});

test('saving the form does not restore stock that was sold while it was open', async ({ page, server }) => {
  await addProduct(server, store, { title: 'Çelik Termos', price: 1250, stock: 10 });
  await openAs(page, seller, '/seller/products');
  await page.getByRole('link', { name: /Çelik Termos/ }).click();
  await field(page, 'Title').fill('Çelik Termos 1 L');
  await sellDownTo(server, 7);
  await button(page, 'Save').click();
  await expect(button(page, /7 in stock.*₺1,250/)).toBeVisible();
  await expect(page.getByRole('link', { name: /Çelik Termos 1 L/ })).toBeVisible();
});
