import { wordIdOf } from '../index/field';
import type { SearchIndex } from '../index/search-index';
import { NO_WORD, type WordIds } from '../index/vocabulary';
import type { ExpandedTerm } from '../query/expand';
import { phraseEnd, type Reading } from '../query/reading';
import { slotsIn } from '../scratch';
import { COST } from './costs';

/** A reading of one term, ready to be looked for. */
interface Cue {
  term: number;
  phrase: Reading['steps'] | undefined;
  firstWords: WordIds;
  cost: number;
}

/** Cues are bits of one integer. A query with more is so long that its first terms settle the order. */
const MAX_CUES = 31;
const MAX_TERMS = 10;

/** Measures how well titles fit a query's terms. */
export class TitleFit {
  /** Where the query's last word stands in the title last measured: `headEnd` is 0 if it doesn't. */
  headStart = 0;
  headEnd = 0;
  wordsBeforeHead = 0;

  private readonly cues: Cue[] = [];
  /** For each word id, the cues that can start with it. */
  private readonly cuesByWord: Int32Array;
  private readonly missCosts: number[] = [];
  private readonly head: number;
  /** No reading costs less, so a lone term that is found at this cost needs no further look. */
  private readonly leastCost: number;
  private readonly costs: Float64Array;
  private readonly ends: Int32Array;

  constructor(
    private readonly index: SearchIndex,
    terms: ExpandedTerm[],
  ) {
    this.cuesByWord = index.vocabulary.blankMarks();
    for (const [term, { readings, optional }] of terms.slice(0, MAX_TERMS).entries()) {
      if (term > 0 && this.cues.length + readings.length > MAX_CUES) break;
      this.missCosts.push(optional ? COST.optionalWordMissing : COST.outsideName);
      for (const reading of readings.slice(0, MAX_CUES)) this.addCue(term, reading, terms.length === 1);
    }
    const ranked = terms.slice(0, this.missCosts.length);
    this.head = ranked.findLastIndex((term) => !term.hasNumber && !term.optional);
    this.leastCost = Math.min(...this.cues.map((cue) => cue.cost));
    this.costs = new Float64Array(ranked.length);
    this.ends = new Int32Array(ranked.length);
  }

  private addCue(term: number, reading: Reading, alone: boolean): void {
    const { steps, departure } = reading;
    const [{ cuesByWord }, bit] = [this, 1 << this.cues.length];
    for (const id of steps[0]!.words) cuesByWord[id]! |= bit;
    const cost = alone && departure === 'ending' ? COST.loneWordEnding : COST.departure[departure];
    this.cues.push({ term, phrase: steps.length > 1 ? steps : undefined, firstWords: steps[0]!.words, cost });
  }

  /** The products in which the last ranked term may be a finished word, and the least that it costs in all others. */
  lastTermFloor(): { cheaper: Uint32Array; floor: number } {
    const term = this.missCosts.length - 1;
    const cues = this.cues.filter((cue) => cue.term === term);
    const [cheap, dear] = [
      cues.filter(({ cost }) => cost < COST.soldOut),
      cues.filter(({ cost }) => cost >= COST.soldOut),
    ];
    return {
      cheaper: slotsIn(this.index.names.having(cheap.flatMap((cue) => cue.firstWords))),
      floor: Math.min(this.missCosts[term]!, ...dear.map((cue) => cue.cost)),
    };
  }

  /** Whether a word of the query can be this token. */
  isAsked(token: number): boolean {
    return this.cuesByWord[wordIdOf(token)] !== 0;
  }

  /** The cost of each term's best reading in the product's title and brand, and of terms that stand apart. */
  measure(slot: number): number {
    const { values, starts, ends: slotEnds } = this.index.names.tokens;
    const { cues, costs, ends, head, missCosts, cuesByWord } = this;
    const terms = costs.length;
    for (let term = 0; term < terms; term++) {
      costs[term] = missCosts[term]!;
      ends[term] = -1;
    }
    let inTitle = true;
    let inOrder = 0;
    let swapped = 0;
    this.headEnd = 0;
    for (let at = starts[slot]!, last = slotEnds[slot]!; at < last; at++) {
      const token = values[at]!;
      if (token === NO_WORD) inTitle = false;
      for (let bits = cuesByWord[wordIdOf(token)]!; bits !== 0; bits &= bits - 1) {
        const { term, phrase, cost } = cues[31 - Math.clz32(bits & -bits)]!;
        const end = phrase ? phraseEnd(phrase, values, at) : at + 1;
        if (end === 0) continue;
        // Equal ends mean that one joined word or synonym stands for both terms.
        const follows = term > 0 && (ends[term - 1] === at || ends[term - 1] === end);
        if (follows) inOrder |= 1 << term;
        if (term + 1 < terms && ends[term + 1] === at) swapped |= 2 << term;
        if (term === head && inTitle && (cost < costs[term]! || (follows && cost === costs[term]))) {
          this.headStart = at;
          this.headEnd = end;
          this.wordsBeforeHead = at - starts[slot]!;
        }
        if (terms === 1 && cost === this.leastCost) return cost;
        if (cost < costs[term]!) costs[term] = cost;
        ends[term] = end;
      }
    }
    let total = costs[0]!;
    for (let term = 1; term < terms; term++) {
      total += costs[term]! + (inOrder & (1 << term) ? 0 : swapped & (1 << term) ? COST.swapped : COST.apart);
    }
    return total;
  }
}
