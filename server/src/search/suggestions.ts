import { CATEGORY_IDS, CATEGORY_NAMES } from '@toptan/contract/categories';
import { MAX_QUERY_LENGTH, type Suggestions } from '@toptan/contract/search';
import { compareNames, nameKey } from '@toptan/contract/text';
import { AFTER_BREAK, wordIdOf } from './index/field';
import type { SearchIndex } from './index/search-index';
import type { Word } from './index/vocabulary';
import { REACHES } from './matching';
import type { ExpandedTerm } from './query/expand';
import { spanOf } from './query/terms';
import { Role, roleFinder } from './ranking/grammar';
import { sampleOf } from './sample';
import { OPTIONAL_WORDS } from './text/tokens';
import { understand } from './understanding';
import { withScratch } from './scratch';

const MAX_COMPLETIONS = 8;
const MAX_BRANDS = 3;
const SAMPLE_SIZE = 1500;

/** The commonest ways in which the matching titles finish the last term, and go on for one word after it. */
function commonEndings(index: SearchIndex, last: ExpandedTerm, matches: Uint32Array, typed: Set<string>): string[] {
  const { vocabulary, names } = index;
  const roleOf = roleFinder(vocabulary);
  const { key } = last.tokens[0]!;
  const finishing = new Set(last.unfinished ? vocabulary.beginningWith(key) : vocabulary.withKeys([key]));
  const endings = new Map<string, { words: Word[]; count: number }>();
  const count = (...words: Word[]): void => {
    const ending = words.map((word) => word.key).join(' ');
    endings.set(ending, { words, count: (endings.get(ending)?.count ?? 0) + 1 });
  };
  for (const slot of sampleOf(index, matches, SAMPLE_SIZE)) {
    const tokens = names.tokens.get(slot);
    const at = tokens.findIndex((token) => finishing.has(wordIdOf(token)));
    if (at < 0) continue;
    const [word, next] = [vocabulary.words[wordIdOf(tokens[at]!)]!, vocabulary.words[wordIdOf(tokens[at + 1]!)]!];
    if (last.unfinished) count(word);
    const goesOn = !(tokens[at + 1]! & AFTER_BREAK) && roleOf(next.id) !== Role.Stop && next.key.length > 1;
    if (goesOn && !typed.has(next.key) && !OPTIONAL_WORDS.has(next.key)) count(word, next);
  }
  return [...endings]
    .sort(([a, ofA], [b, ofB]) => ofB.count - ofA.count || compareNames(a, b))
    .slice(0, MAX_COMPLETIONS)
    .map(([, { words }]) => words.map((word) => vocabulary.commonSpelling(word.key)).join(' '));
}

function completionsOf(index: SearchIndex, text: string): string[] {
  const { query, matches } = understand(index, text, REACHES.ranked);
  const last = query.terms.at(-1);
  if (!last || matches.length === 0) return [];
  if (last.hasNumber) return [query.text.trim()];
  const typed = new Set(query.terms.map((term) => term.tokens[0]!.key));
  const before = query.text.slice(0, spanOf(last).start).trimStart();
  const completions = commonEndings(index, last, matches, typed).map((ending) => before + ending);
  return completions.length > 0 ? completions.filter(({ length }) => length <= MAX_QUERY_LENGTH) : [query.text.trim()];
}

/** What to offer while `text` is being typed. Each suggestion comes from a visible product, so it leads to one. */
export function suggest(index: SearchIndex, text: string): Suggestions {
  const sought = nameKey(text);
  if (sought === '') return { completions: [], brands: [], categories: [] };
  const beginsWord = (key: string): boolean => key.startsWith(sought) || key.includes(` ${sought}`);
  return {
    completions: withScratch(() => completionsOf(index, text)),
    brands: index.brands.all
      .filter((brand) => brand.products > 0 && beginsWord(brand.key))
      .sort(
        (a, b) =>
          Number(b.key === sought) - Number(a.key === sought) ||
          b.products - a.products ||
          compareNames(a.name, b.name),
      )
      .slice(0, MAX_BRANDS)
      .map(({ name, products }) => ({ name, count: products })),
    categories: CATEGORY_IDS.map((id, place) => ({ id, count: index.shelves[place]!.slots.length })).filter(
      ({ id, count }) => count > 0 && Object.values(CATEGORY_NAMES[id]).map(nameKey).some(beginsWord),
    ),
  };
}
