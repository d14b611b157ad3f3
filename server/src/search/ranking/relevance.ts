import { IN_STOCK, type SearchIndex } from '../index/search-index';
import type { Order } from '../selection';
import type { Understanding } from '../understanding';
import { COST } from './costs';
import { ThingJudge } from './thing';
import { TitleFit } from './title-fit';
import { scratchKeys, scratchSlots } from '../scratch';

/** What each hit costs whatever the query: for being sold out, and for a poor rating or no photo. */
function standingCosts(index: SearchIndex, hits: Uint32Array, offerOf?: (slot: number) => number): Float64Array {
  const costs = scratchKeys(hits.length);
  const { appeal, inStock } = index.columns;
  const { noAppeal, soldOut } = COST;
  for (let place = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    const available = offerOf ? index.offers.values[offerOf(slot) + IN_STOCK]! : inStock[slot]!;
    costs[place] = noAppeal * (1 - appeal[slot]!) + soldOut * (1 - available);
  }
  return costs;
}

/** The hits by cost, the most relevant first. `offerOf` finds the variant to show, if a filter has a say in that. */
export function byRelevance(
  index: SearchIndex,
  { query, matches }: Understanding,
  hits: Uint32Array,
  offerOf?: (slot: number) => number,
): Omit<Order, 'tieBreak'> {
  const keys = standingCosts(index, hits, offerOf);
  if (query.terms.length === 0 || hits.length < 2) return { keys };

  const fit = new TitleFit(index, query.terms);
  const { cheaper, floor } = fit.lastTermFloor();
  const alone = query.terms.length === 1;
  // What `su` names is learnt from su, not from all that begins so.
  const thing = new ThingJudge(index, fit, alone && cheaper.length > 0 ? cheaper : matches);
  // The more words a buyer types, the less is left to guess.
  const guessWeight = alone ? 1 : COST.guessWeightForPhrases;

  // First all that is known without reading a title. Only hits that can still make the page are then read.
  const { categories, titleLengths } = index.columns;
  const floored = scratchSlots(hits.length);
  for (let place = 0, next = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    while (next < cheaper.length && cheaper[next]! < slot) next++;
    floored[place] = next < cheaper.length && cheaper[next] === slot ? 0 : 1;
    keys[place]! +=
      guessWeight * thing.categoryCosts[categories[slot]!]! +
      COST.perTitleWord * titleLengths[slot]! +
      floor * floored[place]!;
  }
  return {
    keys,
    exactKey: (place) =>
      keys[place]! + (fit.measure(hits[place]!) - floor * floored[place]!) + guessWeight * thing.titleCost(),
  };
}
