import { paidOrder, placeOrder, reread, shippedOrder, stockOf } from '../server/test/support/orders';
import { addMember } from '../server/test/support/seed';
import { button, expectAccessible } from './support/browsing';
import { expect, test } from './support/marketplace';
import { field, openAs } from './support/screens';
import { openStore } from './support/seller';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const shipmentPath = (order) => `/seller/shipment/${order.shipments[0].id}`;

test('shipping needs a tracking number, which the buyer then sees', async ({ page, server }) => {
  const { seller, glass } = await openStore(server);
  const buyer = await addMember(server);
  const order = await paidOrder(server, [[glass, 3]], { by: buyer });
  await placeOrder(server, [[glass, 1]]);

  await openAs(page, seller, '/seller');
  await expect(tab(page, 'New (1)')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Ayşe Kaya/).click();
  await expect(page.getByText('Anafartalar Cd. 12/3')).toBeVisible();
  await expect(page.getByText('× 3')).toBeVisible();
  await expect(page.getByText('₺427.90')).toBeVisible();

  await button(page, 'Back').click();
  await expect(tab(page, 'To ship (1)')).toBeVisible();
  await button(page, 'Show orders to ship').click();
  await button(page, /Ayşe Kaya/).click();

  await button(page, 'Aras Kargo').click();
  await button(page, 'Mark as shipped').click();
  await expect(page.getByRole('alert')).toHaveText(['Fill in this field', /Check the cargo company and the tracking/]);
  await expect(field(page, 'Tracking number')).toBeInViewport();
  expect((await reread(server, order)).shipments[0].status).toBe('new');
  await expectAccessible(page);

  await field(page, 'Tracking number').fill('AR7788990011');
  await button(page, 'Mark as shipped').click();
  await expect(button(page, 'Correct tracking')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Shipped (1)').click();
  await expect(button(page, /Aras Kargo · AR7788990011/)).toBeVisible();

  await openAs(page, buyer, `/order/${order.id}`);
  await expect(page.getByText('Shipped', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('AR7788990011')).toBeVisible();
});

test('a tracking number is corrected, and typing is not lost without a question', async ({ page, server }) => {
  const { seller, glass } = await openStore(server);
  const order = await shippedOrder(server, [[glass]]);
  await openAs(page, seller, shipmentPath(order));

  await button(page, 'Correct tracking').click();
  await expect(field(page, 'Tracking number')).toHaveValue('123456789012');
  await field(page, 'Tracking number').fill('999');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save tracking').click();

  await expect(button(page, 'Correct tracking')).toBeVisible();
  expect((await reread(server, order)).shipments[0]).toMatchObject({
    cargoCompany: 'Yurtiçi Kargo',
    trackingNo: '999',
  });
});

test('cancelling asks first, and returns the stock', async ({ page, server }) => {
  const { seller, glass } = await openStore(server);
  await openAs(page, seller, shipmentPath(await paidOrder(server, [[glass, 3]])));

  await button(page, 'Cancel shipment').click();
  await button(page, 'Keep shipment').click();
  expect(await stockOf(server, glass)).toBe(7);

  await button(page, 'Cancel shipment').click();
  await button(page, 'Cancel and refund').click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  expect(await stockOf(server, glass)).toBe(10);
});

test('a shipment that was cancelled meanwhile says so in place of shipping', async ({ page, server }) => {
  const { seller, glass } = await openStore(server);
  const order = await paidOrder(server, [[glass]]);
  await openAs(page, seller, shipmentPath(order));
  await field(page, 'Cargo company').fill('Çarşı Kurye');
  await field(page, 'Tracking number').fill('42');

  await seller.post(`/seller/shipments/${order.shipments[0].id}/cancel`);
  await button(page, 'Mark as shipped').click();

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(button(page, 'Mark as shipped')).toBeHidden();
});

test('Seller mode is for sellers, and leads back to buying', async ({ page, server }) => {
  await page.goto('/seller/sales');
  await expect(page.getByText("Sign in with your store's account")).toBeVisible();

  await openAs(page, await addMember(server), '/seller');
  await expect(page.getByText('Ask the marketplace for an invitation code')).toBeVisible();
  await button(page, 'Go to Account').click();
  await expect(page).toHaveURL('/account');

  await openAs(page, (await openStore(server)).seller, '/seller');
  await button(page, 'Back to buying').click();
  await expect(page).toHaveURL('/account');
});
