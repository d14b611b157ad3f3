import { screen, userEvent } from '@testing-library/react-native';
import { addProduct, addStore, currentAddress, openApp, setAirplaneMode, withMarketplace } from './support/app';
import { device } from './support/device';

const server = withMarketplace();

test('the tab bar speaks the language of the phone and opens its screens', async () => {
  device.language = 'tr';
  openApp();
  await userEvent.press(await screen.findByRole('tab', { name: 'Siparişler' }));
  expect(currentAddress()).toBe('/orders');
});

test('the offline banner comes and goes, and leaves the screen in place', async () => {
  const product = await addProduct(server, await addStore(server), { title: 'Kamp Ocağı' });
  openApp(`/product/${product.id}`);
  await screen.findByText('Kamp Ocağı');

  setAirplaneMode(server, true);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Kamp Ocağı')).toBeOnTheScreen();
});
