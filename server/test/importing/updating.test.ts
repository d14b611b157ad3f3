import { describe, expect, test } from 'vitest';
import { addProduct } from '../support/seed';
import { startImporting } from './lists';

const LIST = [
  'sku,title,brand,category,option,price,stock,barcode,description,dispatch_days',
  '01,Çay Bardağı,Camsu,kitchenware,Adet,15.50,10,111,İnce belli,1',
  '02,Demlik,,kitchenware,,240,5,,,',
  '01,,,,Koli,170,4,222,,',
];

async function startWithList() {
  const shop = await startImporting();
  expect(await shop.load(LIST)).toMatchObject({ rows: 3, productsAdded: 2, variantsAdded: 3 });
  return shop;
}

const setStock = ({ db }, id, stock) => db.updateTable('variants').set({ stock }).where('id', '=', id).execute();

test('rows with one sku become one product that buyers can open', async () => {
  const { get, catalogue } = await startWithList();
  const [glass, carton, pot] = await catalogue();
  expect((await get(`/products/${glass.id}`)).body).toMatchObject({
    title: 'Çay Bardağı',
    description: 'İnce belli',
    dispatchDays: 1,
    barcode: '111',
    variants: [
      { optionLabel: 'Adet', price: 15.5, stock: 10 },
      { optionLabel: 'Koli', price: 170, stock: 4 },
    ],
  });
  expect([glass.variantBarcode, carton.variantBarcode]).toEqual([null, '222']);
  expect(pot).toMatchObject({ optionLabel: 'Adet', dispatchDays: 2, brand: '' });
});

test('a second run writes nothing', async () => {
  const { load, forbidWrites } = await startWithList();
  await forbidWrites();
  expect(await load(LIST)).toMatchObject({ code: 0, productsUnchanged: 2, variantsUpdated: 0 });
});

test('a dry run tells what the real one then does', async () => {
  const { load, catalogue } = await startWithList();
  const [list, before] = [
    [...LIST.with(2, '02,Demlik,,kitchenware,,250,5,,,'), '03,Cezve,,kitchenware,,90,,,,'],
    await catalogue(),
  ];
  const dry = await load(list, '--dry-run');
  expect(await catalogue()).toEqual(before);
  expect(dry).toMatchObject({ productsAdded: 1, productsUpdated: 1, productsUnchanged: 1, variantsWithoutStock: 1 });
  expect(await load(list)).toEqual({ ...dry, dryRun: false });
});

test('a missing column, an empty cell and --category leave stored values alone', async () => {
  const { load, catalogue } = await startWithList();
  const [glass, ...rest] = await catalogue();
  await load(['Stok Kodu;Marka;Stok;Fiyat', '01;;;16'], '--category', 'gida', '--stock', '99');
  expect(await catalogue()).toEqual([{ ...glass, price: 1600 }, ...rest]);
});

test('a list of cartons alone keeps the barcode of the product', async () => {
  const { load, catalogue } = await startWithList();
  await load(['sku,option,price,barcode', '01,KOLİ,170,333']);
  expect((await catalogue())[1]).toMatchObject({ optionLabel: 'Koli', barcode: '111', variantBarcode: '333' });
});

describe('stock', () => {
  test('stays where the figure is the one last imported, and follows a new figure', async () => {
    const shop = await startWithList();
    await setStock(shop, (await shop.catalogue())[0].variantId, 7);
    await shop.load(['sku,option,price,stock', '01,Adet,16,10']);
    expect((await shop.catalogue())[0]).toMatchObject({ price: 1600, stock: 7 });
    await shop.load(['sku,option,price,stock', '01,Adet,16,20']);
    expect((await shop.catalogue())[0].stock).toBe(20);
  });

  test('of a new variant without a figure is 0, or what --stock says', async () => {
    const { load, catalogue } = await startImporting();
    expect(await load(['title,price', 'Un,5'], '--category', 'food')).toMatchObject({ variantsWithoutStock: 1 });
    await load(['title,price', 'Tuz,5'], '--category', 'food', '--stock', '30');
    expect((await catalogue()).map((row) => row.stock)).toEqual([0, 30]);
  });
});

describe('which product a row is', () => {
  test('without skus the title tells, in any case but not without its accents', async () => {
    const { load, catalogue } = await startImporting();
    await load(['title,category,price', "Masa 2'li,hardware,900"]);
    await load(['title,category,price', "Maşa 2'li,hardware,40", 'MASA  2’Lİ,hardware,950']);
    expect((await catalogue()).map((row) => row.price)).toEqual([95_000, 4000]);
  });

  test("a seller's own product takes the sku of its namesake", async () => {
    const shop = await startImporting();
    const { id } = await addProduct(shop, shop.store, { title: 'Demlik', variants: [{ optionLabel: '', price: 1 }] });
    await shop.load(LIST);
    expect((await shop.catalogue()).filter((row) => row.title === 'Demlik')).toMatchObject([
      { id, sku: '02', price: 24_000 },
    ]);
  });

  test('a sku that a spreadsheet took for a number is still the same product', async () => {
    const { load, forbidWrites } = await startWithList();
    await forbidWrites();
    expect(await load(['sku,title,price', '2,Demlik,240'])).toMatchObject({ code: 0, productsUnchanged: 1 });
  });

  test('a row that could be several products or options is refused', async () => {
    const { load } = await startImporting();
    await load([
      'sku,title,category,renk,beden,price',
      '1,Bere,food,Mavi,S,5',
      '1,Bere,food,Mavi,M,5',
      '2,Bere,food,,,6',
    ]);
    expect((await load(['title,price', 'Bere,7'])).err).toMatch(/2 products "Bere". Add the sku/);
    expect((await load(['sku,price', '1,7'])).err).toMatch(/several options/);
    expect((await load(['sku,price', '2,7', '2,8'])).err).toMatch(/Line 3: .*same product and option as line 2/);
    expect(await load(['sku,option,price', '1,Mavi / M,7'])).toMatchObject({ variantsAdded: 0, variantsUpdated: 1 });
  });

  test('an archived option that the list names returns', async () => {
    const { db, load, catalogue } = await startWithList();
    await db.updateTable('variants').set({ archived: 1 }).where('optionLabel', '=', 'Koli').execute();
    await load(LIST);
    expect((await catalogue()).map((row) => row.archived)).toEqual([0, 0, 0]);
  });
});

describe('stores', () => {
  const TWO_STORES = ['store,sku,title,category,price', 'ORS,1,Un,food,5', 'Kantar,1,Tuz,food,5', 'KANTAR,2,Su,food,5'];

  test('are created only when asked for, once however they are spelled', async () => {
    const { cli, db, write, importFile } = await startImporting();
    expect((await importFile(write(TWO_STORES))).err).toMatch(
      /Lines 3, 4: there is no store "Kantar".*--create-stores/,
    );
    const { out } = await cli('import', write(TWO_STORES), '--create-stores');
    expect(out).toContain(
      'Products: 3 added, 0 updated, 0 unchanged\nVariants: 3 added, 0 updated\nStores created: Kantar',
    );
    const stores = await db.selectFrom('stores').select(['name', 'status']).orderBy('id').execute();
    expect(stores).toEqual(['Örs', 'Kantar'].map((name) => ({ name, status: 'active' })));
  });

  test("--store keeps one store's list from changing another's products", async () => {
    const { load } = await startImporting();
    expect((await load(TWO_STORES, '--create-stores')).faults.map((fault) => fault.line)).toEqual([3, 4]);
  });
});
