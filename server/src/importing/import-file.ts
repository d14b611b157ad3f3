import { dirname } from 'node:path';
import type { Marketplace } from '../marketplace';
import type { PhotoStorage } from '../photos/storage';
import { inferBrands } from './brands';
import { CatalogueImport, type Tally } from './catalogue-import';
import type { Defaults } from './changes';
import { gatherProducts } from './gather-products';
import { readPriceList, type ReadingOptions } from './list/read-list';
import { ListedPhotos, withScratchStorage } from './photos';

export interface ImportOptions extends ReadingOptions, Defaults {
  store?: string;
  createStores?: boolean;
  dryRun?: boolean;
}

export interface ImportReport extends Tally {
  dryRun: boolean;
  rows: number;
  productsUnchanged: number;
  ignoredColumns: string[];
  skippedLines: number[];
}

export type Progress = (step: string, done: number, total: number) => void;

/** Checks the whole list, and writes it only if no line has a fault. */
export async function importFile(
  market: Marketplace,
  file: string,
  options: ImportOptions,
  progress: Progress,
): Promise<ImportReport> {
  const { rows, faults, ignoredColumns, skippedLines } = await readPriceList(file, options);
  const products = gatherProducts(rows, options.store, faults);
  const photos = new ListedPhotos(rows, faults);
  await photos.locateIn(dirname(file));
  const run = new CatalogueImport(market, products, options, faults);
  await run.identify();
  await inferBrands(market.db, products, (product) => run.finder.idOf(product));
  let planned = await run.check();

  const dryRun = options.dryRun === true;
  if (photos.count > 0) {
    // Photos are slow, so they wait until the rest is known to be right. Only their names tell which have changed.
    const storeIn = (storage: PhotoStorage): Promise<void> =>
      photos.store(storage, products, (done) => progress('Reading photos', done, photos.count));
    await (dryRun ? withScratchStorage(storeIn) : storeIn(market.photos));
    planned = await run.check();
  }
  const tally = dryRun ? planned : await run.write((done, total) => progress('Writing products', done, total));
  const productsUnchanged = products.length - tally.productsAdded - tally.productsUpdated;
  return { dryRun, rows: rows.length, ...tally, productsUnchanged, ignoredColumns, skippedLines };
}
