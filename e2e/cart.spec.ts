import { addVoucher } from '../server/test/support/orders';
import { button, expectAccessible } from './support/browsing';
import { baskets, fillCart, stockTwoStores } from './support/buying';
import { expect, test } from './support/marketplace';
import { field, shown } from './support/screens';

let shop;
test.beforeEach(async ({ server }) => void (shop = await stockTwoStores(server)));

test('each store has its own subtotal, shipping and way to free shipping', async ({ page }) => {
  await fillCart(page, shop.drill, shop.glass);
  await expect(baskets(page)).toHaveText([
    /Demir Hırdavat.*Subtotal₺420Shipping₺49\.90₺80 more for free shipping from this store/,
    /Billur Züccaciye.*Subtotal₺180Shipping₺49\.90₺320 more/,
  ]);
  await expectAccessible(page);

  await fillCart(page, shop.hammer);
  await expect(baskets(page).first()).toContainText('Subtotal₺520Shipping₺0Free shipping');
});

test('an expired voucher leaves the totals alone, and a good one lowers them', async ({ page, server }) => {
  await addVoucher(server, { code: 'ESKI', validUntil: Date.now() - 1000 });
  await addVoucher(server, { code: 'BUYUK', minSpend: 1000 });
  await addVoucher(server, { code: 'HOSGELDIN' });
  await fillCart(page, shop.drill);
  const apply = async (code) => {
    await field(page, 'Coupon or gift voucher').fill(code);
    await button(page, 'Apply').click();
  };
  await apply('ESKI');
  await expect(shown(page, 'This code has expired.')).toBeVisible();
  await expect(page.getByTestId('cart-totals')).toContainText('Total₺469.90');
  await apply('BUYUK');
  await expect(shown(page, /needs at least ₺1,000/)).toBeVisible();
  await apply('hoşgeldin');
  await expect(page.getByTestId('cart-totals')).toContainText('Discount−₺100Total₺369.90');
});

test('offline, the cart can be edited and Checkout needs a connection', async ({ page, context }) => {
  await fillCart(page, shop.drill);
  await expect(baskets(page)).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Checkout')).toBeDisabled();
  await expect(shown(page, 'Needs connection')).toBeVisible();

  const quantity = field(page, 'Quantity of Matkap');
  await quantity.fill('6');
  await expect(shown(page, 'Only 5 left')).toBeVisible();
  await quantity.fill('3');
  await quantity.fill('100');
  await expect(shown(page, 'Choose from 1 to 99.')).toBeVisible();
  await expect(baskets(page)).toContainText('Subtotal₺1,260');
});
