import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchQuery } from '@toptan/contract/search';
import { IN_STOCK, OFFER_SIZE, PRICE, VARIANT_ID, type SearchIndex } from './index/search-index';
import { scratchSlots } from './scratch';

// Each filter is a pass of its own: short loops run several times faster than one that asks every question.

export interface Filters extends Omit<SearchQuery, 'q' | 'sort' | 'page'> {
  /** The variants that bear a scanned barcode. */
  variantIds?: Set<number>;
}

type Filter = (index: SearchIndex, slots: Uint32Array, filters: Filters) => Uint32Array;

const NO_OFFER = -1;
export const MAX_PRICE = 2 ** 31 - 1;

/** Whether a product's cheapest variant in stock is the one to show, whatever its price. */
export const anyOfferWillDo = ({ minPrice, maxPrice, inStock, variantIds }: Filters): boolean =>
  minPrice === undefined && maxPrice === undefined && !inStock && !variantIds;

/** Makes the function that finds where a product's best offer within the filters starts. */
export function offerFinder({ offers }: SearchIndex, filters: Filters): (slot: number) => number {
  const { values, starts, ends } = offers;
  const { minPrice = 0, maxPrice = MAX_PRICE, inStock = false, variantIds } = filters;
  return (slot) => {
    for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
      const price = values[offer + PRICE]!;
      if (price < minPrice || price > maxPrice || (inStock && values[offer + IN_STOCK] === 0)) continue;
      if (!variantIds || variantIds.has(values[offer + VARIANT_ID]!)) return offer;
    }
    return NO_OFFER;
  };
}

function withValue(slots: Uint32Array, column: Int32Array | Uint8Array, value: number): Uint32Array {
  const kept = scratchSlots(slots.length);
  let count = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    if (column[slot] === value) kept[count++] = slot;
  }
  return kept.subarray(0, count);
}

export const inStore: Filter = ({ columns }, slots, { storeId }) =>
  storeId === undefined ? slots : withValue(slots, columns.storeIds, storeId);

export const withStock: Filter = ({ columns }, slots, { inStock }) =>
  inStock ? withValue(slots, columns.inStock, 1) : slots;

export const inCategory: Filter = ({ columns }, slots, { categoryId }) =>
  categoryId ? withValue(slots, columns.categories, CATEGORY_IDS.indexOf(categoryId)) : slots;

export const ofBrands: Filter = ({ brands, columns: { brandIds } }, slots, { brand: names = [] }) => {
  const ticked = names.filter((name) => name.trim() !== '');
  if (ticked.length === 0) return slots;
  const allowed = scratchSlots(brands.all.length).fill(0);
  for (const brand of ticked.map((name) => brands.named(name))) if (brand) allowed[brand.id] = 1;
  const kept = scratchSlots(slots.length);
  let count = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    if (allowed[brandIds[slot]!] === 1) kept[count++] = slot;
  }
  return kept.subarray(0, count);
};

/** Keeps the products with a variant that passes the price and barcode filters. `withStock` must have run before. */
export const withOffer: Filter = (index, slots, filters) => {
  const { minPrice = 0, maxPrice = MAX_PRICE, variantIds } = filters;
  if (minPrice === 0 && maxPrice === MAX_PRICE && !variantIds) return slots;
  const { lowestPrices, highestPrices } = index.columns;
  const offerOf = offerFinder(index, filters);
  const kept = scratchSlots(slots.length);
  let count = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    const lowest = lowestPrices[slot]!;
    const highest = highestPrices[slot]!;
    if (highest < minPrice || lowest > maxPrice) continue;
    if ((lowest >= minPrice && highest <= maxPrice && !variantIds) || offerOf(slot) !== NO_OFFER) kept[count++] = slot;
  }
  return kept.subarray(0, count);
};
