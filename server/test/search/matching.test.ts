import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openShop } from './shop';

/** Each query finds exactly these titles, without a correction, whatever else the shop sells. */
async function expectFinds(cases, others = []) {
  const { search } = await openShop([...new Set([...cases.flatMap(([, ...titles]) => titles), ...others])]);
  for (const [queries, ...titles] of cases) {
    for (const q of [queries].flat()) {
      const { items, correctedQuery } = await search({ q });
      const found = correctedQuery === null ? items.map((item) => item.title).sort() : [];
      expect(found, q).toEqual(titles.toSorted());
    }
  }
}

describe('words', () => {
  it('needs every word, in any order, in the title or the brand', async () => {
    const { titles } = await openShop([{ title: 'Darbeli Matkap', brand: 'Bosch' }, 'Akülü Matkap']);
    expect(await titles('matkap bosch darbeli')).toEqual(['Darbeli Matkap']);
    expect(await titles('bosch akülü')).toEqual([]);
  });

  it('looks in options, category and description for what the title lacks, and ranks that lower', async () => {
    const { titles } = await openShop([
      { title: 'Kırmızı Kupa', stock: 0 },
      { title: 'Sade Kupa', variants: [{ optionLabel: 'Kırmızı', price: 10 }] },
      { title: 'Termos', categoryId: 'camping-gear', description: 'Paslanmaz gövde' },
    ]);
    expect(await titles('kırmızı kupa')).toEqual(['Kırmızı Kupa', 'Sade Kupa']);
    expect(await titles('kırmızı kupa', { sort: 'price_asc' })).toEqual(['Kırmızı Kupa']);
    expect(await titles('sade kırmızı', { sort: 'price_asc' })).toEqual(['Sade Kupa']);
    expect(await titles('kamp termos paslanmaz')).toEqual(['Termos']);
  });

  it('takes için, ve and ile as optional', () =>
    expectFinds([[['ahşap için vida', 'vida ve ahşap', 'ahşap ile vida '], 'Ahşap Vidası']], ['Beton için Dübel']));

  it('finishes the last word at a space, or in a sorted list if it is a word', async () => {
    const { titles } = await openShop(['Doğal Kaynak Su', 'Dana Sucuk']);
    expect(await titles('su')).toEqual(['Doğal Kaynak Su', 'Dana Sucuk']);
    expect(await titles('su ')).toEqual(['Doğal Kaynak Su']);
    for (const sort of ['price_asc', 'price_desc', 'newest']) {
      expect(await titles('su', { sort })).toEqual(['Doğal Kaynak Su']);
      expect(await titles('suc', { sort })).toEqual(['Dana Sucuk']);
    }
  });

  it('counts two-letter words', () =>
    expectFinds(
      [
        ['buğday un', 'Buğday Unu'],
        ['ip ', 'Çamaşır İpi'],
      ],
      ['Aşurelik Buğday', 'İpek Şal'],
    ));

  it('treats no character as an operator', () =>
    expectFinds([
      [['Black & Decker', '"black" -decker'], 'Black & Decker Matkap'],
      ['1/2" vana', 'Küresel Vana 1/2"'],
      ['%100 pamuk', '%100 Pamuk Havlu'],
      [["10'lu", '10’lu', '10lu', '10 lu'], "Sünger 10'lu"],
      [['vida-', '*'], 'Sunta Vidası 4*40'],
      [['\0', '\\', '.*']],
    ]));

  it('keeps a product found at every keystroke of its title', async () => {
    const { add, search, server } = await openShop(['Vana 1', 'Cıvata M8 1 L', 'Su 5 m']);
    const parts = ['Vana', 'Cıvata', 'M80', 'M8', '1', '1 1/2', '3/4"', '3,50', 'x', '*', '25', 'mm', 'L', 'Lastik'];
    const part = fc.constantFrom(...parts, 'ile', 'GSB-13RE', "10'lu", '%100', '1.850', '1½', 'm²', 'IŞIK', '(Su)');
    const gap = fc.constantFrom(' ', ' ', ' ', '', '-', ', ', '/');
    const titles = fc
      .array(fc.tuple(part, gap), { minLength: 1, maxLength: 5 })
      .map((all) => all.flat().join('').trim());
    const foundThroughout = async (title) => {
      const { id } = await add(title);
      for (let typed = 1; typed <= title.length; typed++) {
        const q = title.slice(0, typed);
        const { items, correctedQuery } = await search({ q });
        expect([items.some((item) => item.id === String(id)), correctedQuery], q).toEqual([true, null]);
      }
      await server.db.updateTable('products').set({ active: 0 }).where('id', '=', id).execute();
    };
    await fc.assert(fc.asyncProperty(titles, foundThroughout), { numRuns: Number(process.env.PROPERTY_RUNS ?? 80) });
  });
});

