import { addProduct, addStore } from '../../server/test/support/seed';
import { button } from './browsing';
import { expect } from './marketplace';
import { fill } from './screens';

/** Both stores ship for ₺49.90, and free from ₺500. */
export async function stockTwoStores(server) {
  const tools = await addStore(server, { name: 'Demir Hırdavat' });
  const glassware = await addStore(server, { name: 'Billur Züccaciye' });
  return {
    drill: await addProduct(server, tools, { title: 'Matkap', price: 420, stock: 5 }),
    hammer: await addProduct(server, tools, { title: 'Çekiç', price: 100 }),
    glass: await addProduct(server, glassware, { title: 'Çay Bardağı', price: 180 }),
  };
}

export async function fillCart(page, ...products) {
  for (const { id } of products) {
    await page.goto(`/product/${id}`);
    await button(page, 'Add to cart').click();
    await expect(button(page, 'In cart: 1')).toBeVisible();
  }
  await button(page, 'In cart: 1').click();
}

export const baskets = (page) => page.getByTestId('store-basket').filter({ visible: true });

export async function reachReview(page, method) {
  await button(page, 'Checkout').click();
  await fill(page, {
    'Full name': 'Ayşe Kaya',
    'E-mail': 'ayse@example.com',
    Phone: '0 (532) 123-45-67',
    District: 'Bağcılar',
    'Street address': 'Gül Sokak 5',
  });
  await button(page, 'Province').click();
  await page.getByRole('radio', { name: 'Adana' }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: method }).click();
  await button(page, 'Continue').click();
}

export const columnOf = async (server, table, column) =>
  (await server.db.selectFrom(table).select(column).orderBy('id').execute()).map((row) => row[column]);
