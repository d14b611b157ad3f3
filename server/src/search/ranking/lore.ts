import { CATEGORY_IDS } from '@toptan/contract/categories';
import { wordIdOf } from '../index/field';
import type { SearchIndex } from '../index/search-index';
import { sampleOf } from '../sample';
import { COST } from './costs';
import { familyOf } from './grammar';
import type { ThingJudge } from './thing';
import type { TitleFit } from './title-fit';

const SAMPLE_SIZE = 150;
/** A sampled match's vote halves with each so much cost. */
const HALVING_COST = 3;
const MAX_ACCESSORIES = 8;

/** What the catalogue tells about the thing that a query names. */
export interface Lore {
  /** Words that close a compound with the query's noun in some title, in all their forms: uç, ucu, uçlu for matkap. */
  accessories: Set<number>;
  /** By place in CATEGORY_IDS: the fewer of the best matches a category has, the more it costs. */
  categoryCosts: Float64Array;
}

/** Learns from a sample of the matches what the noun's accessories are, and where the best matches are filed. */
export function learn(index: SearchIndex, fit: TitleFit, thing: ThingJudge, matches: Uint32Array): Lore {
  const { vocabulary, columns, names } = index;
  const votes = new Float64Array(CATEGORY_IDS.length);
  const governors = new Map<number, number>();
  const sample = sampleOf(index, matches, SAMPLE_SIZE);
  names.tokens.fetchAhead(sample, sample.length);
  for (let place = 0; place < sample.length; place++) {
    const slot = sample[place]!;
    const fitCost = fit.measure(slot) + COST.perTitleWord * columns.titleLengths[slot]!;
    const modifierCost = thing.modifierCost();
    votes[columns.categories[slot]!]! += Math.exp((-Math.LN2 * (fitCost + modifierCost)) / HALVING_COST);
    if (modifierCost !== COST.governed) continue;
    const governor = wordIdOf(names.tokens.values[fit.headEnd]!);
    governors.set(governor, (governors.get(governor) ?? 0) + 1);
  }
  const most = Math.max(...votes) || 1;
  const { words } = vocabulary;
  const commonest = [...governors.keys()]
    .sort((a, b) => governors.get(b)! - governors.get(a)! || (words[a]!.key < words[b]!.key ? -1 : 1))
    .slice(0, MAX_ACCESSORIES);
  return {
    accessories: new Set(commonest.flatMap((governor) => familyOf(vocabulary, governor))),
    categoryCosts: votes.map((vote) => COST.otherCategory * (1 - vote / most)),
  };
}
