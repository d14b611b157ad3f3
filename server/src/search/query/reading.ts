import { AS_UNIT, wordIdOf } from '../index/field';
import type { Vocabulary, WordIds } from '../index/vocabulary';

/** One place in a phrase. */
export class Step {
  private ids: Set<number> | undefined;

  constructor(
    readonly words: WordIds,
    /** An optional step is passed over where it doesn't fit; a forbidden one must not fit. */
    readonly need: 'required' | 'optional' | 'forbidden' = 'required',
    /** Whether the token must be, or must not be, the unit of the number before it. */
    private readonly asUnit?: boolean,
    /** Given if the words are all those that begin so. */
    readonly prefix?: string,
  ) {}

  static beginningWith(vocabulary: Vocabulary, prefix: string): Step {
    return new Step(vocabulary.beginningWith(prefix), 'required', undefined, prefix);
  }

  fits(token: number): boolean {
    this.ids ??= new Set(this.words);
    return this.ids.has(wordIdOf(token)) && this.asUnit !== !(token & AS_UNIT);
  }
}

/** How a reading departs from what was typed. Ranking puts a price on each. */
export type Departure = 'none' | 'ending' | 'spacing' | 'synonym' | 'unit' | 'letters' | 'caseEnding' | 'unfinished';

/** One way to understand a term: as a word, or as words next to each other. Its first step is required. */
export interface Reading {
  steps: Step[];
  departure: Departure;
}

export const canMatch = ({ steps }: Reading): boolean =>
  steps.length > 0 && steps.every((step) => step.need !== 'required' || step.words.length > 0);

/** The place behind the phrase if it starts at `tokens[at]`, or else 0. */
export function phraseEnd(steps: Step[], tokens: Int32Array, at: number): number {
  for (const step of steps) {
    const fits = step.fits(tokens[at]!);
    if (fits ? step.need === 'forbidden' : step.need === 'required') return 0;
    if (fits) at++;
  }
  return at;
}
