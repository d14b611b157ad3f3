import { CATEGORY_IDS } from '@toptan/contract/categories';
import { formatLira } from '@toptan/contract/money';
import fc from 'fast-check';
import { paramsFromSearch, searchFromParams } from '@/lib/search-address';
import { readPriceBound } from '@/lib/search-filters';

const SEEDED = { seed: 1, numRuns: 300 };
const price = fc.integer({ min: 0, max: 1_000_000_000 });

test('a search survives the trip through an address', () => {
  const text = fc.string({ minLength: 1, unit: 'grapheme', maxLength: 10 });
  const search = fc.record(
    {
      q: text,
      minPrice: price,
      brand: fc.array(text, { minLength: 1, maxLength: 3 }),
      categoryId: fc.constantFrom(...CATEGORY_IDS),
      inStock: fc.constant(true),
      sort: fc.constantFrom('price_asc', 'newest'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(search, (each) => void expect(searchFromParams(paramsFromSearch(each))).toEqual(each)),
    SEEDED,
  );
});

test('any price that the app prints can be typed back as a bound', () => {
  const language = fc.constantFrom('tr', 'en');
  fc.assert(
    fc.property(price, language, (kurus, spoken) => readPriceBound(formatLira(kurus, spoken)) === kurus),
    SEEDED,
  );
});

test.each([
  ['1.250,50', 125_050],
  ['1250.5', 125_050],
  [' ', undefined],
  ['-5', null],
  ['12,34,5', null],
  ['99999999999', null],
])('the bound "%s" is read as %s', (typed, kurus) => expect(readPriceBound(typed)).toBe(kurus));
