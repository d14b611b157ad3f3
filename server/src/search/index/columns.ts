import type { SortOrder } from '@toptan/contract/search';
import { withRoom } from './int-lists';

/** What filters, counts and sorts read of each product, by slot. */
export class Columns {
  productIds = new Int32Array(0);
  storeIds = new Int32Array(0);
  brandIds = new Int32Array(0);
  /** Places in CATEGORY_IDS. */
  categories = new Uint8Array(0);
  createdAt = new Float64Array(0);
  /** What a product costs under relevance whatever the query: for being sold out, and for a poor rating or no photo. */
  standings = new Float64Array(0);
  /** In tokens. */
  titleLengths = new Uint8Array(0);
  /** The index's version at the product's last update. */
  versions = new Float64Array(0);

  // These sum up the offers, which a search then seldom has to read.
  inStock = new Uint8Array(0);
  shownPrices = new Float64Array(0);
  lowestPrices = new Int32Array(0);
  highestPrices = new Int32Array(0);

  makeRoomFor(slot: number): void {
    if (slot < this.productIds.length) return;
    for (const [name, column] of Object.entries(this)) Object.assign(this, { [name]: withRoom(column, slot + 1) });
  }

  /** A sort that no text or filter has a say in: the lowest `sign * column[slot]` comes first. */
  keysOf(sort: SortOrder): { column: Float64Array; sign: number } {
    if (sort === 'relevance') return { column: this.standings, sign: 1 };
    if (sort === 'newest') return { column: this.createdAt, sign: -1 };
    return { column: this.shownPrices, sign: sort === 'price_asc' ? 1 : -1 };
  }
}
