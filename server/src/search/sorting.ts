import type { SortOrder } from '@toptan/contract/search';
import type { Tally } from './counting';
import { anyOfferWillDo, offerFinder, type Filters } from './filtering';
import { IN_STOCK, PRICE, type SearchIndex } from './index/search-index';
import { Leaders } from './leaders';
import { COST } from './ranking/costs';
import { offerByRelevance } from './ranking/relevance';
import type { Understanding } from './understanding';

/** Makes the function that gives a hit's key under a sort, where a filter has a say in which variant is shown. */
function filteredKey(index: SearchIndex, filters: Filters, sort: SortOrder): ((slot: number) => number) | undefined {
  if (sort === 'newest' || anyOfferWillDo(filters)) return undefined;
  const { values } = index.offers;
  const { inStock } = index.columns;
  const { column, sign } = index.columns.keysOf(sort);
  const offerOf = offerFinder(index, filters);
  return sort === 'relevance'
    ? (slot) => column[slot]! + COST.soldOut * (inStock[slot]! - values[offerOf(slot) + IN_STOCK]!)
    : (slot) => sign * values[offerOf(slot) + PRICE]!;
}

/** The hits from rank `from` up to rank `to`. Every sort ends with the higher product id first. */
export function slotsRanked(
  index: SearchIndex,
  found: Understanding & { filters: Filters },
  { hits, shelves }: Tally,
  sort: SortOrder,
  from: number,
  to: number,
): number[] {
  if (from >= hits.length) return [];
  if (shelves?.length === 1) return shelves[0]!.sortedBy(sort).slice(from, to);
  const leaders = new Leaders(to, index.columns.productIds);
  const keyOf = filteredKey(index, found.filters, sort);
  if (sort === 'relevance' && found.query.terms.length > 0 && hits.length > 1) {
    offerByRelevance(leaders, index, found, hits, keyOf);
    return leaders.ranked(from);
  }
  const { column, sign } = index.columns.keysOf(sort);
  const heads = shelves?.map((shelf) => shelf.sortedBy(sort).slice(0, to).reverse());
  const rivals = heads ? new Uint32Array(new Array<number>().concat(...heads)) : hits;
  // From the end, where the newest products are: they win ties, so the bar is soon hard to pass.
  for (let place = rivals.length - 1; place >= 0; place--) {
    const slot = rivals[place]!;
    const key = keyOf ? keyOf(slot) : sign * column[slot]!;
    if (key <= leaders.bar) leaders.offer(slot, key);
  }
  return leaders.ranked(from);
}
