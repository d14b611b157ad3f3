import type { Marketplace } from '../marketplace';
import { CatalogueImport, type Tally } from './catalogue-import';
import type { Defaults } from './changes';
import { FaultyList } from './faults';
import { gatherProducts } from './gather-products';
import { readPriceList, type ReadingOptions } from './list/read-list';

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
  const run = new CatalogueImport(market, products, options, faults);
  await run.identify();
  const planned = await run.check();
  if (faults.length > 0) throw new FaultyList(faults);

  const dryRun = options.dryRun === true;
  const tally = dryRun ? planned : await run.write((done, total) => progress('Writing products', done, total));
  const productsUnchanged = products.length - tally.productsAdded - tally.productsUpdated;
  return { dryRun, rows: rows.length, ...tally, productsUnchanged, ignoredColumns, skippedLines };
}
