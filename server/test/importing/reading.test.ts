import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { formatLira } from '@toptan/contract/money';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { MAX_FILE_BYTES, MAX_ROWS } from '../../src/importing/list/sheet';
import { startImporting } from './lists';

const HEADER = ['Stok Kodu', 'Ürün Adı', 'Marka', 'Kategori', 'Fiyat', 'Stok', 'Barkod'];
const VALVE = ['A-1', 'Küresel Vana 1/2"', 'Akarsel', 'Yapı Malzemeleri', '7.636,86 ₺', '1.200', '8690504012345'];
const GLASS = ['77', 'Işıklı Çay Bardağı', '', 'ZÜCCACİYE', '159,12', '0', ''];
const ROWS = [HEADER, VALVE, GLASS];
const MEANT = [
  {
    sku: 'A-1',
    title: 'Küresel Vana 1/2"',
    brand: 'Akarsel',
    categoryId: 'building-materials',
    price: 763_686,
    stock: 1200,
    barcode: '8690504012345',
  },
  {
    sku: '77',
    title: 'Işıklı Çay Bardağı',
    brand: '',
    categoryId: 'kitchenware',
    price: 15_912,
    stock: 0,
    barcode: null,
  },
];

const lines = (rows, separator = ';') => rows.map((row) => row.join(separator));
const quote = (cell) => `"${cell.replaceAll('"', '""')}"`;

describe('the same list, saved another way', () => {
  test.each(
    Object.entries({
      semicolons: lines(ROWS),
      tabs: lines(ROWS, '\t'),
      'quoted cells and commas': lines(
        ROWS.map((row) => row.map(quote)),
        ',',
      ),
      'spaces after the commas': lines(
        ROWS.map((row) => row.map(quote)),
        ', ',
      ),
      'a byte order mark and CRLF': `\uFEFF${lines(ROWS).join('\r\n')}\r\n`,
      "Excel's sep= line": ['sep=;', ...lines(ROWS)],
      'a title, empty rows and a total': [
        'Örs, Ocak fiyat listesi',
        '',
        ...lines([HEADER, [], VALVE, ['', '', ''], GLASS]),
        ';TOPLAM;;;7.795,98',
      ],
      'the header repeated and a remark': [...lines([HEADER, VALVE, HEADER, GLASS]), 'Fiyatlara KDV dahildir.'],
      'extra columns': lines(ROWS.map((row, place) => ['', place ? 'x' : 'Raf', ...row, place ? '5' : 'Alış Fiyatı'])),
      'headings in capitals with units': [
        'STOK KODU;URUN ADI;MARKA;KATEGORİ;Birim Fiyat (TL, KDV Dahil);Stok (adet);BARKOD NO',
        ...lines([VALVE, GLASS]),
      ],
      'English headings and numbers': [
        'sku,title,brand,category,price,stock,barcode',
        'A-1,Küresel Vana 1/2",Akarsel,building-materials,"7,636.86","1,200",8690504012345.0',
        '77.0,Işıklı Çay Bardağı,-,Kitchenware,159.11999999999998,0.0,',
      ],
      'codes kept as text': lines([
        HEADER,
        VALVE.with(6, "'8690504012345"),
        GLASS.with(0, '="77"').with(4, '1,5912E+02'),
      ]),
      'a row given twice': lines([...ROWS, VALVE]),
    }),
  )('%s', async (_, content) => {
    const { load, catalogue } = await startImporting();
    expect(await load(content)).toMatchObject({ code: 0 });
    expect(await catalogue()).toMatchObject(MEANT);
  });

  test('a workbook with numbers as numbers, after a sheet of notes', async () => {
    const { loadWorkbook, catalogue } = await startImporting();
    const list = [
      ['Fiyat listesi'],
      [],
      HEADER,
      [...VALVE.slice(0, 4), 7636.86, 1200, 8690504012345],
      [77, ...GLASS.slice(1, 4), 159.11999999999998, 0],
    ];
    expect(await loadWorkbook({ Notlar: [['Merhaba']], Liste: list })).toMatchObject({ code: 0 });
    expect(await catalogue()).toMatchObject(MEANT);
  });

  test.each(['windows-1254', 'utf-16le'])('%s is named as the cause, and read when asked for', async (encoding) => {
    const { load, catalogue } = await startImporting();
    const bytes = iconv.encode(lines(ROWS).join('\r\n').replace('₺', 'TL'), encoding, { addBOM: true });
    expect((await load(bytes)).err).toMatch(new RegExp(`not UTF-8.*--encoding ${encoding}`));
    expect(await load(bytes, '--encoding', encoding)).toMatchObject({ code: 0 });
    expect(await catalogue()).toMatchObject(MEANT);
  });

  test('any price, as either language writes it', async () => {
    const { load, catalogue } = await startImporting();
    const prices = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 20, maxLength: 20 });
    await fc.assert(
      fc.asyncProperty(prices, fc.constantFrom('tr', 'en'), async (amounts, language) => {
        const all = [150, 125_000, ...amounts];
        await load([
          'title;category;price',
          ...all.map((kurus, place) => `Ürün ${place};food;${formatLira(kurus, language)}`),
        ]);
        expect((await catalogue()).map((row) => row.price)).toEqual(all);
      }),
      { numRuns: 15 },
    );
  });
});

