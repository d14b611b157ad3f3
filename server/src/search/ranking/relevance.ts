import { IN_STOCK, type SearchIndex } from '../index/search-index';
import type { Understanding } from '../understanding';
import { COST } from './costs';
import { ThingJudge } from './thing';
import { TitleFit } from './title-fit';

/** Each hit's cost: the lower, the more relevant. `offerOf` finds the variant that its tile will show. */
export function relevanceCosts(
  index: SearchIndex,
  { query, matches }: Understanding,
  hits: Uint32Array,
  offerOf: (slot: number) => number,
): Float64Array {
  const costs = new Float64Array(hits.length);
  const [{ appeal }, offers] = [index, index.offers.values];
  for (let place = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    costs[place] = COST.noAppeal * (1 - appeal[slot]!) + (offers[offerOf(slot) + IN_STOCK] ? 0 : COST.soldOut);
  }
  if (query.terms.length === 0 || hits.length < 2) return costs;

  const fit = new TitleFit(index, query.terms);
  try {
    const thing = new ThingJudge(index, fit, matches);
    // The more words a buyer types, the less is left to guess.
    const guessWeight = query.terms.length === 1 ? 1 : COST.guessWeightForPhrases;
    for (let place = 0; place < hits.length; place++) {
      const slot = hits[place]!;
      costs[place]! += fit.measure(slot) + guessWeight * thing.cost(slot) + COST.perTitleWord * fit.titleLength;
    }
    return costs;
  } finally {
    fit.release();
  }
}
