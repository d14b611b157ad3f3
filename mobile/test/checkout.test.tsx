import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useCart } from '@/stores/cart';
import { useCheckout } from '@/stores/checkout';
import { endSession } from '@/stores/session';
import {
  addMember,
  addProduct,
  addStore,
  currentAddress,
  openApp,
  setAirplaneMode,
  signInAs,
  withMarketplace,
} from './support/app';

const bankSettings = {};
let bank;
beforeAll(async () => {
  bank = await globalThis.serverHelpers.startPracticeBank({ host: '127.0.0.1' });
  Object.assign(bankSettings, bank.environment);
});
afterAll(() => bank.stop());
const server = withMarketplace(bankSettings);

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const quantitiesOf = async (member) => (await member.get('/cart')).body.lines.map(({ qty }) => qty);

async function startCart() {
  const product = await addProduct(server, await addStore(server), { title: 'Matkap' });
  openApp(`/product/${product.id}`);
  await press('Add to cart');
  await press('In cart: 1');
  return product;
}

async function openCardPage() {
  await startCart();
  const address = {
    recipient: 'Ayşe Kaya',
    phone: '+905321234567',
    province: 'Adana',
    district: 'Seyhan',
    street: 'Gül Sokak 5',
  };
  useCheckout.setState({ delivery: { contact: { name: 'Ayşe Kaya', email: 'ayse@example.com' }, address } });
  await press('Checkout');
  await press('Continue');
  await userEvent.press(await screen.findByRole('radio', { name: /^Card/ }));
  await press('Continue');
  await press('Place order');
  return screen.findByTestId('card-page');
}

/** Submits a page's form as the WebView would, and gives the reply without following a redirect. */
async function submit(reply, target = undefined) {
  const html = await reply.text();
  const hidden = [...html.matchAll(/<input[^>]* name="([^"]*)"[^>]* value="([^"]*)"/g)].map(([, name, value]) => [
    name,
    value,
  ]);
  const body = new URLSearchParams(hidden).toString();
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const action = new URL(target ?? html.match(/action="([^"]*)"/)[1], reply.url).href;
  return globalThis.serverHelpers.fetch(action, { method: 'POST', body, headers, redirect: 'manual' });
}

test("a guest's cart merges by the larger quantity, offline edits follow, and signing out clears it", async () => {
  const product = await startCart();
  const member = await addMember(server);
  await member.send('PATCH', '/cart', { lines: [{ variantId: String(product.variants[0].id), qty: 3 }] });
  await signInAs(member);
  await screen.findByDisplayValue('3');

  setAirplaneMode(server, true);
  await press('One fewer Matkap');
  await screen.findByDisplayValue('2');
  expect(await quantitiesOf(member)).toEqual([3]);
  setAirplaneMode(server, false);
  await waitFor(async () => expect(await quantitiesOf(member)).toEqual([2]));

  await endSession();
  expect(await screen.findByRole('heading', { name: 'Your cart is empty' })).toBeOnTheScreen();
  expect(await quantitiesOf(member)).toEqual([2]);
});

test('an approval in the WebView leads to the confirmation and empties the cart', async () => {
  const page = await openCardPage();
  const bankPage = await submit(await globalThis.serverHelpers.fetch(page.props.source.uri));
  const end = await submit(await submit(bankPage, '/choices/approve'));
  fireEvent(page, 'navigationStateChange', { url: new URL(end.headers.get('location'), server.origin).href });
  await waitFor(() => expect(currentAddress()).toMatch(/^\/order\/\d+\?placed=1/));
  expect(useCart.getState().lines).toEqual([]);
});

test('closing the WebView says "no charge" only once the server has confirmed it', async () => {
  await openCardPage();
  setAirplaneMode(server, true);
  await press('Close');
  await screen.findByRole('heading', { name: 'Checking payment' });
  expect(screen.queryByText(/no charge made/)).toBeNull();
  setAirplaneMode(server, false);
  expect(await screen.findByText('Payment not completed, no charge made')).toBeOnTheScreen();
  expect(useCart.getState().lines).toHaveLength(1);
});
