import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchQuery } from '@toptan/contract/search';
import { IN_STOCK, OFFER_SIZE, PRICE, VARIANT_ID, type SearchIndex } from './index/search-index';
import type { SlotSet } from './index/slot-set';
import { scratchSlots } from './scratch';

export interface Filters extends Omit<SearchQuery, 'q' | 'sort' | 'page'> {
  /** The variants that bear a scanned barcode. */
  variantIds?: Set<number>;
}

/** The products that pass the filters, and the counts, each of which ignores its own filter. */
export interface Tally {
  hits: Uint32Array;
  /** By brand id. */
  brands: Int32Array;
  /** By place in CATEGORY_IDS. */
  categories: Int32Array;
  price: { min: number; max: number } | null;
}

const NO_OFFER = -1;
const ANY = -1;
const MAX_PRICE = 2 ** 31 - 1;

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

/** 1 for each brand id that the filter lets through, if there is a filter. */
function allowedBrands({ brands }: SearchIndex, names: string[] = []): Uint8Array | undefined {
  const ticked = names.filter((name) => name.trim() !== '');
  if (ticked.length === 0) return undefined;
  const allowed = new Uint8Array(brands.all.length);
  for (const brand of ticked.map((name) => brands.named(name))) if (brand) allowed[brand.id] = 1;
  return allowed;
}

/** Whether a product's cheapest variant in stock is the one to show, whatever its price. */
export const anyOfferWillDo = ({ minPrice, maxPrice, inStock, variantIds }: Filters): boolean =>
  minPrice === undefined && maxPrice === undefined && !inStock && !variantIds;

/** Filters and counts products in one pass. */
function scan(index: SearchIndex, slots: Uint32Array, filters: Filters): Tally {
  const { storeIds, brandIds, categories: categoryOf, lowestPrices, highestPrices } = index.columns;
  const { values, starts, ends } = index.offers;
  const [storeId, inStock] = [filters.storeId ?? ANY, filters.inStock === true];
  const category = filters.categoryId ? CATEGORY_IDS.indexOf(filters.categoryId) : ANY;
  const allowed = allowedBrands(index, filters.brand);
  const offerOf = anyOfferWillDo(filters) ? undefined : offerFinder(index, filters);

  const hits = scratchSlots(slots.length);
  const brands = new Int32Array(index.brands.all.length);
  const categories = new Int32Array(CATEGORY_IDS.length);
  let total = 0;
  let min = MAX_PRICE;
  let max = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    if (storeId !== ANY && storeIds[slot] !== storeId) continue;
    const inBrand = allowed === undefined || allowed[brandIds[slot]!] === 1;
    const inCategory = category === ANY || categoryOf[slot] === category;
    if (!inBrand && !inCategory) continue;
    if (inBrand && inCategory && (lowestPrices[slot]! < min || highestPrices[slot]! > max)) {
      for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
        if (inStock && values[offer + IN_STOCK] === 0) break;
        min = Math.min(min, values[offer + PRICE]!);
        max = Math.max(max, values[offer + PRICE]!);
      }
    }
    if (offerOf !== undefined && offerOf(slot) === NO_OFFER) continue;
    if (inBrand) categories[categoryOf[slot]!]!++;
    if (inCategory) brands[brandIds[slot]!]!++;
    if (inBrand && inCategory) hits[total++] = slot;
  }
  return { hits: hits.subarray(0, total), brands, categories, price: max > 0 ? { min, max } : null };
}

const countedShelves = new WeakMap<SlotSet, Pick<Tally, 'brands' | 'price'> & { version: number }>();

/** A whole category's brand counts and price bounds, counted once for each state of the index. */
function shelfCounts(index: SearchIndex, shelf: SlotSet): Pick<Tally, 'brands' | 'price'> {
  if (countedShelves.get(shelf)?.version !== index.version) {
    const { brands, price } = scan(index, shelf.slots, {});
    countedShelves.set(shelf, { brands, price, version: index.version });
  }
  return countedShelves.get(shelf)!;
}

export function tally(index: SearchIndex, matches: Uint32Array, filters: Filters): Tally {
  const { categoryId, brand, storeId } = filters;
  const browsing = matches === index.visible.slots && !brand && storeId === undefined && anyOfferWillDo(filters);
  if (!browsing || !categoryId) return scan(index, matches, filters);
  const shelf = index.shelves[CATEGORY_IDS.indexOf(categoryId)]!;
  const categories = Int32Array.from(index.shelves, ({ slots }) => slots.length);
  return { ...shelfCounts(index, shelf), hits: shelf.slots, categories };
}
