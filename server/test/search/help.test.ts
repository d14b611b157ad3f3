import { describe, expect, it } from 'vitest';
import { copies, openShop } from './shop';

describe('typos', () => {
  it('corrects what finds nothing, and says so', async () => {
    const { search } = await openShop(['Darbeli Matkap', 'Yemek Takımı', 'Cilt Bakımı', 'Yumuşatıcı']);
    const corrections = {
      matkpa: 'matkap',
      'darbli mattkap ': 'darbeli matkap ',
      'yemek bakımı': 'yemek takımı',
      'cilt yakımı': 'cilt bakımı',
      yumsatci: 'yumuşatıcı',
      yumsuat: 'yumuşatıcı',
    };
    for (const [q, correctedQuery] of Object.entries(corrections)) {
      expect(await search({ q }), q).toMatchObject({ total: 1, correctedQuery });
    }
    expect(await search({ q: 'matkap' })).toMatchObject({ correctedQuery: null, suggestedQuery: null });
  });

  it('keeps a stray few, and offers the spelling that finds many', async () => {
    const { search } = await openShop([...copies(2, 'Aliminyum Folyo'), ...copies(12, 'Alüminyum Profil')]);
    expect(await search({ q: 'aliminyum' })).toMatchObject({
      total: 2,
      correctedQuery: null,
      suggestedQuery: 'alüminyum',
    });
    expect(await search({ q: 'alüminyum' })).toMatchObject({ total: 12, suggestedQuery: null });
  });

  it('offers the likelier word when a slip reads as a form of a common one', async () => {
    const { search } = await openShop(['Kalp Kek Süsü', ...copies(25, 'Kalp Yastık'), ...copies(8, 'Kek Kalıbı')]);
    expect(await search({ q: 'kek kalbı' })).toMatchObject({ total: 1, suggestedQuery: 'kek kalıbı' });
  });

  it('does not correct because a filter emptied the list', async () => {
    const { search } = await openShop([
      { title: 'Kase', price: 10 },
      { title: 'Kasa', price: 900 },
    ]);
    expect(await search({ q: 'kase', minPrice: 500 })).toMatchObject({ total: 0, correctedQuery: null });
  });

  it('learns no word from a product that buyers cannot see', async () => {
    const { search, suggest, server } = await openShop([{ title: 'Matkap', brand: 'Matsan' }]);
    expect((await search({ q: 'matkpa' })).correctedQuery).toBe('matkap');
    await server.db.updateTable('products').set({ hidden: 1 }).execute();
    expect((await search({ q: 'matkpa' })).correctedQuery).toBeNull();
    expect(await suggest('mat')).toEqual({ completions: [], brands: [], categories: [] });
  });
});

it('names the one filter, or else the word, that stands between a search and its products', async () => {
  const { search } = await openShop([
    ...copies(2, { title: 'Akülü Matkap', brand: 'Bosch', price: 900 }),
    { title: 'Matkap', brand: 'Makita', price: 100 },
    'Porselen Kase',
  ]);
  const wayOut = async (parameters) => (await search(parameters)).wayOut;
  expect(await wayOut({ q: 'matkap', brand: 'Bosch', maxPrice: 200 })).toEqual({
    drop: 'filter',
    filter: 'price',
    total: 2,
  });
  expect(await wayOut({ q: 'porselen matkap' })).toEqual({ drop: 'word', word: 'porselen', query: 'matkap', total: 3 });
  expect(await wayOut({ q: 'zzzz' })).toBeNull();
  expect(await wayOut({ q: 'matkap' })).toBeNull();
});

it('suggests completions, brands and categories that all lead to products', async () => {
  const { suggest, search } = await openShop([
    ...copies(2, { title: 'Kamp Sandalyesi', brand: 'Kampçı', categoryId: 'camping-gear' }),
    'Katlanır Kamp Masası',
  ]);
  expect(await suggest('kam')).toMatchObject({
    brands: [{ name: 'Kampçı', count: 2 }],
    categories: [{ id: 'camping-gear', count: 2 }],
    completions: ['kamp', 'kamp sandalyesi', 'kamp masası'],
  });
  expect((await suggest('katlanir kamp ')).completions).toEqual(['katlanir kamp masası']);
  expect((await suggest('kozm')).categories).toEqual([]);
  for (const text of ['k', 'kamp s', 'sandalye', 'sandlye']) {
    const { completions } = await suggest(text);
    expect(completions, text).not.toEqual([]);
    for (const q of completions) expect(await search({ q }), q).toMatchObject({ correctedQuery: null, wayOut: null });
  }
});

it("follows the operator's synonyms from the next search on", async () => {
  const { server, titles } = await openShop(['Şarjlı Matkap', 'Akülü Matkap', 'Led El Feneri']);
  expect((await server.cli('synonym', 'add', 'şarjlı', 'akülü')).out).toBe('Synonym 1: şarjlı = akülü');
  await server.cli('synonym', 'add', 'AKÜLÜ,', 'sarjli');
  await server.cli('synonym', 'add', 'el feneri', 'ışıldak');
  expect(await titles('sarjli matkap')).toEqual(['Şarjlı Matkap', 'Akülü Matkap']);
  expect(await titles('akülü')).toEqual(['Akülü Matkap', 'Şarjlı Matkap']);
  expect(await titles('ışıldaklar')).toEqual(['Led El Feneri']);
  expect(JSON.parse((await server.cli('synonym', 'list', '--json')).out)).toHaveLength(2);

  expect((await server.cli('synonym', 'remove', 'akulu')).out).toBe('Removed: şarjlı = akülü');
  expect(await titles('akülü')).toEqual(['Akülü Matkap']);
  expect(await server.cli('synonym', 'remove', '1')).toMatchObject({ code: 1, err: 'No such synonym: 1' });
  for (const phrases of [['tek'], ['çay', 'CAY'], ['çay', '*']]) {
    expect((await server.cli('synonym', 'add', ...phrases)).code).toBe(1);
  }
});
