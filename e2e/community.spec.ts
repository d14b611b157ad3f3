import { deliveredOrder, paidOrder } from '../server/test/support/orders';
import { addMember, addProduct, addStore } from '../server/test/support/seed';
import { button } from './support/browsing';
import { expect, test } from './support/marketplace';
import { field, fill, openAs, shown } from './support/screens';

let store, product, buyer;
test.beforeEach(async ({ server }) => {
  store = await addStore(server, { name: 'Billur Züccaciye' });
  product = await addProduct(server, store);
  buyer = await addMember(server);
});

test('a delivered item is rated once, and the product and its store show the rating', async ({ page, server }) => {
  const other = await addMember(server, { name: 'Mehmet Demir' });
  const earlier = await deliveredOrder(server, [[product.variants[0]]], { by: other });
  await other.post('/reviews', { orderLineId: earlier.shipments[0].lines[0].id, stars: 5 });
  const order = await deliveredOrder(server, [[product.variants[0]]], { by: buyer });
  await openAs(page, buyer, `/product/${product.id}`);
  await expect(shown(page, '1 review')).toBeVisible();

  await page.goto(`/order/${order.id}`);
  await button(page, /^Rate/).click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Choose 1 to 5 stars')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Your review (optional)').fill('Sağlam paketlenmiş.');
  await button(page, 'Send').click();
  await expect(page).toHaveURL(`/order/${order.id}`);
  await expect(shown(page, 'Çay Bardağı')).toBeVisible();
  await expect(button(page, /^Rate/)).toBeHidden();

  await page.goto(`/product/${product.id}`);
  await expect(shown(page, '★ 4.5 (2)').first()).toBeVisible();
  await expect(shown(page, 'Sağlam paketlenmiş.')).toBeVisible();
  await button(page, 'See all reviews').click();
  await expect(page).toHaveURL(/reviews$/);
  await expect(shown(page, 'Ayşe K.')).toBeVisible();
  await expect(page.getByRole('img', { name: '4 stars: 1 review' })).toBeVisible();
  await page.goto(`/store/${store.id}`);
  await expect(shown(page, '★ 4.5 (2)').first()).toBeVisible();
  expect((await server.get(`/stores/${store.id}`)).body.rating).toBe(4.5);
});

test('a question reaches the seller, and shows on the product once answered', async ({ page, server }) => {
  const question = 'Kolide kaç adet var?';
  await openAs(page, buyer, `/product/${product.id}`);
  await button(page, 'Ask seller').click();
  await field(page, 'Your question').fill(question);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Your question was sent to the seller.')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No answered questions yet')).toBeVisible();

  await openAs(page, await addMember(server, { storeId: store.id }), '/seller/questions');
  await expect(shown(page, question)).toBeVisible();
  await expect(shown(page, '1 question waits for an answer')).toBeVisible();
  await button(page, 'Answer').click();
  await field(page, 'Your answer').fill('72 adet.');
  await button(page, 'Send').click();
  await expect(button(page, 'Edit answer')).toBeVisible();

  await openAs(page, buyer, `/product/${product.id}`);
  await expect(shown(page, question)).toBeVisible();
  await expect(shown(page, '72 adet.')).toBeVisible();
  await page.context().setOffline(true);
  await expect(button(page, 'Ask seller')).toBeDisabled();
});

async function sendRequest(page) {
  await field(page, 'Subject').fill('Eksik ürün');
  await field(page, 'Message').fill('Koliden iki bardak eksik çıktı.');
  await button(page, 'Send').click();
  await expect(page).toHaveURL(/support\/1/);
}

test("a member writes to support about an order, and replies to the operator's answer", async ({ page, server }) => {
  const order = await paidOrder(server, [[product.variants[0]]], { by: buyer });
  await openAs(page, buyer, '/support');
  await button(page, 'New request').click();
  await page.getByRole('checkbox', { name: order.number }).click();
  await sendRequest(page);
  await expect(shown(page, `Order ${order.number}`)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Eksik ürün.*Open/)).toBeVisible();

  await server.cli('support', 'reply', '1', 'Bugün kargoya verildi.');
  await button(page, /Eksik ürün/).click();
  await expect(shown(page, 'Bugün kargoya verildi.')).toBeVisible();
  await field(page, 'Message').fill('Teşekkürler.');
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
  await expect(shown(page, 'Teşekkürler.')).toBeVisible();
});

test('a guest writes to support from their order, and finds the thread again', async ({ page, server }) => {
  const { number, contact } = await paidOrder(server, [[product.variants[0]]]);
  await page.goto('/orders');
  await fill(page, { 'Order number or tracking code': number, 'E-mail used for the order': contact.email });
  await button(page, 'Find order').click();
  await button(page, 'Get help with this order').click();
  await sendRequest(page);
  await button(page, 'Back').click();
  await button(page, 'Get help with this order').click();
  await button(page, /Your earlier requests/).click();
  await button(page, /Eksik ürün/).click();
  await expect(shown(page, 'Koliden iki bardak eksik çıktı.')).toBeVisible();
});