describe('a fault is named by its line, and nothing is written', () => {
  test.each([
    [4, '', /price is empty/],
    [4, '0', /price "0" is not an amount in lira above 0/],
    [4, '$12', /price "\$12"/],
    [4, '12,3456', /at most two decimals/],
    [4, '99.000.000,00', /price is above 10000000$/],
    [5, '-3', /stock "-3" is not a whole number/],
    [5, '2,5', /stock "2,5" is not a whole number/],
    [5, '#YOK', /spreadsheet error #YOK/],
    [6, '8,69E+12', /cut the barcode to 8,69E\+12/],
    [3, 'Oyuncak', /category "Oyuncak" is none of Hırdavat/],
    [3, '', /needs a category.*--category/],
    [6, '9'.repeat(65), /barcode is over 64 characters/],
    [1, 'Ã‡ay BardaÄŸÄ±', /garbled by a wrong encoding/],
    [1, 'Çay\u001b[32m', /control character/],
    [1, '"Çay', /never closed/],
    [0, 'a-1', /same sku as line 2 but another title/],
  ])('cell %i as %j', async (place, cell, cause) => {
    const { load, forbidWrites } = await startImporting();
    await forbidWrites();
    const { code, faults, err } = await load(lines([HEADER, VALVE, [], GLASS.with(place, cell)]));
    expect({ code, faults }).toEqual({ code: 1, faults: [{ line: 4, cause: expect.stringMatching(cause) }] });
    expect(err).toMatch(/^Line 4: .*\nNothing was imported\.$/);
  });

  test('lines count the breaks inside cells, and like faults are told together', async () => {
    const { load } = await startImporting();
    const { err } = await load([
      'title,category,price,description',
      'Un,food,5,"bir\r\niki"',
      'Tuz,food,,',
      'Su,food,,',
    ]);
    expect(err).toContain('Lines 4, 5: the price is empty');
  });

  test('cells shifted by an unquoted comma or swallowed by a quotation mark', async () => {
    const { load } = await startImporting();
    const header = 'title,category,price,stock,barcode';
    expect((await load([header, 'Un,food,12,50,7,'])).err).toMatch(/Line 2: the row has more cells/);
    expect((await load([header, '"Un,food,12,7,', 'Vana 1/2",food,5,1,'])).err).toMatch(/Line 2: .*runs on/);
  });

  test('prices in another currency', async () => {
    const { load } = await startImporting();
    const { faults } = await load(['Ürün Adı;Kategori;Fiyat;Döviz', 'Un;Gıda;5;TL', 'Tuz;Gıda;5;USD']);
    expect(faults).toEqual([{ line: 3, cause: 'the price is in "USD", not in lira' }]);
  });

  test("a workbook's date, and its number with three decimals", async () => {
    const { loadWorkbook } = await startImporting();
    const date = { value: new Date('2027-02-01'), format: 'd/m' };
    const rows = [['title', 'category', 'price', 'option'], [], ['Vana', 'food', 5, date], ['Un', 'food', 1.234]];
    expect((await loadWorkbook({ Liste: rows })).err).toMatch(
      /Line 3: .*option into a date.*\nLine 4: the price "1.234"/,
    );
  });
});

describe('what the list leaves open', () => {
  test('1.250 is refused until --decimal tells what it is', async () => {
    const { load, catalogue } = await startImporting();
    const list = ['title;category;price', 'Un;food;1.250', 'Tuz;food;75'];
    expect((await load(list)).err).toMatch(/Line 2: the price "1.250" is ambiguous: 1250 or 1.25\?.*--decimal/);
    await load(list, '--decimal', 'comma');
    expect((await catalogue())[0].price).toBe(125_000);
    await load(list, '--decimal', 'point');
    expect((await catalogue())[0].price).toBe(125);
  });

  test('a stock of 12,000 beside prices with a decimal comma is twelve', async () => {
    const { load, catalogue } = await startImporting();
    await load(['title;category;price;stock', 'Un;food;7,50;12,000']);
    expect(await catalogue()).toMatchObject([{ price: 750, stock: 12 }]);
  });

  test.each(['Fiyat;Toptan Fiyat', 'Fiyat (KDV hariç);Bayi', 'Fiyat (USD);Bayi'])(
    'the headings %s need --column',
    async (headings) => {
      const { load, catalogue } = await startImporting();
      const list = [`Ürün Adı;Kategori;${headings}`, 'Un;Gıda;9;7'];
      expect((await load(list)).err).toContain('--column price=HEADING');
      const [other, chosen] = headings.split(';');
      expect(await load(list, '--column', `price=${chosen}`)).toMatchObject({ code: 0, ignoredColumns: [other] });
      expect(await catalogue()).toMatchObject([{ price: 700 }]);
    },
  );

  test('a workbook with two lists needs --sheet', async () => {
    const { loadWorkbook, catalogue } = await startImporting();
    const sheets = { Aralık: [HEADER, VALVE], Şubat: [HEADER, GLASS] };
    expect((await loadWorkbook(sheets)).err).toMatch(/"Aralık", "Şubat".*--sheet/);
    await loadWorkbook(sheets, '--sheet', 'subat');
    expect(await catalogue()).toMatchObject([MEANT[1]]);
  });
});

test('a file that is no list, or past the limits, is refused whole', async () => {
  const { write, importFile, load } = await startImporting();
  const huge = write('', 'huge.csv');
  truncateSync(huge, MAX_FILE_BYTES + 1);
  expect((await importFile(huge)).err).toMatch(/over \d+ MB/);
  expect((await load('\n'.repeat(MAX_ROWS + 1))).err).toMatch(/over [\d,]+ rows/);
  expect((await load(','.repeat(5000))).err).toMatch(/Line 1: .*over \d+ cells/);
  expect((await importFile('nowhere.csv')).err).toBe('No such file: nowhere.csv');
  expect((await importFile(write('x', 'old.xls'))).err).toContain('Save it as .xlsx or CSV');
  expect((await importFile(write('x', 'broken.xlsx'))).err).toContain('not a readable .xlsx');
  expect((await load('')).err).toBe('The file is empty.');
  expect((await load(['Un;5', 'Tuz;7'])).err).toContain('Found no header');
  expect((await load(lines([HEADER]))).err).toContain('no products');
});

test('a workbook that would unpack past the limit is refused unopened', async () => {
  const { loadWorkbook, importFile, write, folder } = await startImporting();
  await loadWorkbook({ Liste: ROWS });
  const zip = readFileSync(join(folder, 'list.xlsx'));
  zip.writeUInt32LE(MAX_FILE_BYTES, zip.lastIndexOf('PK\x01\x02') + 24);
  expect((await importFile(write(zip, 'huge.xlsx'))).err).toMatch(/over \d+ MB unpacked/);
});

test('no-break spaces are stored as spaces, and a stock with the decimal mark is told so', async () => {
  const shop = await startImporting();
  const list = (stock) => ['title;category;price;stock', `Çekiç\u00A0500\u202Fg;hardware;35,50;${stock}`];
  expect((await shop.load(list('2,400'))).err).toContain(`"," is the list's decimal mark`);
  await shop.load(list('2.400'));
  expect(await shop.catalogue()).toMatchObject([{ title: 'Çekiç 500 g', stock: 2400 }]);
});
