import type { Db } from '../db/connect';
import { BadLine, quoted } from './faults';
import { addTo } from './group-by';
import { identityKey, type ListedProduct } from './listed';
import { storedProducts, type NamedProduct } from './queries';

const FEW_STORES = 20;

const keyIn = (storeId: number | undefined, name: string): string => `${storeId} ${identityKey(name)}`;

/** A spreadsheet takes the sku 01250 for a number, and may write it back as 1250, 1.250 or 1 250,00. */
const asNumber = (sku: string): string => sku.replace(/[.,]00$|^0+|(?<=\d)[.,\s](?=\d{3})/g, '');

const withSku = (name: string, sku: string | null): string => (sku ? `${name}\n${asNumber(sku)}` : name);

/** Tells which stored product a listed one is. */
export class ProductFinder {
  private readonly bySku = new Map<string, number>();
  private readonly byTitle = new Map<string, number[]>();
  /** By title and the sku as a number, or by title alone for a product without a sku. */
  private readonly byTitleAndSku = new Map<string, number[]>();
  /** Each stored product is at most one listed product. */
  private readonly claimed = new Set<number>();
  private readonly found = new Map<ListedProduct, number>();
  /** Not yet in the maps by title, which a list whose skus are all known never needs. */
  private awaitingTitles: NamedProduct[] = [];
  private lastSeenId = 0;

  /** `storeIds` gives the stores by the list's names for them. */
  constructor(readonly storeIds: Map<string, number>) {}

  /** Learns the products added since the last call, such as by another import. */
  async catchUp(db: Db): Promise<void> {
    const storeIds = [...this.storeIds.values()];
    if (storeIds.length === 0) return;
    // Naming a few stores spares reading the others' products; naming thousands in every batch would cost more.
    for await (const page of storedProducts(db, this.lastSeenId, storeIds.length > FEW_STORES ? undefined : storeIds)) {
      for (const product of page) {
        this.lastSeenId = product.id;
        if (this.claimed.has(product.id)) continue;
        if (product.sku) this.bySku.set(keyIn(product.storeId, product.sku), product.id);
        this.awaitingTitles.push(product);
      }
    }
  }

  idOf(product: ListedProduct): number | undefined {
    return this.found.get(product);
  }

  claim(product: ListedProduct, id: number | undefined): void {
    if (id === undefined) return;
    this.claimed.add(id);
    this.found.set(product, id);
  }

  findBySku(product: ListedProduct): void {
    if (product.sku && !this.found.has(product)) {
      this.claim(product, this.bySku.get(keyIn(this.storeIds.get(product.store), product.sku)));
    }
  }

  /** Call it once every sku has claimed its product. A new sku goes to a namesake that has none yet. */
  findByTitle(product: ListedProduct): void {
    const { store, sku, title } = product;
    if (title === undefined || this.found.has(product)) return;
    this.learnTitles();
    if (this.byTitle.size === 0) return;
    const name = keyIn(this.storeIds.get(store), title);
    const free = (ids: number[] = []): number[] => ids.filter((id) => !this.claimed.has(id));
    const unnumbered = free(this.byTitleAndSku.get(name));
    if (sku) return this.claim(product, free(this.byTitleAndSku.get(withSku(name, sku)))[0] ?? unnumbered[0]);
    const likely = unnumbered.length > 0 ? unnumbered : free(this.byTitle.get(name));
    if (likely.length > 1) throw new BadLine(`the store has ${likely.length} products ${quoted(title)}. Add the sku`);
    this.claim(product, likely[0]);
  }

  private learnTitles(): void {
    for (const { id, storeId, sku, title } of this.awaitingTitles) {
      if (this.claimed.has(id)) continue;
      const name = keyIn(storeId, title);
      addTo(this.byTitle, name, id);
      addTo(this.byTitleAndSku, withSku(name, sku), id);
    }
    this.awaitingTitles = [];
  }
}
