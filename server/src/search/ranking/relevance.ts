import { CATEGORY_IDS } from '@toptan/contract/categories';
import { AFTER_BREAK, wordIdOf } from '../index/field';
import { IN_STOCK, type SearchIndex } from '../index/search-index';
import type { ExpandedQuery } from '../query/expand';
import { COST } from './costs';
import { Role, roleFinder } from './grammar';
import { TitleFit } from './title-fit';

const SAMPLE_SIZE = 300;
const LOOK_AHEAD = 3;

export function relevanceCosts(
  index: SearchIndex,
  query: ExpandedQuery,
  matches: Uint32Array,
  hits: Uint32Array,
  offerOf: (slot: number) => number,
): Float64Array {
  const costs = new Float64Array(hits.length);
  const offers = index.offers.values;
  for (let place = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    costs[place] = COST.noAppeal * (1 - index.appeal[slot]!) + (offers[offerOf(slot) + IN_STOCK] ? 0 : COST.soldOut);
  }
  if (query.terms.length === 0) return costs;
  const fit = new TitleFit(index, query.terms);
  const roleOf = roleFinder(index);
  const { values } = index.names.tokens;
  const modifierCost = (): number => {
    if (fit.headEnd === 0) return COST.beforeNoun;
    let cost = 0;
    for (let ahead = 0; ahead < LOOK_AHEAD; ahead++) {
      const token = values[fit.headEnd + ahead]!;
      const role = roleOf(wordIdOf(token));
      if (token & AFTER_BREAK || role === Role.Stop) break;
      if (fit.isAsked(token)) continue;
      if (role === Role.Governs) return ahead === 0 ? COST.governed : COST.governedFromAfar;
      if (ahead === 0) cost = role === Role.Noun ? COST.beforeNoun : role === Role.Unclear ? COST.beforeUnclear : 0;
    }
    return cost;
  };
  const votes = new Float64Array(CATEGORY_IDS.length);
  const stride = Math.ceil(matches.length / SAMPLE_SIZE);
  for (const slot of matches) {
    if (index.productIds[slot]! % stride !== 0) continue;
    votes[index.categories[slot]!]! += 2 ** (-(fit.measure(slot) + modifierCost()) / 3);
  }
  const most = Math.max(...votes) || 1;
  for (let place = 0; place < hits.length; place++) {
    const slot = hits[place]!;
    costs[place]! +=
      fit.measure(slot) +
      modifierCost() +
      COST.perTitleWord * fit.titleLength +
      COST.otherCategory * (1 - votes[index.categories[slot]!]! / most);
  }
  fit.release();
  return costs;
}
