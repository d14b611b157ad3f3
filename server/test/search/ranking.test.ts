import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openShop } from './shop';

// Ties go to the newest product, so what should win is added first.
it.each([
  ['matkap', ['Profesyonel Darbeli Akülü Matkap 18 V'], ['Matkap Ucu', 'Matkap Uç Seti', 'Matkap için Mandren']],
  ['çay', ['Rize Turist Siyah Çay 1 kg', 'Ada Çayı'], ['Çay Kaşığı', 'Çay Kaşık', 'KAŞIK ÇAY', 'Çay Saklama Kutusu']],
  ['yağ', ['Rafine Ayçiçek Yağı 5 L', 'Sıvı Yağ'], ['Yağ Çözücü', 'Yağ Sökücü Sprey', 'Yağlı Boya']],
  ['mangal', ['Katlanır Ayaklı Piknik Mangalı', 'Döküm Mangal'], ['Mangal Maşası', 'Mangal Maşa', 'MAŞA MANGAL']],
])('puts %s itself before what is made for it', async (q, things, accessories) => {
  const { titles } = await openShop([...things, ...accessories]);
  const found = await titles(q);
  expect(found).toHaveLength(things.length + accessories.length);
  expect(found.slice(0, things.length).sort()).toEqual(things.toSorted());
});

it('puts the exact spelling first', async () => {
  const { titles } = await openShop(['Uzun Çelik Maşa', 'Katlanır Masa']);
  expect(await titles('maşa')).toEqual(['Uzun Çelik Maşa', 'Katlanır Masa']);
  expect(await titles('masa')).toEqual(['Katlanır Masa', 'Uzun Çelik Maşa']);
});

it('puts words that stand together, and the typed unit, first', async () => {
  const { titles } = await openShop(['Büyük Cam Kavanoz 500 ml', 'Cam Kapaklı Kavanoz 0,5 L']);
  expect((await titles('cam kavanoz'))[0]).toBe('Büyük Cam Kavanoz 500 ml');
  expect((await titles('500 ml'))[0]).toBe('Büyük Cam Kavanoz 500 ml');
});

it('marks sold-out products, and sinks them under relevance only', async () => {
  const { search, titles } = await openShop([
    { title: 'İnce Belli Çay Bardağı', price: 20 },
    { title: 'Bardak', price: 10, stock: 0 },
  ]);
  expect((await search({ q: 'bardak' })).items.map((item) => item.inStock)).toEqual([true, false]);
  expect((await search()).items.map((item) => item.inStock)).toEqual([true, false]);
  for (const sort of ['price_asc', 'newest']) expect((await titles('bardak', { sort }))[0]).toBe('Bardak');
});

it('pages through every match once, though each page reads only the titles that can reach it', async () => {
  const word = fc.constantFrom('Tava', 'Tavası', 'Tavan', 'Tabak', 'Kapağı', 'Çelik', 'için', 'Seti', '20 cm');
  const product = fc.record({
    title: fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(' ')),
    categoryId: fc.constantFrom('kitchenware', 'camping-gear'),
    description: fc.constantFrom('', 'tava'),
    stock: fc.nat(3),
  });
  const { search } = await openShop(fc.sample(product, 250));
  for (const q of ['ta', 'tava', 'tava ', 'çelik ta', 'tava için', '20 cm tava']) {
    const { total } = await search({ q });
    const ids = new Set();
    for (let page = 1; page <= Math.ceil(total / 20); page++) {
      for (const { id } of (await search({ q, page })).items) ids.add(id);
    }
    expect(total, q).toBeGreaterThan(20);
    expect(ids.size, q).toBe(total);
  }
});
