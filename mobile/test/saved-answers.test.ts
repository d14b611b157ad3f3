import { waitFor } from '@testing-library/react-native';
import { deviceStorage } from '@/lib/device-storage';
import { listKey, productKey } from '@/lib/query-keys';
import { savedAnswers } from '@/lib/saved-answers';
import { serverData } from '@/lib/server-data';
import { device, storedBytes } from './support/device';

const page = (at) => ({
  items: Array.from({ length: 20 }, (_, id) => ({ id, title: `Işıklı Çelik Şömine ${at} `.repeat(22) })),
});

async function see(queryKey, answer) {
  await serverData.fetchQuery({ queryKey, queryFn: async () => answer, gcTime: Infinity });
  await new Promise((resume) => setTimeout(resume, 1));
}

/** What a query shows after a restart without signal. */
function afterRestart(queryKey) {
  serverData.clear();
  return serverData
    .fetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('offline')), gcTime: Infinity })
    .catch(() => undefined);
}

test("after 600 lists the cache is well inside Android's limit, and old lists went before older products", async () => {
  await deviceStorage.setItem('cart', 'three lines');
  await see(productKey(1), { title: 'Matkap' });
  for (let at = 0; at < 600; at++) await see(listKey(at), page(at));

  expect(600 * Buffer.byteLength(JSON.stringify(page(0)))).toBeGreaterThan(device.storageLimit);
  expect(storedBytes()).toBeLessThan(device.storageLimit / 2);
  expect(await afterRestart(listKey(599))).toEqual(page(599));
  expect(await afterRestart(listKey(0))).toBeUndefined();
  expect(await afterRestart(productKey(1))).toEqual({ title: 'Matkap' });
  expect(await deviceStorage.getItem('cart')).toBe('three lines');
});

test('a cache full of products still takes a new list', async () => {
  for (let id = 0; id < 200; id++) await see(productKey(id), page(id));
  await see(listKey('first'), page(1));
  await see(listKey('second'), page(2));
  expect(await afterRestart(listKey('first'))).toEqual(page(1));
});

test('a new run finds what the last one saved, and keeps one copy of it', async () => {
  await savedAnswers.setItem('query-["list","a:1"]', 'old');
  await savedAnswers.setItem('query-["list","a:1"]', 'new');
  const AsyncStorage = require('@react-native-async-storage/async-storage');
  let restarted;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    restarted = require('@/lib/saved-answers').savedAnswers;
  });
  expect(await restarted.getItem('query-["list","a:1"]')).toBe('new');
  expect([...device.storage.values()]).not.toContain('old');
});

test('an answer too large for one entry is shown but not saved', async () => {
  await see(productKey(1), { text: 'ş'.repeat(1_500_000) });
  expect(serverData.getQueryData(productKey(1)).text).toHaveLength(1_500_000);
  expect(storedBytes()).toBeLessThan(1000);
});

test('on a full phone, answers still arrive and the cache gives way to the cart', async () => {
  await see(listKey(1), page(1));
  await waitFor(() => expect(storedBytes()).toBeGreaterThan(1000));
  device.storageLimit = storedBytes();

  await see(listKey(2), page(2));
  expect(serverData.getQueryData(listKey(2))).toEqual(page(2));
  await deviceStorage.setItem('cart', 'three lines');
  expect(device.storage.get('cart')).toBe('three lines');
});

test('a damaged entry is passed over', async () => {
  await savedAnswers.setItem('query-["product",1]', '{"state":');
  await see(productKey(1), { title: 'Matkap' });
  expect(serverData.getQueryData(productKey(1))).toEqual({ title: 'Matkap' });
});
