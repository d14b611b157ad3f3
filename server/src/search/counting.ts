import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchQuery } from '@toptan/contract/search';
import { IN_STOCK, OFFER_SIZE, PRICE, VARIANT_ID, type SearchIndex } from './index/search-index';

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

/** Makes the function that finds where a product's best offer within the filters starts. */
export function offerFinder({ offers }: SearchIndex, filters: Filters): (slot: number) => number {
  const { values, starts, ends } = offers;
  const { minPrice = 0, maxPrice = Infinity, inStock, variantIds } = filters;
  return (slot) => {
    for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
      const price = values[offer + PRICE]!;
      if (price < minPrice || price > maxPrice || (inStock && values[offer + IN_STOCK] === 0)) continue;
      if (!variantIds || variantIds.has(values[offer + VARIANT_ID]!)) return offer;
    }
    return NO_OFFER;
  };
}

/** 1 for each brand id that the filter lets through. */
function allowedBrands({ brands }: SearchIndex, names: string[] = []): Uint8Array {
  const ticked = names.filter((name) => name.trim() !== '');
  const allowed = new Uint8Array(brands.all.length).fill(ticked.length === 0 ? 1 : 0);
  for (const brand of ticked.map((name) => brands.named(name))) if (brand) allowed[brand.id] = 1;
  return allowed;
}

/** Filters and counts the matching products in one pass. */
export function tally(index: SearchIndex, matches: Uint32Array, filters: Filters): Tally {
  const { storeIds, brandIds, categories: categoryOf } = index;
  const { values, starts, ends } = index.offers;
  const { storeId, inStock, minPrice, maxPrice, variantIds } = filters;
  const category = filters.categoryId ? CATEGORY_IDS.indexOf(filters.categoryId) : -1;
  const allowed = allowedBrands(index, filters.brand);
  const offerOf = offerFinder(index, filters);
  const anyOfferWillDo = minPrice === undefined && maxPrice === undefined && !inStock && !variantIds;

  const hits = new Uint32Array(matches.length);
  const brands = new Int32Array(allowed.length);
  const categories = new Int32Array(CATEGORY_IDS.length);
  let [total, min, max] = [0, 0x7fffffff, 0];
  for (let place = 0; place < matches.length; place++) {
    const slot = matches[place]!;
    if (storeId !== undefined && storeIds[slot] !== storeId) continue;
    const inBrand = allowed[brandIds[slot]!] === 1;
    const inCategory = category < 0 || categoryOf[slot] === category;
    if (!inBrand && !inCategory) continue;
    if (inBrand && inCategory) {
      for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
        if (inStock && values[offer + IN_STOCK] === 0) break;
        min = Math.min(min, values[offer + PRICE]!);
        max = Math.max(max, values[offer + PRICE]!);
      }
    }
    if (!anyOfferWillDo && offerOf(slot) === NO_OFFER) continue;
    if (inBrand) categories[categoryOf[slot]!]!++;
    if (inCategory) brands[brandIds[slot]!]!++;
    if (inBrand && inCategory) hits[total++] = slot;
  }
  return { hits: hits.subarray(0, total), brands, categories, price: max > 0 ? { min, max } : null };
}
