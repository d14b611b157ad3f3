import type { FilterName, SearchPage } from '@toptan/contract/search';
import { tally } from './counting';
import type { Filters } from './filtering';
import type { SearchIndex } from './index/search-index';
import type { ExpandedQuery } from './query/expand';
import { spanOf, withTermReplaced } from './query/terms';
import { MAX_HELPED_TERMS } from './typos';

type WayOut = NonNullable<SearchPage['wayOut']>;

const PARAMETERS: Record<FilterName, (keyof Filters)[]> = {
  price: ['minPrice', 'maxPrice'],
  brand: ['brand'],
  categoryId: ['categoryId'],
  storeId: ['storeId'],
  inStock: ['inStock'],
};

const widest = (ways: WayOut[]): WayOut | null =>
  ways.filter((way) => way.total > 0).sort((a, b) => b.total - a.total)[0] ?? null;

/** The filter whose removal gives an empty search the most products. */
export function filterToDrop(index: SearchIndex, matches: Uint32Array, filters: Filters): WayOut | null {
  const set = Object.entries(PARAMETERS).filter(([, names]) => names.some((name) => filters[name] !== undefined));
  return widest(
    set.map(([filter, names]) => {
      const rest = { ...filters, ...Object.fromEntries(names.map((name) => [name, undefined])) };
      return { drop: 'filter', filter: filter as FilterName, total: tally(index, matches, rest).hits.length };
    }),
  );
}

/** The word whose removal gives an empty search the most products. `totalOf` counts what another text would find. */
export function wordToDrop({ text, terms }: ExpandedQuery, totalOf: (text: string) => number): WayOut | null {
  const required = terms.filter((term) => !term.optional);
  if (required.length < 2 || terms.length > MAX_HELPED_TERMS) return null;
  return widest(
    required.map((term) => {
      const { start, end } = spanOf(term);
      const query = withTermReplaced(text, term, '').replace(/\s+/g, ' ').trimStart();
      return { drop: 'word', word: text.slice(start, end), query, total: totalOf(query) };
    }),
  );
}
