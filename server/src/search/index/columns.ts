import { withRoom } from './int-lists';

/** What filters, counts and sorts read of each product, by slot. */
export class Columns {
  productIds = new Int32Array(0);
  storeIds = new Int32Array(0);
  brandIds = new Int32Array(0);
  /** Places in CATEGORY_IDS. */
  categories = new Uint8Array(0);
  createdAt = new Float64Array(0);
  /** From 0 to 1, by rating and photo. */
  appeal = new Float32Array(0);
  /** In tokens. */
  titleLengths = new Uint8Array(0);

  // These sum up the offers, which a search then reads only if it filters by price or stock.
  inStock = new Uint8Array(0);
  shownPrices = new Int32Array(0);
  lowestPrices = new Int32Array(0);
  highestPrices = new Int32Array(0);

  makeRoomFor(slot: number): void {
    if (slot < this.productIds.length) return;
    for (const [name, column] of Object.entries(this)) Object.assign(this, { [name]: withRoom(column, slot + 1) });
  }
}
