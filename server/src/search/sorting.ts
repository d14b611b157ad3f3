import type { SortOrder } from '@toptan/contract/search';
import { anyOfferWillDo, offerFinder, type Filters } from './counting';
import { PRICE, type SearchIndex } from './index/search-index';
import { byRelevance } from './ranking/relevance';
import type { Order } from './selection';
import type { Understanding } from './understanding';
import { scratchKeys } from './scratch';

function byPrice(
  index: SearchIndex,
  hits: Uint32Array,
  sign: number,
  offerOf?: (slot: number) => number,
): Float64Array {
  const keys = scratchKeys(hits.length);
  const { shownPrices } = index.columns;
  for (let place = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    keys[place] = sign * (offerOf ? index.offers.values[offerOf(slot) + PRICE]! : shownPrices[slot]!);
  }
  return keys;
}

function byAge({ columns: { createdAt } }: SearchIndex, hits: Uint32Array): Float64Array {
  const keys = scratchKeys(hits.length);
  for (let place = 0; place < hits.length; place++) keys[place] = -createdAt[hits[place]!]!;
  return keys;
}

/** The order of the hits. Every sort ends with the higher product id first. */
export function orderOf(
  index: SearchIndex,
  found: Understanding & { filters: Filters },
  hits: Uint32Array,
  sort: SortOrder,
): Order {
  const { productIds } = index.columns;
  const tieBreak = (a: number, b: number): number => productIds[hits[b]!]! - productIds[hits[a]!]!;
  const offerOf = anyOfferWillDo(found.filters) ? undefined : offerFinder(index, found.filters);
  if (sort === 'relevance') return { ...byRelevance(index, found, hits, offerOf), tieBreak };
  if (sort === 'newest') return { keys: byAge(index, hits), tieBreak };
  return { keys: byPrice(index, hits, sort === 'price_asc' ? 1 : -1, offerOf), tieBreak };
}
