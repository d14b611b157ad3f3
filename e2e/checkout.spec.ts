import { startPracticeBank } from '../server/src/payments/practice-bank/start';
import { button } from './support/browsing';
import { baskets, columnOf, fillCart, reachReview, stockTwoStores } from './support/buying';
import { test as base, expect } from './support/marketplace';
import { shown } from './support/screens';

const test = base.extend({
  settings: async ({ browserName: _ }, use) => {
    const bank = await startPracticeBank({ host: '127.0.0.1' });
    await use(bank.environment);
    await bank.stop();
  },
});

const CONFIRMATION = /\/order\/\d+\?placed=1/;
const NOT_CHARGED = 'Payment not completed, no charge made';

test.beforeEach(async ({ page, server }) => fillCart(page, (await stockTwoStores(server)).drill));

test('a guest orders by transfer, and the order is new once the operator confirms it', async ({ page, server }) => {
  await reachReview(page, 'Bank transfer');
  const answer = page.waitForResponse('**/api/orders');
  await button(page, 'Place order').click();
  const order = await (await answer).json();
  for (const text of [order.number, /TR33 ?0006/, order.transferReference])
    await expect(shown(page, text).first()).toBeVisible();
  expect(await columnOf(server, 'shipments', 'status')).toEqual(['awaiting_payment']);

  await server.cli('transfer', 'confirm', order.transferReference, '469,90');
  expect(await columnOf(server, 'shipments', 'status')).toEqual(['new']);
  await page.goto('/cart');
  await expect(page.getByRole('heading', { name: 'Your cart is empty' })).toBeVisible();
});

test('an order whose answer was lost is the same order after a restart', async ({ page, server }) => {
  await reachReview(page, 'Bank transfer');
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Place order').click();
  await expect(page.getByRole('heading', { name: 'Order not confirmed' })).toBeVisible();
  await page.reload();
  await button(page, /again|retry/i).click();
  await expect(page).toHaveURL(CONFIRMATION);
  expect(await columnOf(server, 'orders', 'total')).toEqual([46_990]);
});

test('a new price or a shortage stops the order until the buyer has seen it', async ({ page, server }) => {
  await reachReview(page, 'Bank transfer');
  await server.db.updateTable('variants').set({ price: 45_000 }).execute();
  await button(page, 'Place order').click();
  await expect(shown(page, /The total is now ₺499.90/)).toBeVisible();

  await button(page, 'One more Matkap').click();
  await server.db.updateTable('variants').set({ stock: 1 }).execute();
  await button(page, 'Place order').click();
  await expect(baskets(page)).toContainText('Only 1 left');

  await button(page, 'One fewer Matkap').click();
  await button(page, 'Place order').click();
  await expect(page).toHaveURL(CONFIRMATION);
  expect(await columnOf(server, 'orders', 'total')).toEqual([49_990]);
});

test('a declined card returns to Checkout with everything kept, and a second try pays', async ({ page, server }) => {
  await reachReview(page, /^Card/);
  await button(page, 'Place order').click();
  await page.locator('button[value=decline]').click();
  await expect(shown(page, NOT_CHARGED)).toBeVisible();
  await expect(shown(page, /Gül Sokak 5/)).toBeVisible();

  await button(page, 'Place order').click();
  await page.locator('button[value=approve]').click();
  await expect(page).toHaveURL(CONFIRMATION);
  expect(await columnOf(server, 'orders', 'paymentState')).toEqual(['failed', 'paid']);
});

test('leaving the card page releases the stock and keeps the cart', async ({ page, server }) => {
  await reachReview(page, /^Card/);
  await button(page, 'Place order').click();
  await expect(page.locator('button[value=approve]')).toBeVisible();
  await page.goBack();
  await expect(shown(page, NOT_CHARGED)).toBeVisible();
  await expect(baskets(page)).toContainText('Matkap');
  expect((await columnOf(server, 'variants', 'stock'))[0]).toBe(5);
});
