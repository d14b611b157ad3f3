import { screen, waitFor } from '@testing-library/react-native';
import { addMember, addProduct, addStore, openApp, setAirplaneMode, signInAs, withMarketplace } from './support/app';
import { withRelay } from './support/relay';
import { press, type } from './support/user';

const { paidOrder, reread } = globalThis.serverHelpers.orders;
const server = withMarketplace();
const { spoil } = withRelay(server);
const FAILED = /The server couldn't answer/;

let seller, product;
beforeEach(async () => {
  const store = await addStore(server);
  product = await addProduct(server, store);
  seller = await addMember(server, { storeId: store.id });
  await signInAs(seller);
});

const ownProducts = async () => (await seller.get('/seller/products')).body.items;

async function expectNeedsConnection(...buttons) {
  setAirplaneMode(server, true);
  await screen.findAllByText('Needs connection');
  for (const name of buttons) expect(screen.getByRole('button', { name })).toBeDisabled();
  setAirplaneMode(server, false);
  await waitFor(() => expect(screen.queryByText('Needs connection')).not.toBeOnTheScreen());
}

test('shipping keeps what was typed through a failure and a lost signal', async () => {
  const order = await paidOrder(server, [[product.variants[0]]]);
  openApp(`/seller/shipment/${order.shipments[0].id}`);
  await press('Aras Kargo');
  await type('Tracking number', 'AR42');
  spoil('POST .*/ship', { reaches: false });
  await press('Mark as shipped');
  await screen.findByText(FAILED);
  await expectNeedsConnection('Mark as shipped', 'Cancel shipment');
  await press('Mark as shipped');
  await screen.findByRole('button', { name: 'Correct tracking' });
  expect((await reread(server, order)).shipments).toMatchObject([{ cargoCompany: 'Aras Kargo', trackingNo: 'AR42' }]);
});

test('a quick edit keeps its figures through a failure and a lost signal', async () => {
  openApp('/seller/products');
  await press(/10 in stock/);
  await type('Price (₺)', '89,5');
  await type('Stock', '12');
  spoil('PATCH .*', { reaches: false });
  await press('Save');
  await screen.findByText(FAILED);
  await expectNeedsConnection('Save');
  await press('Save');
  await screen.findByText('12 in stock');
  expect(await ownProducts()).toMatchObject([{ variants: [{ price: 89.5, stock: 12 }] }]);
});

test('a price of 0 and a stock below 0 are refused on their fields', async () => {
  openApp('/seller/products');
  await press(/10 in stock/);
  await type('Price (₺)', '0');
  await type('Stock', '-1');
  await press('Save');
  await screen.findByText('Must be greater than 0');
  expect(screen.getByText('Enter a whole number, in digits only')).toBeOnTheScreen();
  expect(await ownProducts()).toMatchObject([{ variants: [{ price: 100, stock: 10 }] }]);
});

test('a new product whose answer was lost is added once', async () => {
  openApp('/seller/product/new');
  await type('Title', 'Çelik Termos');
  await press('Kitchenware', 'radio');
  await type('Price (₺)', '249,90');
  await type('Stock', '5');
  spoil('POST /api/products');
  await press('Save');
  await screen.findByText(FAILED);
  await press('Save');
  await screen.findByText('5 in stock');
  expect((await ownProducts()).map(({ title }) => title).sort()).toEqual(['Çay Bardağı', 'Çelik Termos']);
});

test('an answer keeps its text through a failure and a lost signal', async () => {
  await (await addMember(server)).post(`/products/${product.id}/questions`, { text: 'Kolide kaç adet var?' });
  openApp('/seller/questions');
  await screen.findByText('Kolide kaç adet var?');
  await press('Answer');
  await type('Your answer', '72 adet.');
  spoil('(PUT|POST) .*/answer', { reaches: false });
  await press('Send');
  await screen.findByText(FAILED);
  await expectNeedsConnection('Send');
  await press('Send');
  await screen.findByRole('button', { name: 'Edit answer' });
  expect((await server.get(`/products/${product.id}/questions`)).body.items).toMatchObject([{ answer: '72 adet.' }]);
});
