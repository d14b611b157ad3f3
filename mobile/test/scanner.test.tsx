import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addProduct, addStore, openApp, setAirplaneMode, withMarketplace } from './support/app';

let mockGranted;
jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions: () => [{ granted: mockGranted }, jest.fn(), jest.fn()],
}));

const server = withMarketplace();

beforeAll(async () => {
  const [one, other] = [await addStore(server), await addStore(server)];
  await addProduct(server, one, { title: 'Koli Bandı', barcode: '8690000000012' });
  await addProduct(server, one, { title: 'Zımba Teli', barcode: '8690000000029' });
  await addProduct(server, other, { title: 'Zımba Teli 24/6', barcode: '8690000000029' });
});
beforeEach(() => void (mockGranted = true));

async function openScanner() {
  openApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Scan a barcode' }));
}

const scan = async (data) => fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'ean13', data });

test('an unknown barcode says so, and one that a single product bears opens it', async () => {
  await openScanner();
  await scan('8690000000036');
  expect(await screen.findByText('No product has the barcode 8690000000036')).toBeOnTheScreen();
  await scan('8690000000012');
  expect(await screen.findByRole('heading', { name: 'Koli Bandı' })).toBeOnTheScreen();
});

test('a barcode that several products bear lists them', async () => {
  await openScanner();
  await scan('8690000000029');
  expect(await screen.findByText('2 results')).toBeOnTheScreen();
  expect(screen.getByText('Zımba Teli 24/6')).toBeOnTheScreen();
});

test('a scan without signal can be tried again', async () => {
  await openScanner();
  setAirplaneMode(server, true);
  await scan('8690000000012');
  await screen.findByText('Needs connection');
  setAirplaneMode(server, false);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('heading', { name: 'Koli Bandı' })).toBeOnTheScreen();
});

test('a denied camera leads to the settings', async () => {
  mockGranted = false;
  await openScanner();
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});
