import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { syncCart } from '@/lib/cart-sync';
import { useCart } from '@/stores/cart';
import { addMember, currentAddress, openApp, setAirplaneMode, signInAs, withMarketplace } from './support/app';
import { cartOf, confirmationShown, ordersFor, reachReview, startCart } from './support/buying';
import { heading, press, signInAgain, signOut } from './support/user';

const bankSettings = {};
let bank;
beforeAll(async () => {
  bank = await globalThis.serverHelpers.startPracticeBank({ host: '127.0.0.1' });
  Object.assign(bankSettings, bank.environment);
});
afterAll(() => bank.stop());
const server = withMarketplace(bankSettings);

async function openCardPage() {
  const product = await startCart(server, { stock: 1 });
  await reachReview(/^Card/);
  await press('Place order');
  return { product, page: await screen.findByTestId('card-page') };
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

/** Gives the bank's page for the way back, which is lost unless it is submitted. */
async function payWith(choice, page) {
  const bankPage = await submit(await globalThis.serverHelpers.fetch(page.props.source.uri));
  return submit(bankPage, `/choices/${choice}`);
}

function restartApp() {
  screen.unmount();
  openApp('/');
}

test('an approval in the WebView leads to the confirmation and empties the cart', async () => {
  const { page } = await openCardPage();
  const end = await submit(await payWith('approve', page));
  fireEvent(page, 'navigationStateChange', { url: new URL(end.headers.get('location'), server.origin).href });
  await confirmationShown();
  expect(useCart.getState().lines).toEqual([]);
});

test('closing the WebView says "no charge" only once the server has confirmed it', async () => {
  await openCardPage();
  setAirplaneMode(server, true);
  await press('Close');
  await heading('Checking payment');
  expect(screen.queryByText(/no charge made/)).toBeNull();
  setAirplaneMode(server, false);
  expect(await screen.findByText('Payment not completed, no charge made')).toBeOnTheScreen();
  expect(useCart.getState().lines).toHaveLength(1);
});

test('a payment made just before the app was killed is found without opening Checkout', async () => {
  const { page, product } = await openCardPage();
  await payWith('approve', page);
  restartApp();
  await screen.findByText('Payment received. Your order is placed.');
  expect(currentAddress()).toBe('/');
  expect(useCart.getState().lines).toEqual([]);

  await press('View order');
  await screen.findByText('Card · Paid');
  expect(await ordersFor(server, product)).toMatchObject([{ paymentState: 'paid' }]);
});

test("a member's payment waits out of sight while they are signed out", async () => {
  const member = await addMember(server);
  await signInAs(member);
  const { page } = await openCardPage();
  await payWith('approve', page);
  await signOut();
  await screen.findByText(/Sign in on this phone to finish it/);
  await heading('Your cart is empty');

  restartApp();
  const again = await signInAgain(server, member);
  await screen.findByText('Payment received. Your order is placed.');
  await waitFor(async () => expect(await cartOf(again)).toEqual([]));
});

test('a bank that never decides does not keep the buyer out of Checkout', async () => {
  const { page, product } = await openCardPage();
  await payWith('pending', page);
  await press('Close');
  await act(syncCart);
  await press('Cancel order');
  await press('Yes, cancel');
  await screen.findByText(/cancelled before the bank answered/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Place order' })).toBeEnabled());
  expect(await ordersFor(server, product)).toMatchObject([{ paymentState: 'failed' }]);
});

test('money taken for an order that was cancelled meanwhile is shown as a refund, never as "no charge"', async () => {
  const { page, product } = await openCardPage();
  const bankPage = await submit(await globalThis.serverHelpers.fetch(page.props.source.uri));
  const [{ id, number }] = await ordersFor(server, product);
  await server.cli('order', 'cancel', number);
  await submit(bankPage, '/choices/approve');
  await press('Close');
  await screen.findByText(/the bank took the payment. It will be refunded/);
  expect(screen.queryByText(/no charge made/)).toBeNull();

  screen.unmount();
  openApp(`/order/${id}`);
  expect(await screen.findByText('₺149.90 will be refunded to you.')).toBeOnTheScreen();
});
