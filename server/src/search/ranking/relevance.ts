import type { SearchIndex } from '../index/search-index';
import type { Leaders } from '../leaders';
import type { Understanding } from '../understanding';
import { COST } from './costs';
import { ThingJudge } from './thing';
import { TitleFit } from './title-fit';

/** Offers the hits with their costs. `standingOf` is given if a filter has a say in which variant is shown. */
export function offerByRelevance(
  leaders: Leaders,
  index: SearchIndex,
  { query, matches }: Understanding,
  hits: Uint32Array,
  standingOf?: (slot: number) => number,
): void {
  const fit = new TitleFit(index, query.terms);
  const { cheaper, floor } = fit.lastTermFloor();
  const alone = query.terms.length === 1;
  // What `su` names is learnt from su, not from all that begins so.
  const thing = new ThingJudge(index, fit, alone && cheaper.length > 0 ? cheaper : matches);
  // The more words a buyer types, the less is left to guess.
  const guessWeight = alone ? 1 : COST.guessWeightForPhrases;

  const { standings, categories, titleLengths } = index.columns;
  const { categoryCosts } = thing;
  const { perTitleWord } = COST;
  // From the end, where the newest products are: they win ties, so the bar is soon hard to pass.
  for (let place = hits.length - 1, next = cheaper.length - 1; place >= 0; place--) {
    const slot = hits[place]!;
    // First all that is known without reading the title. Only a hit that can still make the page is then read.
    const known =
      (standingOf ? standingOf(slot) : standings[slot]!) +
      (guessWeight * categoryCosts[categories[slot]!]! + perTitleWord * titleLengths[slot]!);
    if (known > leaders.bar) continue;
    while (next >= 0 && cheaper[next]! > slot) next--;
    if (known + floor > leaders.bar && (next < 0 || cheaper[next] !== slot)) continue;
    const fitted = known + fit.measure(slot);
    if (fitted <= leaders.bar) leaders.offer(slot, fitted + guessWeight * thing.titleCost());
  }
}