describe('Turkish', () => {
  it('ignores letter case and Turkish letters', () =>
    expectFinds([
      [['isitici', 'ISITICI', 'ısıtıcı', 'İSİTİCİ'], 'Isıtıcı'],
      [['philips', 'Phılıps'], 'PHILIPS Ampul'],
      [['corek', 'çörek'.normalize('NFD')], 'Çörek Otu'],
    ]));

  it('matches endings and softened consonants both ways', () =>
    expectFinds([
      [['bardak ', 'bardağı ', 'bardaklar ', 'bardakları '], 'Cam Bardak', 'Çay Bardağı', 'Renkli Bardaklar'],
      [['kitap ', 'kitabı '], 'Kitap Ayracı', 'Boyama Kitabı'],
      [['su ', 'suyu '], 'Su', 'Maden Suyu'],
      ['mutfakta ', 'Mutfak Rafı'],
    ]));

  it('does not take another word for an ending', () =>
    expectFinds(
      [
        ['kale ', 'Kale Kilit'],
        ['kalem ', 'Kurşun Kalem'],
        ['tuz ', 'Kaya Tuzu'],
        ['kap ', 'Saklama Kabı'],
        ['kapı ', 'Kapı Kolu', 'Bahçe Kapısı'],
      ],
      ['Tuzluk'],
    ));

  it('finds words that are joined or split', () =>
    expectFinds(
      [[['zeytin yağı', 'zeytinyağı', 'zeytinyagi '], 'Sızma Zeytinyağı', 'Riviera Zeytin Yağı']],
      ['Zeytin'],
    ));
});

describe('numbers', () => {
  it('reads sizes and units in any spelling', () =>
    expectFinds(
      [
        [['3,5x25', '3.5 x 25', '3.5*25', '3,5×25 mm'], 'Vida 3,5x25', 'Vida 3.5 X 25 mm', 'Vida 3.50*25'],
        [['5lt', '5 L', '5 litre', '5 litrelik'], 'Deterjan 5lt', 'Su 5 L', 'Yağ 5 Litre'],
        [["8'lik dübel", '8 lik dubel'], 'Dübel 8 mm', 'Dübel 8 LİK'],
        [['500 ml', '0,5 L'], 'Kolonya 500ml', 'Ayran 0,5 L'],
        [['1850 ml', '1,85 lt'], 'Çamaşır Suyu 1.850 Ml'],
        [['30x40', '30 cm x 40 cm'], 'Tepsi 30cmx40cm', 'Tahta 30x40 cm'],
      ],
      ['Vida 25x3,5', 'Un 5 kg', 'Şurup 50 ml', 'Bidon 2,5 L'],
    ));

  it('finds a model number however it is cut', () =>
    expectFinds([[['gsb13re', 'gsb 13', '13re', 'GSB-13 RE'], 'Matkap GSB-13RE']], ['Matkap GSB-16RE']));

  it('keeps a number bound to its unit and its place', () =>
    expectFinds(
      [
        [['M8', 'm8 '], 'Cıvata M8', 'Somun M8 M10'],
        [['8M', '8 metre'], 'Hortum 8M'],
        [['1/2', 'vana ½', '1/2 inç'], 'Vana 1/2"'],
        ['1 1/2', 'Vana 1 1/2"'],
      ],
      ['Cıvata M80'],
    ));

  it('never corrects digits', async () => {
    const { search } = await openShop(['Isıtıcı 1800W']);
    for (const q of ['1500W', 'ısıtıcı 1500 w', 'ısıtcı 1500W']) {
      expect(await search({ q })).toMatchObject({ total: 0, correctedQuery: null, suggestedQuery: null });
    }
  });

  it('finds by barcode only the products that bear it, showing the pack that does', async () => {
    const pack = { optionLabel: 'Koli', price: 90, barcode: '18690000000012' };
    const { titles, search } = await openShop([
      { title: 'Çay', barcode: '8690000000015', variants: [{ price: 10, barcode: null }, pack] },
      { title: 'Aynı Çay', barcode: '8690000000015' },
      { title: 'Gizli Çay', barcode: '8690000000015', active: 0 },
      { title: 'Etiket 8690000000015', barcode: '012345678905' },
    ]);
    expect(await titles('8690000000015')).toEqual(['Aynı Çay', 'Çay']);
    expect(await titles('8690000000016')).toEqual([]);
    expect(await titles('0012345678905')).toEqual(['Etiket 8690000000015']);
    expect((await search({ q: pack.barcode })).items).toMatchObject([{ title: 'Çay', price: 90 }]);
  });
});
