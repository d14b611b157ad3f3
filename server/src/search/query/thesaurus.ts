import type { Vocabulary } from '../index/vocabulary';
import { stemsOf } from '../text/endings';
import { Step, type Reading } from './reading';
import { typedTokens } from './terms';

export const keysOf = (phrase: string): string[] => typedTokens(phrase).map((token) => token.key);

/** The operator's synonyms, ready for look-up. */
export class Thesaurus {
  /** From a phrase's keys, joined, to the keys of the phrases that mean the same. */
  private readonly alternatives = new Map<string, string[][]>();

  constructor(groups: string[][]) {
    for (const group of groups.map((phrases) => phrases.map(keysOf))) {
      for (const keys of group) {
        // A phrase is filed under what may be its stem too, so that `el fenerleri` finds the entry `el feneri`.
        for (const stem of stemsOf(keys.join(''), () => 0)) {
          this.alternatives.set(stem, [...(this.alternatives.get(stem) ?? []), ...group.filter((k) => k !== keys)]);
        }
      }
    }
  }

  get isEmpty(): boolean {
    return this.alternatives.size === 0;
  }

  /** The readings that mean the same as some typed tokens, whose keys are joined in `key`. */
  readings(vocabulary: Vocabulary, key: string): Reading[] {
    if (this.isEmpty) return [];
    const phrases = new Set(stemsOf(key, vocabulary.usage).flatMap((stem) => this.alternatives.get(stem) ?? []));
    return [...phrases].map((keys) => ({
      steps: keys.map((word) => new Step(vocabulary.formsOf(word))),
      departure: 'synonym',
    }));
  }
}
