import type { SearchIndex } from '../index/search-index';
import { OPTIONAL_WORDS } from '../text/tokens';
import { numberReadings, openingReadings } from './number-readings';
import { canMatch, type Reading } from './reading';
import { termsOf, type Term } from './terms';
import { joinedReadings, wordReadings } from './word-readings';

/** A term with everything in the catalogue that would satisfy it. A reading of several terms is listed in each. */
export interface ExpandedTerm extends Term {
  readings: Reading[];
  optional: boolean;
}

export interface ExpandedQuery {
  text: string;
  terms: ExpandedTerm[];
  /** Readings of the whole query that count only at the start of a title. */
  openings: Reading[];
}

/** The most terms that are read as one joined word or one synonym. */
export const MAX_PHRASE_TERMS = 4;

/** The readings that take a run of terms as a whole. */
function phraseReadings({ vocabulary, thesaurus }: SearchIndex, run: Term[]): Reading[] {
  const key = run.map((term) => term.tokens.map((token) => token.key).join('')).join('');
  const joins = run.length > 1 && run.length <= 3 && !run.some((term) => term.hasNumber);
  const joined = joins ? joinedReadings(vocabulary, key, run.at(-1)!.unfinished) : [];
  return [...joined, ...thesaurus.readings(vocabulary, key)];
}

export function expand(index: SearchIndex, text: string): ExpandedQuery {
  const { vocabulary } = index;
  const typed = termsOf(text);
  const isOptional = (term: Term): boolean => !term.hasNumber && OPTIONAL_WORDS.has(term.tokens[0]!.key);
  const terms = typed.map((term) => ({
    tokens: term.tokens,
    hasNumber: term.hasNumber,
    unfinished: term.unfinished,
    optional: isOptional(term) && !typed.every(isOptional),
    readings: term.hasNumber
      ? numberReadings(vocabulary, term).filter(canMatch)
      : wordReadings(vocabulary, term.tokens[0]!, term.unfinished).slice(),
  }));
  for (let first = 0; first < terms.length; first++) {
    for (let end = first + 1; end <= Math.min(first + MAX_PHRASE_TERMS, terms.length); end++) {
      if (end === first + 1 && index.thesaurus.isEmpty) continue;
      const run = terms.slice(first, end);
      const readings = phraseReadings(index, run).filter(canMatch);
      for (const term of run) term.readings.push(...readings);
    }
  }
  return { text, terms, openings: openingReadings(vocabulary, typed).filter(canMatch) };
}
