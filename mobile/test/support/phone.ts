// Stands in for the native modules, and gives every test a freshly installed app.
import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

jest.mock('@react-native-async-storage/async-storage', () => require('./device').limitedStorage);

jest.mock('expo-secure-store', () => {
  const { device } = require('./device');
  return {
    getItemAsync: async (name) => device.keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void device.keychain.set(name, value),
    deleteItemAsync: async (name) => void device.keychain.delete(name),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const { networkListeners } = require('./device').device;
  return {
    configure: jest.fn(),
    addEventListener(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { device } = require('./device');
  const constants = Object.create(actual.default, {
    expoConfig: { get: () => ({ scheme: 'toptan', extra: { serverUrl: device.serverUrl } }) },
  });
  return { ...actual, __esModule: true, default: constants };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: require('./device').device.language }];
  return { getLocales, useLocales: getLocales };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-webview', () => ({ __esModule: true, WebView: 'WebView', default: 'WebView' }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(390, 800),
    measureFirstChildLayout: sized(390, 0),
    measureItemLayout: sized(195, 200),
  };
});

configure({ asyncUtilTimeout: 20_000 });

// Answers from a real server arrive whenever they do, which React would report as updates outside `act`.
const reportError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || reportError(...parts);

afterEach(async () => {
  require('@/lib/server-data').serverData.clear();
  require('@/stores/history').useBrowsingHistory.setState({ searches: [], products: [] });
  require('@/stores/order-tokens').forgetKeptOrders(() => true);
  require('@/stores/language').chooseLanguage('system');
  await require('@/stores/session').endSession();
  for (const store of [require('@/stores/cart').useCart, require('@/stores/checkout').useCheckout])
    store.setState(store.getInitialState());
  require('@/stores/toast').hideToast();
  await require('@/lib/saved-answers').savedAnswers.removeAll();
  require('@tanstack/react-query').onlineManager.setOnline(true);
  require('./device').resetDevice();
});
