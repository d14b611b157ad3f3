import { setTimeout as sleep } from 'node:timers/promises';
import { findStoreByName, insertStore } from '../catalogue/stores';
import type { Db } from '../db/connect';
import type { Marketplace } from '../marketplace';
import { changeFor, changesNothing, type Baseline, type Change, type Defaults } from './changes';
import { checkLine, FaultyList, quoted, type Fault } from './faults';
import type { ListedProduct } from './listed';
import { ProductFinder } from './product-finder';
import { inImportTransaction, readStored, refreshStatistics, writeChanges } from './queries';

/** Few enough rows that a transaction takes some 50 ms. */
const BATCH_ROWS = 1000;
/** SQLite has one writer, and the server asks for its turn every millisecond. */
const PAUSE_MS = 5;

export interface Tally {
  storesCreated: string[];
  productsAdded: number;
  productsUpdated: number;
  variantsAdded: number;
  variantsUpdated: number;
  /** New variants that are sold out because the list gave no figure. */
  variantsWithoutStock: number;
  brandsFilled: number;
}

const emptyTally = (storesCreated: string[]): Tally => ({
  storesCreated,
  productsAdded: 0,
  productsUpdated: 0,
  variantsAdded: 0,
  variantsUpdated: 0,
  variantsWithoutStock: 0,
  brandsFilled: 0,
});

function count(tally: Tally, change: Change): void {
  tally[change.id === undefined ? 'productsAdded' : 'productsUpdated']++;
  tally.variantsAdded += change.newVariants.length;
  tally.variantsUpdated += change.changedVariants.length;
  tally.variantsWithoutStock += change.newVariants.filter((row) => row.importedStock === null && !row.stock).length;
  if (change.brandFilled) tally.brandsFilled++;
}

function* inBatches(products: ListedProduct[]): Generator<ListedProduct[]> {
  for (let start = 0, end = 0; start < products.length; start = end) {
    for (let rows = 0; rows < BATCH_ROWS && end < products.length; end++) rows += products[end]?.variants.length ?? 0;
    yield products.slice(start, end);
  }
}

/** Brings the catalogue in line with listed products. Call `identify`, then `check`, then `write`. */
export class CatalogueImport {
  readonly finder = new ProductFinder(new Map());
  private readonly baseline: Baseline = new Map();
  private readonly missingStores: string[] = [];
  private pending: ListedProduct[] = [];

  constructor(
    private readonly market: Marketplace,
    private readonly products: ListedProduct[],
    private readonly options: Defaults & { createStores?: boolean },
    private readonly faults: Fault[] = [],
  ) {}

  /** Finds the stores and the products that exist already. */
  async identify(): Promise<void> {
    for (const name of new Set(this.products.map((product) => product.store))) {
      const store = await findStoreByName(this.market.db, name);
      if (store) this.finder.storeIds.set(name, store.id);
      else this.missingStores.push(name);
    }
    for (const { line, store } of this.options.createStores ? [] : this.products) {
      if (this.finder.storeIds.has(store)) continue;
      this.faults.push({ line, cause: `there is no store ${quoted(store)}. Check the name, or add --create-stores` });
    }
    await this.find(this.market.db, this.products);
  }

  /** Works out what would change, and writes nothing. Throws if any line has a fault. */
  async check(): Promise<Tally> {
    const tally = emptyTally(this.missingStores);
    this.pending = [];
    for (const batch of inBatches(this.products)) {
      for (const change of await this.changesFor(this.market.db, batch)) {
        count(tally, change);
        this.pending.push(change.listed);
      }
    }
    this.refuseFaults();
    return tally;
  }

  /** Each batch is worked out again inside its transaction, since orders and other imports go on meanwhile. */
  async write(onProgress: (done: number, total: number) => void = () => undefined): Promise<Tally> {
    const { db, engine, now } = this.market;
    const tally = emptyTally(await this.createStores());
    let done = 0;
    for (const batch of inBatches(this.pending)) {
      await inImportTransaction(this.market, async (trx) => {
        await this.find(trx, batch);
        const changes = await this.changesFor(trx, batch, engine === 'postgres');
        this.refuseFaults('The catalogue changed meanwhile, and the import stopped part way. Run it again.');
        for (const change of changes) count(tally, change);
        await writeChanges(trx, changes, this.finder.storeIds, now());
        for (const { listed, id } of changes) this.finder.claim(listed, id);
      });
      onProgress((done += batch.length), this.pending.length);
      if (engine === 'sqlite') await sleep(PAUSE_MS);
    }
    if (done > BATCH_ROWS) await refreshStatistics(db, engine);
    return tally;
  }

  private refuseFaults(outcome?: string): void {
    if (this.faults.length > 0) throw new FaultyList(this.faults, outcome);
  }

  private async createStores(): Promise<string[]> {
    const created: string[] = [];
    for (const name of this.missingStores) {
      await inImportTransaction(this.market, async (trx) => {
        const existing = await findStoreByName(trx, name);
        if (!existing) created.push(name);
        const store = existing ?? (await insertStore(trx, { name, status: 'active', createdAt: this.market.now() }));
        this.finder.storeIds.set(name, store.id);
      });
    }
    return created;
  }

  private async find(db: Db, products: ListedProduct[]): Promise<void> {
    await this.finder.catchUp(db);
    for (const product of products) this.finder.findBySku(product);
    for (const product of products) checkLine(this.faults, product.line, () => this.finder.findByTitle(product));
  }

  private async changesFor(db: Db, batch: ListedProduct[], lock = false): Promise<Change[]> {
    const ids = batch.flatMap((product) => this.finder.idOf(product) ?? []);
    const stored = await readStored(db, ids, lock);
    for (const { id, stock, importedStock } of [...stored.values()].flatMap((product) => product.variants)) {
      if (!this.baseline.has(id)) this.baseline.set(id, { stock, importedStock });
    }
    return batch.flatMap((listed) => {
      const old = stored.get(this.finder.idOf(listed) ?? 0);
      const change = checkLine(this.faults, listed.line, () => changeFor(listed, old, this.options, this.baseline));
      return change && !changesNothing(change) ? [change] : [];
    });
  }
}
