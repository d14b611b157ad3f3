import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, RefreshControl } from 'react-native';
import { serverData } from '@/lib/server-data';
import { addProduct, addStore, currentAddress, openApp, setAirplaneMode, withMarketplace } from './support/app';
import { device } from './support/device';

const server = withMarketplace();
let store;
let drill;

beforeAll(async () => {
  store = await addStore(server, { name: 'Demir Hırdavat' });
  const variants = [
    { optionLabel: 'Sade', price: 150 },
    { optionLabel: 'Çantalı', price: 300, stock: 0 },
  ];
  drill = await addProduct(server, store, { title: 'Darbeli Matkap', brand: 'Akın', categoryId: 'hardware', variants });
  await addProduct(server, store, { title: 'Çekiç', brand: 'Bora', categoryId: 'hardware', price: 120 });
  await addProduct(server, store, { title: 'Çay Bardağı' });
});

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('from Home through a category and the filter sheet to a product', async () => {
  openApp();
  await press('link', /^Hardware/);
  await screen.findByText('2 results');
  await press('button', 'Filters');
  await press('checkbox', /Akın/);
  fireEvent.changeText(screen.getByLabelText('Max price'), '200,00');
  await press('button', 'Show 1 result');
  await screen.findByText('1 result');
  expect(currentAddress()).toContain('maxPrice=200');

  await press('link', /Darbeli Matkap/);
  expect(await screen.findByRole('radio', { name: /Sade/ })).toBeChecked();
  await press('radio', /Çantalı/);
  expect(screen.getByTestId('product-price')).toHaveTextContent('₺300');
});

test('typing finds a product, and the count is announced', async () => {
  openApp('/search');
  await userEvent.type(await screen.findByLabelText('Search products'), 'cay bardagi');
  const count = await screen.findByText('1 result');
  expect(screen.getByText('Çay Bardağı')).toBeOnTheScreen();
  if (Platform.OS === 'android') expect(count).toHaveProp('aria-live', 'polite');
  else expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('1 result', { queue: true });
});

test("a row's size that arrives after the list has shrunk does no harm", async () => {
  openApp('/search');
  await screen.findByText('Çekiç');
  const reports = screen.root
    .findAll(({ type, props }) => type === 'View' && props.index > 0 && props.onLayout)
    .map(({ props }) => props.onLayout);
  expect(reports).not.toHaveLength(0);

  fireEvent.changeText(screen.getByLabelText('Search products'), 'cekic');
  await screen.findByText('1 result');
  for (const report of reports)
    expect(() => report({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});

test('pulling the list down refreshes it', async () => {
  openApp('/search?categoryId=camping-gear');
  await screen.findByText('No products match');
  await addProduct(server, store, { title: 'Kamp Ocağı', categoryId: 'camping-gear' });
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Kamp Ocağı')).toBeOnTheScreen();
});

test('a product seen before opens after a restart in airplane mode', async () => {
  const firstRun = openApp(`/product/${drill.id}`);
  await screen.findByText('Estimated ship date');
  await waitFor(() => expect([...device.storage.keys()].join()).toContain(`["product",${drill.id}]`));
  firstRun.unmount();
  serverData.clear();

  setAirplaneMode(server, true);
  openApp(`/product/${drill.id}`);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('Demir Hırdavat')).toBeOnTheScreen();
});
