import type { Db } from '../db/connect';
import { BadLine, quoted } from './faults';
import { addTo } from './group-by';
import { identityKey, type ListedProduct } from './listed';

interface Known {
  id: number;
  sku: string | null;
}

const PAGE = 20_000;

const keyIn = (storeId: number | undefined, name: string): string => `${storeId} ${identityKey(name)}`;
const withoutLeadingZeros = (sku: string): string => sku.replace(/^0+/, '');

/** Tells which stored product a listed one is. */
export class ProductFinder {
  private readonly bySku = new Map<string, Known>();
  private readonly byTitle = new Map<string, Known[]>();
  /** Each stored product is at most one listed product. */
  private readonly claimed = new Set<number>();
  private readonly found = new Map<ListedProduct, number>();
  private lastSeenId = 0;

  /** `storeIds` gives the stores by the list's names for them. */
  constructor(readonly storeIds: Map<string, number>) {}

  /** Learns the products added since the last call, such as by another import. */
  async catchUp(db: Db): Promise<void> {
    const ours = new Set(this.storeIds.values());
    for (let more = ours.size > 0; more;) {
      const rows = await db
        .selectFrom('products')
        .select(['id', 'storeId', 'sku', 'title'])
        .where('id', '>', this.lastSeenId)
        .orderBy('id')
        .limit(PAGE)
        .execute();
      for (const { id, storeId, sku, title } of rows.filter((row) => ours.has(row.storeId))) {
        if (sku) this.bySku.set(keyIn(storeId, sku), { id, sku });
        addTo(this.byTitle, keyIn(storeId, title), { id, sku });
      }
      this.lastSeenId = rows.at(-1)?.id ?? this.lastSeenId;
      more = rows.length === PAGE;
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
      this.claim(product, this.bySku.get(keyIn(this.storeIds.get(product.store), product.sku))?.id);
    }
  }

  /** Call it once every sku has claimed its product. A new sku goes to a namesake that has none yet. */
  findByTitle(product: ListedProduct): void {
    const { store, sku, title } = product;
    if (title === undefined || this.found.has(product)) return;
    const namesakes = this.byTitle.get(keyIn(this.storeIds.get(store), title)) ?? [];
    const free = namesakes.filter((known) => !this.claimed.has(known.id));
    const unnumbered = free.filter((known) => known.sku === null);
    if (sku) {
      // A spreadsheet turns 00123 into 123.
      const same = free.find((known) => known.sku && withoutLeadingZeros(known.sku) === withoutLeadingZeros(sku));
      return this.claim(product, (same ?? unnumbered[0])?.id);
    }
    const likely = unnumbered.length > 0 ? unnumbered : free;
    if (likely.length > 1) throw new BadLine(`the store has ${likely.length} products ${quoted(title)}. Add the sku`);
    this.claim(product, likely[0]?.id);
  }
}
