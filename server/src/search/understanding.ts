import type { SearchIndex } from './index/search-index';
import { matchQuery, type Reach } from './matching';
import { expand, type ExpandedQuery } from './query/expand';
import { correct } from './typos';

/** What a text was taken to mean, and what that finds in the whole catalogue, before any filter. */
export interface Understanding {
  query: ExpandedQuery;
  matches: Uint32Array;
  corrected: boolean;
}

export function understand(index: SearchIndex, text: string, reaches: Reach[]): Understanding {
  const typed = expand(index, text);
  const matches = matchQuery(index, typed, reaches);
  const correction = matches.length === 0 ? correct(index, typed) : null;
  if (correction === null) return { query: typed, matches, corrected: false };
  const query = expand(index, correction);
  return { query, matches: matchQuery(index, query, reaches), corrected: true };
}
