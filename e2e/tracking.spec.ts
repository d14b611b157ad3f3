import { deliverShipment, shipShipment } from '../server/src/orders/shipments';
import { paidOrder, placeOrder, stockOf, TRACKING } from '../server/test/support/orders';
import { addProduct, addStore } from '../server/test/support/seed';
import { button, expectAccessible } from './support/browsing';
import { expect, test } from './support/marketplace';
import { field, openAs, shown } from './support/screens';

const contact = { name: 'Ayşe Kaya', email: 'ayse@example.com' };

let glasses, hammer;
test.beforeEach(async ({ server }) => {
  [glasses] = (await addProduct(server, await addStore(server, { name: 'Billur Züccaciye' }), { price: 420 })).variants;
  [hammer] = (
    await addProduct(server, await addStore(server, { name: 'Demir Hırdavat' }), { title: 'Çekiç', price: 780 })
  ).variants;
});

const shipment = (page, store) => page.getByTestId('shipment').filter({ hasText: store });

async function lookUp(page, code, email = contact.email) {
  await field(page, 'Order number or tracking code').fill(code);
  await field(page, 'E-mail used for the order').fill(email);
  await button(page, 'Find order').click();
}

async function track(page, order) {
  await page.goto('/orders');
  await lookUp(page, order.number);
  await expect(shown(page, 'Delivery address'.toUpperCase())).toBeVisible();
}

test('a guest finds an order by its code and e-mail, and the phone keeps it', async ({ page, server }) => {
  const order = await placeOrder(server, [[glasses]], { contact });
  await page.goto(`/order/${order.id}`);
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();

  await page.goto('/orders');
  await button(page, 'Find order').click();
  await expect(shown(page, 'Fill in this field').first()).toBeVisible();
  await lookUp(page, order.number, 'other@example.com');
  await expect(page.getByText('No order has this number and e-mail')).toBeVisible();
  await lookUp(page, ` ${order.trackingCode.toLowerCase()} `, 'Ayse@Example.com');
  await expect(shown(page, order.transferReference)).toBeVisible();

  await page.goto('/orders');
  await expect(button(page, new RegExp(order.number))).toContainText('Awaiting payment');
  await expectAccessible(page);
});

test('the confirmation tells how to pay, and copies the IBAN', async ({ page, server, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const order = await placeOrder(server, [[glasses], [hammer]], { contact });
  await track(page, order);
  await page.goto(`/order/${order.id}?placed=1`);
  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  await expect(shown(page, order.trackingCode)).toBeVisible();
  await expect(shown(page, 'TR33 0006 1005 1978 6457 8413 26')).toBeVisible();
  await expect(page.getByTestId('shipment')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Copy IBAN').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(order.iban);
  await button(page, 'Continue shopping').click();
  await expect(page).toHaveURL('/');
});

test('an open order shows its tracking number, then Rate, without a reload', async ({ page, server }) => {
  const order = await paidOrder(server, [[glasses]], { contact });
  const shipmentId = Number(order.shipments[0].id);
  await track(page, order);
  await expect(button(page, 'Cancel shipment')).toBeVisible();

  await shipShipment(server.market, shipmentId, TRACKING);
  await expect(shown(page, TRACKING.trackingNo)).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, TRACKING.cargoCompany)).toBeVisible();
  await expect(button(page, 'Cancel shipment')).toBeHidden();

  await deliverShipment(server.market, shipmentId);
  await button(page, 'Rate').click({ timeout: 30_000 });
  await expect(page).toHaveURL(new RegExp(`/review/${order.shipments[0].lines[0].id}`));
});

test('a paid order is cancelled by shipment, with a refund of its share', async ({ page, server }) => {
  await track(page, await paidOrder(server, [[glasses], [hammer]], { contact }));
  await button(shipment(page, 'Billur'), 'Cancel shipment').click();
  await button(page, 'Keep it').click();
  expect(await stockOf(server, glasses)).toBe(9);

  await button(shipment(page, 'Billur'), 'Cancel shipment').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText(/₺469\.90 will be refunded to you/)).toBeVisible();
  await expect(shipment(page, 'Demir')).toContainText('Being prepared');
  expect([await stockOf(server, glasses), await stockOf(server, hammer)]).toEqual([10, 9]);
});

test('an unpaid order is cancelled whole', async ({ page, server }) => {
  await track(page, await placeOrder(server, [[glasses], [hammer]], { contact }));
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'You cancelled this shipment.')).toHaveCount(2);
  await expect(shown(page, 'IBAN')).toBeHidden();
  expect([await stockOf(server, glasses), await stockOf(server, hammer)]).toEqual([10, 10]);
});

test('a transfer left unconfirmed for 48 hours is cancelled, and its stock returns', async ({ page, server }) => {
  await track(page, await placeOrder(server, [[glasses, 3]], { contact }));
  expect(await stockOf(server, glasses)).toBe(7);
  await server.db
    .updateTable('stockHolds')
    .set({ expiresAt: Date.now() - 1 })
    .execute();
  await server.restart();
  await expect(shown(page, "The payment didn't arrive in time.")).toBeVisible({ timeout: 45_000 });
  await expect(shown(page, 'IBAN')).toBeHidden();
  expect(await stockOf(server, glasses)).toBe(10);
});

test("sign-up unlocks this phone's order unasked, and another only by its number", async ({ page, server }) => {
  const here = await paidOrder(server, [[glasses]], { contact });
  const elsewhere = await paidOrder(server, [[hammer]], { contact });
  await track(page, here);
  const { body: member } = await server.post('/auth/signup', { ...contact, password: 'uzun bir parola 42' });
  await openAs(page, member, '/orders');
  await expect(button(page, /Locked order/)).toHaveCount(1);
  await expect(button(page, new RegExp(here.number))).toHaveCount(1);
  await expect(page.locator('body')).not.toContainText(new RegExp(`${elsewhere.number}|Demir|780`));

  await button(page, /Locked order/).click();
  await field(page, 'Order number').fill(here.number);
  await button(page, 'Unlock').click();
  await expect(shown(page, "This isn't the number of this order")).toBeVisible();
  await field(page, 'Order number').fill(elsewhere.number);
  await button(page, 'Unlock').click();
  await expect(shipment(page, 'Demir')).toContainText('Çekiç');
  await button(page, 'Back').click();
  await expect(button(page, new RegExp(elsewhere.number))).toBeVisible();
  await expect(button(page, /Locked order/)).toHaveCount(0);
});

test('orders open after a restart without signal, where cancelling needs a connection', async ({ page, server }) => {
  const order = await paidOrder(server, [[glasses]], { contact });
  await track(page, order);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('"order",');
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/orders');
  await button(page, new RegExp(order.number)).click();
  await expect(shipment(page, 'Billur')).toContainText('Çay Bardağı');
  await expect(button(page, 'Cancel shipment')).toBeDisabled();
});
