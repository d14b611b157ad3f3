import type { SortOrder } from '@toptan/contract/search';
import type { Columns } from './columns';
import { SlotSet } from './slot-set';

/** The visible products of one category, kept in the order of each sort. */
export class Shelf extends SlotSet {
  /** The index's version at the last update of a product that is here, or was. */
  version = 0;
  private readonly orders = new Map<SortOrder, { version: number; slots: number[] }>();

  constructor(private readonly columns: Columns) {
    super();
  }

  sortedBy(sort: SortOrder): readonly number[] {
    const known = this.orders.get(sort) ?? { version: 0, slots: [] };
    if (known.version === this.version) return known.slots;
    const { versions, productIds } = this.columns;
    const { column, sign } = this.columns.keysOf(sort);
    // The unchanged products are still in order, and Array's sort takes such a run in one pass.
    const slots = known.slots.filter((slot) => versions[slot]! <= known.version);
    for (const slot of this.slots) if (versions[slot]! > known.version) slots.push(slot);
    slots.sort((a, b) => sign * (column[a]! - column[b]!) || productIds[b]! - productIds[a]!);
    this.orders.set(sort, { version: this.version, slots });
    return slots;
  }
}
