import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fetchOwnProduct, sendPhoto } from '@/api/endpoints/seller-products';
import { RouteFailure } from '@/api/failure';
import { addMember, addStore, openApp, setAirplaneMode, signInAs, withMarketplace } from './support/app';
import { press, type } from './support/user';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
// Only a phone can read a picked file from its address. The browser tests upload real ones.
jest.mock('@/api/endpoints/seller-products', () => ({
  ...jest.requireActual('@/api/endpoints/seller-products'),
  sendPhoto: jest.fn(),
}));

const server = withMarketplace();
const picker = jest.mocked(ImagePicker);
const upload = jest.mocked(sendPhoto);
const picked = (...names) => ({ canceled: false, assets: [...names].map((name) => ({ uri: `file:///${name}.jpg` })) });
const button = (name) => screen.getByRole('button', { name });

let seller;
beforeEach(async () => {
  [upload, picker.launchCameraAsync, picker.launchImageLibraryAsync].forEach((mock) => mock.mockReset());
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  seller = await addMember(server, { storeId: (await addStore(server)).id });
  await signInAs(seller);
  openApp('/seller/product/new');
  await screen.findByText('0 / 8');
});

test('camera and library fill eight places and no more, and backing out adds nothing', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null }).mockResolvedValueOnce(picked('a'));
  await press('Take photo');
  expect(screen.getByText('0 / 8')).toBeOnTheScreen();
  await press('Take photo');
  await screen.findByText('1 / 8');

  picker.launchImageLibraryAsync.mockResolvedValue(picked(...'bcdefghij'));
  await press('From library');
  await screen.findByText('8 / 8');
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 7 }));
  expect(button('Take photo')).toBeDisabled();
  await press('Remove photo 3');
  expect(button('Take photo')).toBeEnabled();
});

test.each([
  ['Take photo', 'requestCameraPermissionsAsync', 'launchCameraAsync', 'Camera access is off.'],
  ['From library', 'requestMediaLibraryPermissionsAsync', 'launchImageLibraryAsync', 'Photo library access is off.'],
])('%s without permission leads to the settings', async (label, request, launch, notice) => {
  jest.mocked(Linking.openSettings).mockClear();
  picker[request].mockResolvedValue({ granted: false });
  await press(label);
  await screen.findByText(notice);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(picker[launch]).not.toHaveBeenCalled();
});

test('a camera that fails says so', async () => {
  picker.launchCameraAsync.mockRejectedValue(new Error('No camera'));
  await press('Take photo');
  expect(await screen.findByText(/The photo couldn't be added/)).toBeOnTheScreen();
});

test('a failed upload keeps the form, and a retry sends only what is left', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked('a', 'b'));
  const accept = (id) => fetchOwnProduct(id);
  upload.mockImplementation(accept).mockImplementationOnce(accept).mockRejectedValueOnce(new RouteFailure('server'));
  await press('From library');
  await screen.findByText('2 / 8');
  await type('Title', 'Çelik Termos');
  await press('Kitchenware', 'radio');
  await type('Price (₺)', '249,90');
  await type('Stock', '5');
  await press('Save');

  await screen.findByText(/The product is saved, but not all of its photos/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Çelik Termos');
  await press('Try again');
  await screen.findByText('5 in stock');
  expect(upload.mock.calls.map(([, { uri }]) => uri)).toEqual(['file:///a.jpg', 'file:///b.jpg', 'file:///b.jpg']);
  expect((await seller.get('/seller/products')).body.items).toMatchObject([{ variants: [{ price: 249.9, stock: 5 }] }]);
});

test('saving needs a connection', async () => {
  setAirplaneMode(server, true);
  await screen.findByText('Needs connection');
  expect(button('Save')).toBeDisabled();
});
