import { AFTER_BREAK, wordIdOf } from '../index/field';
import type { SearchIndex } from '../index/search-index';
import { COST } from './costs';
import { Role, roleFinder } from './grammar';
import type { TitleFit } from './title-fit';

/** A compound's last noun can be this many words on: çay saklama kutusu. */
const LOOK_AHEAD = 3;
const LATE_PLACE = 8;

const COST_BEFORE = {
  [Role.Noun]: COST.beforeNoun,
  [Role.Describes]: COST.beforeAdjective,
  [Role.Unclear]: COST.beforeUnclear,
};

/** Tells the thing that a query names from the things made for it: a drill from a drill bit. */
export class ThingJudge {
  private readonly roleOf: (wordId: number) => Role;

  constructor(
    private readonly index: SearchIndex,
    private readonly fit: TitleFit,
  ) {
    this.roleOf = roleFinder(index.vocabulary);
  }

  /** The cost of the signs, in the title that `fit` measured last, that the product is not the thing itself. */
  titleCost(accessories: Set<number>): number {
    return this.modifierCost() + this.accessoryCost(accessories) + this.afterthoughtCost();
  }

  /** In a Turkish compound the last noun is the thing, so a noun with another after it only says what that is for. */
  modifierCost(): number {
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
  private accessoryCost(accessories: Set<number>): number {
    const { headStart, headEnd } = this.fit;
    if (headEnd === 0 || accessories.size === 0) return 0;
    const { values } = this.index.names.tokens;
    return this.isAmong(accessories, values[headStart - 1] ?? 0) || this.isAmong(accessories, values[headEnd]!)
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

  private isAmong(accessories: Set<number>, token: number): boolean {
    return accessories.has(wordIdOf(token)) && !this.fit.isAsked(token);
  }
}
