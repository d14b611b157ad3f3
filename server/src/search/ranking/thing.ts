import { CATEGORY_IDS } from '@toptan/contract/categories';
import { AFTER_BREAK, wordIdOf } from '../index/field';
import type { SearchIndex } from '../index/search-index';
import { sampleOf } from '../sample';
import { COST } from './costs';
import { familyOf, Role, roleFinder } from './grammar';
import type { TitleFit } from './title-fit';

const SAMPLE_SIZE = 150;
/** A compound's last noun can be this many words on: çay saklama kutusu. */
const LOOK_AHEAD = 3;
/** A sampled match's vote halves with each so much cost. */
const HALVING_COST = 3;
const LATE_PLACE = 8;
const MAX_ACCESSORIES = 8;

const COST_BEFORE = {
  [Role.Noun]: COST.beforeNoun,
  [Role.Describes]: COST.beforeAdjective,
  [Role.Unclear]: COST.beforeUnclear,
};

/** Tells the thing that a query names from the things made for it: a drill from a drill bit. */
export class ThingJudge {
  private readonly roleOf: (wordId: number) => Role;
  /** Words that close a compound with the query's noun in some title, in all their forms: uç, ucu, uçlu for matkap. */
  private readonly accessories = new Set<number>();
  /** By place in CATEGORY_IDS: the fewer of the best matches a category has, the more it costs. */
  readonly categoryCosts: Float64Array;

  /** Learns from a sample of the matches what the noun's accessories are, and where the best matches are filed. */
  constructor(
    private readonly index: SearchIndex,
    private readonly fit: TitleFit,
    matches: Uint32Array,
  ) {
    const { vocabulary, columns } = index;
    this.roleOf = roleFinder(vocabulary);
    const votes = new Float64Array(CATEGORY_IDS.length);
    const governors = new Map<number, number>();
    const sample = sampleOf(index, matches, SAMPLE_SIZE);
    for (let place = 0; place < sample.length; place++) {
      const slot = sample[place]!;
      const fitCost = fit.measure(slot) + COST.perTitleWord * columns.titleLengths[slot]!;
      const modifierCost = this.modifierCost();
      votes[columns.categories[slot]!]! += Math.exp((-Math.LN2 * (fitCost + modifierCost)) / HALVING_COST);
      if (modifierCost !== COST.governed) continue;
      const governor = wordIdOf(index.names.tokens.values[fit.headEnd]!);
      governors.set(governor, (governors.get(governor) ?? 0) + 1);
    }
    const most = Math.max(...votes) || 1;
    this.categoryCosts = votes.map((vote) => COST.otherCategory * (1 - vote / most));
    const { words } = vocabulary;
    const commonest = [...governors.keys()]
      .sort((a, b) => governors.get(b)! - governors.get(a)! || (words[a]!.key < words[b]!.key ? -1 : 1))
      .slice(0, MAX_ACCESSORIES);
    for (const governor of commonest) for (const id of familyOf(vocabulary, governor)) this.accessories.add(id);
  }

  /** The cost of the signs, in the title that `fit` measured last, that the product is not the thing itself. */
  titleCost(): number {
    return this.modifierCost() + this.accessoryCost() + this.afterthoughtCost();
  }

  /** In a Turkish compound the last noun is the thing, so a noun with another after it only says what that is for. */
  private modifierCost(): number {
    const { fit } = this;
    if (fit.headEnd === 0) return COST.beforeNoun;
    const { values } = this.index.names.tokens;
    let cost = 0;
    for (let ahead = 0; ahead < LOOK_AHEAD; ahead++) {
      const token = values[fit.headEnd + ahead]!;
      const role = this.roleOf(wordIdOf(token));
      if (token & AFTER_BREAK || role === Role.Stop) break;
      if (fit.isAsked(token)) continue;
      if (role === Role.Governs) return ahead === 0 ? COST.governed : Math.max(cost, COST.governedFromAfar);
      if (ahead === 0) cost = COST_BEFORE[role];
    }
    return cost;
  }

  /** Sellers drop the ending (`çay kaşık`) or turn the order round (`KAŞIK ÇAY`). */
  private accessoryCost(): number {
    const { headStart, headEnd } = this.fit;
    if (headEnd === 0 || this.accessories.size === 0) return 0;
    const { values } = this.index.names.tokens;
    return this.isAccessory(values[headStart - 1] ?? 0) || this.isAccessory(values[headEnd]!)
      ? COST.besideAccessory
      : 0;
  }

  /** A title names its thing early, and before any punctuation. */
  private afterthoughtCost(): number {
    const { headStart, headEnd, wordsBeforeHead } = this.fit;
    if (headEnd === 0) return 0;
    const afterBreak = this.index.names.tokens.values[headStart]! & AFTER_BREAK;
    return (afterBreak ? COST.afterthought : 0) + (wordsBeforeHead >= LATE_PLACE ? COST.afterthought : 0);
  }

  private isAccessory(token: number): boolean {
    return this.accessories.has(wordIdOf(token)) && !this.fit.isAsked(token);
  }
}
