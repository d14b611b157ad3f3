import { CATEGORY_IDS } from '@toptan/contract/categories';
import {
  anyOfferWillDo,
  inCategory,
  inStore,
  MAX_PRICE,
  ofBrands,
  withOffer,
  withStock,
  type Filters,
} from './filtering';
import { IN_STOCK, OFFER_SIZE, PRICE, type SearchIndex } from './index/search-index';
import type { Shelf } from './index/shelf';
import { scratchSlots } from './scratch';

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

function countCategories({ columns: { categories } }: SearchIndex, slots: Uint32Array): number[] {
  const counts = CATEGORY_IDS.map(() => 0);
  // By runs, since the slots of a category mostly stand together.
  for (let from = 0, to = 0; from < slots.length; from = to) {
    const category = categories[slots[from]!]!;
    while (to < slots.length && categories[slots[to]!] === category) to++;
    counts[category]! += to - from;
  }
  return counts;
}

function countBrands(index: SearchIndex, slots: Uint32Array): Pick<Tally, 'brands' | 'brandIds'> {
  const brandOf = index.columns.brandIds;
  const brands = scratchSlots(index.brands.all.length).fill(0);
  const brandIds = scratchSlots(brands.length + 1);
  let found = 0;
  for (let place = 0; place < slots.length; place++) {
    const brand = brandOf[slots[place]!]!;
    // Written for every product and kept for a brand's first, since a branch here would be guessed wrong too often.
    brandIds[found] = brand;
    found += (brands[brand]!++ - 1) >>> 31;
  }
  return { brands, brandIds: brandIds.subarray(0, found) };
}

function priceBounds(index: SearchIndex, slots: Uint32Array, inStock = false): Tally['price'] {
  const { lowestPrices, highestPrices } = index.columns;
  const { values, starts, ends } = index.offers;
  let min = MAX_PRICE;
  let max = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    if (lowestPrices[slot]! >= min && highestPrices[slot]! <= max) continue;
    for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
      if (inStock && values[offer + IN_STOCK] === 0) break;
      min = Math.min(min, values[offer + PRICE]!);
      max = Math.max(max, values[offer + PRICE]!);
    }
  }
  return max > 0 ? { min, max } : null;
}

function scan(index: SearchIndex, slots: Uint32Array, filters: Filters): Tally {
  const available = withStock(index, inStore(index, slots, filters), filters);
  const branded = ofBrands(index, available, filters);
  const shelved = inCategory(index, available, filters);
  const atAnyPrice = branded === available ? shelved : inCategory(index, branded, filters);
  const hits = withOffer(index, atAnyPrice, filters);
  const priced = (others: Uint32Array): Uint32Array =>
    others === atAnyPrice ? hits : withOffer(index, others, filters);
  const { brands, brandIds } = countBrands(index, priced(shelved));
  const categories = countCategories(index, priced(branded));
  return {
    hits,
    shelves: undefined,
    brands,
    brandIds,
    categories,
    price: priceBounds(index, atAnyPrice, filters.inStock),
  };
}

const counted = new WeakMap<Shelf | Shelf[], { version: number; tally: Tally }>();

/** A whole category's counts, or the whole catalogue's, made once for each state of it. */
function shelfTally(index: SearchIndex, shelf: Shelf | undefined): Tally {
  const shelves = shelf ? [shelf] : index.shelves;
  const version = Math.max(...shelves.map((each) => each.version));
  let known = counted.get(shelf ?? shelves);
  if (known?.version !== version) {
    const tally = scan(index, (shelf ?? index.visible).slots, {});
    Object.assign(tally, { shelves, brands: tally.brands.slice(), brandIds: tally.brandIds.slice() });
    counted.set(shelf ?? shelves, (known = { version, tally }));
  }
  known.tally.categories = index.shelves.map(({ slots }) => slots.length);
  return known.tally;
}

export function tally(index: SearchIndex, matches: Uint32Array, filters: Filters): Tally {
  const { categoryId, brand, storeId } = filters;
  const browsing = matches === index.visible.slots && !brand && storeId === undefined && anyOfferWillDo(filters);
  if (!browsing) return scan(index, matches, filters);
  return shelfTally(index, categoryId && index.shelves[CATEGORY_IDS.indexOf(categoryId)]);
}
