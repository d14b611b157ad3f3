import type { SearchIndex } from './index/search-index';
import { matchTerm, matchTerms, WIDEST } from './matching';
import type { RoaringBitmap32 } from 'roaring-wasm';
import type { ExpandedQuery, ExpandedTerm } from './query/expand';
import { fartherWords, nearWords, type NearWord } from './query/near-words';
import { withTermReplaced } from './query/terms';

/** Longer queries get no help: the work grows with the square of their length, and they are pasted, not typed. */
export const MAX_HELPED_TERMS = 10;
const MAX_CORRECTIONS = 3;
const MAX_CANDIDATES = 24;
const MAX_LONE_CANDIDATES = 3;
/** A search finds "a stray few" up to this many products, and another spelling "many" from this many times more. */
const FEW = 10;
const MANY_TIMES = 5;

interface Respelling {
  term: ExpandedTerm;
  key: string;
  found: RoaringBitmap32;
  likelihood: number;
}

const keyOf = (term: ExpandedTerm): string => term.tokens[0]!.key;

/** Numbers and codes are never corrected. */
const nearTerm = ({ vocabulary }: SearchIndex, term: ExpandedTerm): NearWord[] =>
  term.hasNumber || term.optional ? [] : nearWords(vocabulary, keyOf(term));

/** The candidates for a term that find products among `within`. */
function respellings(
  { vocabulary, names, details }: SearchIndex,
  term: ExpandedTerm,
  candidates: NearWord[],
  within: RoaringBitmap32 | undefined,
): Respelling[] {
  // With no other word to fit, the commonest candidates are sure to win.
  return candidates.slice(0, within ? MAX_CANDIDATES : MAX_LONE_CANDIDATES).flatMap(({ key, odds }) => {
    const [words, forms] = [vocabulary.withKeys([key]), vocabulary.formsOf(key)];
    const found = names.having(forms, within).orInPlace(details.having(forms, within));
    if (found.isEmpty) return [];
    const likelihood = odds * (names.having(words, within).size + found.size / 10);
    return [{ term, key, found, likelihood }];
  });
}

const likeliest = (all: Respelling[]): Respelling | undefined => all.sort((a, b) => b.likelihood - a.likelihood)[0];

const othersThan = (index: SearchIndex, query: ExpandedQuery, ...left: ExpandedTerm[]): RoaringBitmap32 | undefined =>
  matchTerms(
    index,
    query.terms.filter((term) => !left.includes(term)),
    WIDEST,
  );

const inContext = (
  index: SearchIndex,
  query: ExpandedQuery,
  term: ExpandedTerm,
  candidates: NearWord[],
): Respelling[] =>
  candidates.length === 0 ? [] : respellings(index, term, candidates, othersThan(index, query, term));

/** Later terms first, so that the places of the earlier ones hold. */
const rewritten = ({ vocabulary }: SearchIndex, { text }: ExpandedQuery, changes: Respelling[]): string =>
  changes.reduceRight((result, { term, key }) => withTermReplaced(result, term, vocabulary.commonSpelling(key)), text);

/** For a query that finds nothing: the likeliest query, a slip or two away, that finds something. */
export function correct(index: SearchIndex, query: ExpandedQuery): string | null {
  if (query.terms.length > MAX_HELPED_TERMS) return null;
  const unknown = query.terms.filter((term) => !term.optional && matchTerm(index, term, WIDEST).isEmpty);
  if (unknown.length > MAX_CORRECTIONS || unknown.some((term) => term.hasNumber)) return null;
  if (unknown.length === 0) {
    // The slip made another real word, so any of them may be the wrong one.
    const best = likeliest(query.terms.flatMap((term) => inContext(index, query, term, nearTerm(index, term))));
    return best ? rewritten(index, query, [best]) : null;
  }
  const changes: Respelling[] = [];
  let within = othersThan(index, query, ...unknown);
  for (const term of unknown) {
    const best =
      likeliest(respellings(index, term, nearTerm(index, term), within)) ??
      likeliest(respellings(index, term, fartherWords(index.vocabulary, keyOf(term), term.unfinished), within));
    if (!best) return null;
    changes.push(best);
    within = best.found;
  }
  return rewritten(index, query, changes);
}

/** How often the catalogue has the term as it is typed. Other endings don't count: kalbı may be kalıbı, not kalp. */
const usesOf = ({ vocabulary }: SearchIndex, term: ExpandedTerm): number =>
  term.unfinished ? vocabulary.usesOf(vocabulary.beginningWith(keyOf(term))) : vocabulary.usage(keyOf(term));

/** For a query that finds a stray few products: a near spelling that finds many. */
export function suggestSpelling(index: SearchIndex, query: ExpandedQuery, found: number): string | null {
  if (found > FEW || query.terms.length > MAX_HELPED_TERMS) return null;
  const candidates = query.terms.flatMap((term) => {
    const uses = usesOf(index, term);
    const near = uses > 2 * FEW ? [] : nearTerm(index, term);
    return inContext(
      index,
      query,
      term,
      near.filter((word) => word.uses >= MANY_TIMES * Math.max(uses, 1)),
    );
  });
  const best = likeliest(candidates.filter((candidate) => candidate.found.size >= MANY_TIMES * found));
  return best ? rewritten(index, query, [best]) : null;
}
