import { expect, test } from 'vitest';
import { addProduct } from '../support/seed';
import { startImporting } from './lists';

test('an empty brand is filled where the title opens with a known brand that is no everyday word', async () => {
  const shop = await startImporting();
  await addProduct(shop, shop.store, { title: 'Avuç Taşlama', brand: 'Torkan' });
  const rows = [
    ['TORKAN Matkap', '', 'Torkan'],
    ['Torkanlar Pense', '', ''],
    ['Tepsi', 'Ak Yıldız', 'Ak Yıldız'],
    ['Ak Yildiz Tava', '', 'Ak Yıldız'],
    ['Zımba', 'Lamba', 'Lamba'],
    ['Lamba Duyu', '', ''],
    ['Şarjlı Lamba', '', ''],
    ['Kaşık', 'Jumbo', 'Jumbo'],
    ['Jumbo Çöp Torbası', '', ''],
  ];
  const list = ['title,brand,category,price', ...rows.map(([title, brand]) => `${title},${brand},hardware,5`)];
  expect(await shop.load(list)).toMatchObject({ brandsFilled: 2 });
  expect((await shop.catalogue()).slice(1).map((row) => row.brand)).toEqual(rows.map((row) => row[2]));

  await shop.forbidWrites();
  expect(await shop.load(list)).toMatchObject({ code: 0, brandsFilled: 0 });
});

test('a stored brand is not replaced by one from the title', async () => {
  const shop = await startImporting();
  await addProduct(shop, shop.store, { title: 'Matkap', brand: 'Torkan' });
  await addProduct(shop, shop.store, { title: 'Torkan Uyumlu Akü', brand: 'Ustamo' });
  expect(await shop.load(['title,price', 'Torkan Uyumlu Akü,7'])).toMatchObject({
    brandsFilled: 0,
    variantsUpdated: 1,
  });
  expect((await shop.catalogue())[1].brand).toBe('Ustamo');
});
