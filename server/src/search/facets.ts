import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { BrandCount, FilterChoices } from '@toptan/contract/search';
import { compareNames, nameKey } from '@toptan/contract/text';
import { tally, type Tally } from './counting';
import type { Filters } from './filtering';
import { NO_BRAND } from './index/brands';
import { IN_STOCK, OFFER_SIZE, PRICE, type SearchIndex } from './index/search-index';
import { Leaders } from './leaders';

const BRANDS_IN_SHEET = 50;
/** Below 32: bands are bits of one integer. */
const MAX_BANDS = 24;

export const categoryCounts = ({ categories }: Tally): FilterChoices['categories'] =>
  CATEGORY_IDS.map((id, place) => ({ id, count: categories[place]! }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** The `limit` of the brands `ids` with the most products, then the ticked ones that aren't among them. */
export function brandCounts(
  { brands }: SearchIndex,
  { brands: counts }: Tally,
  ids: Uint32Array,
  limit: number,
  ticked: string[] = [],
): BrandCount[] {
  const leaders = new Leaders(limit, brands.precedence());
  for (let place = 0; place < ids.length; place++) {
    const id = ids[place]!;
    if (id !== NO_BRAND && -counts[id]! <= leaders.bar) leaders.offer(id, -counts[id]!);
  }
  const leading = leaders.ranked().map((id) => brands.all[id]!);
  const listed = leading.map(({ name, id }) => ({ name, count: counts[id]! }));
  const keys = ['', ...leading.map(({ key }) => key)];
  for (const name of ticked) {
    const [key, brand] = [nameKey(name), brands.named(name)];
    if (keys.includes(key)) continue;
    keys.push(key);
    listed.push(brand?.products ? { name: brand.name, count: counts[brand.id]! } : { name: name.trim(), count: 0 });
  }
  return listed;
}

function storeCounts(index: SearchIndex, hits: Uint32Array, ticked: number | undefined): FilterChoices['stores'] {
  const { storeIds } = index.columns;
  const counts: number[] = [];
  for (let place = 0; place < hits.length; place++) {
    const id = storeIds[hits[place]!]!;
    counts[id] = (counts[id] ?? 0) + 1;
  }
  // Only a store that buyers can see is named.
  if (ticked !== undefined && !counts[ticked] && index.visible.slots.some((slot) => storeIds[slot] === ticked)) {
    counts[ticked] = 0;
  }
  return Object.entries(counts)
    .map(([id, count]) => ({ id: Number(id), name: index.storeNameOf(Number(id)), count }))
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

/** The place of the last edge, the closing one aside, that isn't above the price. */
function bandOf(edges: number[], price: number): number {
  let band = 0;
  for (let step = 16; step > 0; step >>= 1) {
    if (band + step < edges.length - 1 && edges[band + step]! <= price) band += step;
  }
  return band;
}

/** A product counts in each band in which it has a variant, as it would if that band were the price filter. */
function histogram(index: SearchIndex, { hits, price }: Tally, inStock = false): FilterChoices['histogram'] {
  if (!price) return [];
  const edges = bandEdges(price.min, price.max);
  const counts = edges.slice(1).map(() => 0);
  const { values, starts, ends } = index.offers;
  for (let place = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    let counted = 0;
    for (let offer = starts[slot]!; offer < ends[slot]!; offer += OFFER_SIZE) {
      if (inStock && values[offer + IN_STOCK] === 0) break;
      const band = bandOf(edges, values[offer + PRICE]!);
      if (!(counted & (1 << band))) counts[band]!++;
      counted |= 1 << band;
    }
  }
  return counts.map((count, band) => ({ from: edges[band]!, to: edges[band + 1]!, count }));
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
  const brands = counts.brandIds.filter((id) => id !== NO_BRAND && index.brands.all[id]!.key.includes(sought));
  const inAnyStore = filters.storeId === undefined ? counts : tally(index, matches, { ...filters, storeId: undefined });
  const priced = filters.minPrice !== undefined || filters.maxPrice !== undefined;
  const atAnyPrice = priced ? tally(index, matches, { ...filters, minPrice: undefined, maxPrice: undefined }) : counts;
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
