import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { BrandCount, FilterChoices } from '@toptan/contract/search';
import { compareNames, nameKey } from '@toptan/contract/text';
import { tally, type Filters, type Tally } from './counting';
import { IN_STOCK, OFFER_SIZE, PRICE, type SearchIndex } from './index/search-index';
import { placesRanked } from './selection';

const BRANDS_IN_SHEET = 50;
const MAX_BANDS = 24;

export const categoryCounts = ({ categories }: Tally): FilterChoices['categories'] =>
  CATEGORY_IDS.map((id, place) => ({ id, count: categories[place]! }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** The ids of the brands that have a matching product, from Z to A: a selection is quickest if later places win ties. */
export function matchingBrands({ brands }: SearchIndex, { brands: counts }: Tally): number[] {
  const ids = brands.alphabetical();
  const matching: number[] = [];
  for (let place = ids.length - 1; place >= 0; place--) if (counts[ids[place]!]! > 0) matching.push(ids[place]!);
  return matching;
}

/** The `limit` of the brands `ids` with the most products, then the ticked ones that aren't among them. */
export function brandCounts(
  { brands }: SearchIndex,
  { brands: counts }: Tally,
  ids: number[],
  limit: number,
  ticked: string[] = [],
): BrandCount[] {
  const keys = new Float64Array(ids.length);
  for (let place = 0; place < ids.length; place++) keys[place] = -counts[ids[place]!]!;
  const leading = placesRanked({ keys, tieBreak: (a, b) => b - a }, 0, limit).map((place) => brands.all[ids[place]!]!);
  const listed = new Map(leading.map(({ key, name, id }) => [key, { name, count: counts[id]! }]));
  for (const name of ticked) {
    const [key, brand] = [nameKey(name), brands.named(name)];
    if (key === '' || listed.has(key)) continue;
    listed.set(key, brand?.products ? { name: brand.name, count: counts[brand.id]! } : { name: name.trim(), count: 0 });
  }
  return [...listed.values()];
}

function storeCounts(index: SearchIndex, hits: Uint32Array, ticked: number | undefined): FilterChoices['stores'] {
  const counts = new Map<number, { count: number }>();
  for (const slot of hits) {
    const store = counts.get(index.columns.storeIds[slot]!);
    if (store) store.count++;
    else counts.set(index.columns.storeIds[slot]!, { count: 1 });
  }
  // Only a store that buyers can see is named.
  const isOpen = (id: number): boolean => index.visible.slots.some((slot) => index.columns.storeIds[slot] === id);
  if (ticked !== undefined && !counts.has(ticked) && isOpen(ticked)) counts.set(ticked, { count: 0 });
  return [...counts]
    .map(([id, { count }]) => ({ id, name: index.storeNames.get(id) ?? '', count }))
    .sort((a, b) => b.count - a.count || compareNames(a.name, b.name));
}

/** Round prices that grow by a steady factor, since a list can hold both a ₺2 screw and a ₺40,000 drill. */
function bandEdges(min: number, max: number): number[] {
  const edges = new Set([min]);
  for (let band = 1; band < MAX_BANDS; band++) {
    const edge = Math.round(Number((min * (max / min) ** (band / MAX_BANDS)).toPrecision(2)) / 100) * 100;
    if (edge > min && edge < max) edges.add(edge);
  }
  return [...edges, max];
}

/** A product counts in each band in which it has a variant, as it would if that band were the price filter. */
function histogram(index: SearchIndex, { hits, price }: Tally, inStock = false): FilterChoices['histogram'] {
  if (!price) return [];
  const edges = bandEdges(price.min, price.max);
  const bands = edges.slice(1).map((to, band) => ({ from: edges[band]!, to, count: 0 }));
  const { values, starts, ends } = index.offers;
  for (const slot of hits) {
    let counted = 0;
    for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
      if (inStock && values[offer + IN_STOCK] === 0) break;
      let band = 0;
      while (band < bands.length - 1 && values[offer + PRICE]! >= edges[band + 1]!) band++;
      if (!(counted & (1 << band))) bands[band]!.count++;
      counted |= 1 << band;
    }
  }
  return bands;
}

/** Everything the filter sheet shows. `brandText` narrows the brands to those whose name holds it. */
export function filterChoicesOf(
  index: SearchIndex,
  matches: Uint32Array,
  filters: Filters,
  brandText = '',
): FilterChoices {
  const counts = tally(index, matches, filters);
  const sought = nameKey(brandText);
  const brands = matchingBrands(index, counts).filter((id) => index.brands.all[id]!.key.includes(sought));
  const inAnyStore = filters.storeId === undefined ? counts : tally(index, matches, { ...filters, storeId: undefined });
  const atAnyPrice = tally(index, matches, { ...filters, minPrice: undefined, maxPrice: undefined });
  // The brand that was typed in full must not be crowded out by bigger ones that hold its name.
  const typedInFull = brands.some((id) => index.brands.all[id]!.key === sought) ? [brandText] : [];
  return {
    total: counts.hits.length,
    brands: brandCounts(index, counts, brands, BRANDS_IN_SHEET, [...typedInFull, ...(filters.brand ?? [])]),
    brandTotal: brands.length,
    categories: categoryCounts(counts),
    stores: storeCounts(index, inAnyStore.hits, filters.storeId),
    histogram: histogram(index, atAnyPrice, filters.inStock),
  };
}
