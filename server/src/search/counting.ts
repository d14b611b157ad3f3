import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchQuery } from '@toptan/contract/search';
import { IN_STOCK, OFFER_SIZE, PRICE, VARIANT_ID, type SearchIndex } from './index/search-index';
import type { Shelf } from './index/shelf';
import { scratchSlots } from './scratch';

export interface Filters extends Omit<SearchQuery, 'q' | 'sort' | 'page'> {
  /** The variants that bear a scanned barcode. */
  variantIds?: Set<number>;
}

/** The products that pass the filters, and the counts, each of which ignores its own filter. */
export interface Tally {
  hits: Uint32Array;
  /** Given if the hits are simply all that is on these shelves. */
  shelves: Shelf[] | undefined;
  /** By brand id. */
  brands: Uint32Array;
  /** The brands whose count is above 0, in no order. */
  brandIds: Uint32Array;
  /** By place in CATEGORY_IDS. */
  categories: number[];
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
  const { storeIds, brandIds: brandOf, categories: categoryOf, lowestPrices, highestPrices, inStock } = index.columns;
  const { values, starts, ends } = index.offers;
  const { storeId = ANY, minPrice = 0, maxPrice = MAX_PRICE, inStock: stockOnly = false } = filters;
  const category = filters.categoryId ? CATEGORY_IDS.indexOf(filters.categoryId) : ANY;
  const allowed = allowedBrands(index, filters.brand);
  const scanned = filters.variantIds !== undefined;
  const offerOf = offerFinder(index, filters);

  const hits = scratchSlots(slots.length);
  const brands = scratchSlots(index.brands.all.length).fill(0);
  const brandIds = scratchSlots(brands.length + 1);
  const categories = CATEGORY_IDS.map(() => 0);
  let total = 0;
  let brandTotal = 0;
  let min = MAX_PRICE;
  let max = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    if (storeId !== ANY && storeIds[slot] !== storeId) continue;
    if (stockOnly && inStock[slot] === 0) continue;
    const brand = brandOf[slot]!;
    const inBrand = allowed === undefined || allowed[brand] === 1;
    const inCategory = category === ANY || categoryOf[slot] === category;
    if (!inBrand && !inCategory) continue;
    const lowest = lowestPrices[slot]!;
    const highest = highestPrices[slot]!;
    if (inBrand && inCategory && (lowest < min || highest > max)) {
      for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
        if (stockOnly && values[offer + IN_STOCK] === 0) break;
        min = Math.min(min, values[offer + PRICE]!);
        max = Math.max(max, values[offer + PRICE]!);
      }
    }
    if (highest < minPrice || lowest > maxPrice) continue;
    if ((lowest < minPrice || highest > maxPrice || scanned) && offerOf(slot) === NO_OFFER) continue;
    if (inBrand) categories[categoryOf[slot]!]!++;
    if (!inCategory) continue;
    // Written for every product and kept for a brand's first, since a branch here would be guessed wrong too often.
    brandIds[brandTotal] = brand;
    brandTotal += (brands[brand]!++ - 1) >>> 31;
    if (inBrand) hits[total++] = slot;
  }
  const price = max > 0 ? { min, max } : null;
  const found = brandIds.subarray(0, brandTotal);
  return { hits: hits.subarray(0, total), shelves: undefined, brands, brandIds: found, categories, price };
}

const counted = new WeakMap<Shelf | Shelf[], { version: number; tally: Tally }>();

/** A whole category's counts, or the whole catalogue's, made once for each state of it. */
function shelfTally(index: SearchIndex, shelf: Shelf | undefined): Tally {
  const shelves = shelf ? [shelf] : index.shelves;
  const version = Math.max(...shelves.map((each) => each.version));
  const { slots: hits } = shelf ?? index.visible;
  let known = counted.get(shelf ?? shelves);
  if (known?.version !== version) {
    const { brands, brandIds, categories, price } = scan(index, hits, {});
    known = {
      version,
      tally: { hits, shelves, brands: brands.slice(), brandIds: brandIds.slice(), categories, price },
    };
    counted.set(shelf ?? shelves, known);
  }
  return { ...known.tally, categories: index.shelves.map(({ slots }) => slots.length) };
}

export function tally(index: SearchIndex, matches: Uint32Array, filters: Filters): Tally {
  const { categoryId, brand, storeId } = filters;
  const browsing = matches === index.visible.slots && !brand && storeId === undefined && anyOfferWillDo(filters);
  if (!browsing) return scan(index, matches, filters);
  return shelfTally(index, categoryId && index.shelves[CATEGORY_IDS.indexOf(categoryId)]);
}
