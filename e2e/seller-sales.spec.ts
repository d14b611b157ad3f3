import { DAY } from '@toptan/contract/calendar';
import { deliveredOrder, paidOrder, placeOrder } from '../server/test/support/orders';
import { button, expectAccessible } from './support/browsing';
import { expect, test } from './support/marketplace';
import { openAs } from './support/screens';
import { openStore } from './support/seller';

const figure = (page, name) => page.getByRole('group', { name, exact: true });
const daysAgo = (server, days) => ({ ...server, market: { ...server.market, now: () => Date.now() - days * DAY } });

test('sales are summed over 7 or 30 days, above the payouts', async ({ page, server }) => {
  const { seller, glass } = await openStore(server);
  await deliveredOrder(daysAgo(server, 2), [[glass, 3]]);
  await paidOrder(daysAgo(server, 10), [[glass, 4]]);
  await placeOrder(server, [[glass]]);
  await server.cli('payout', 'generate');

  await openAs(page, seller, '/seller');
  await page.getByRole('tab', { name: 'Sales' }).click();
  await expect(figure(page, 'Gross sales: ₺469.90')).toBeVisible();
  await expect(figure(page, 'Orders: 1')).toBeVisible();
  await expect(page.getByTestId('day-bar')).toHaveCount(7);
  await expect(page.getByTestId('payout')).toContainText(/Scheduled.*₺469\.90.*−₺42.*₺427\.90/);

  await button(page, 'Previous day').click();
  await button(page, 'Previous day').click();
  await expect(page.getByText('₺469.90 · 1 order')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Last 30 days' }).click();
  await expect(figure(page, 'Gross sales: ₺1,029.90')).toBeVisible();
  await expect(figure(page, 'Orders: 2')).toBeVisible();
  await expect(page.getByTestId('day-bar')).toHaveCount(30);
});
