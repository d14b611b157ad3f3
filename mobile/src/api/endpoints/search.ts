import {
  filterChoicesRoute,
  searchRoute,
  suggestionsRoute,
  type FilterChoices,
  type SearchPage,
  type SearchQuery,
  type Suggestions,
} from '@toptan/contract/search';
import { callRoute } from '../client';

export const fetchSearchPage = (query: SearchQuery, signal?: AbortSignal): Promise<SearchPage> =>
  callRoute(searchRoute, { query, signal });

export const fetchFilterChoices = (
  query: SearchQuery & { brandText?: string },
  signal?: AbortSignal,
): Promise<FilterChoices> => callRoute(filterChoicesRoute, { query, signal });

export const fetchSuggestions = (q: string, signal?: AbortSignal): Promise<Suggestions> =>
  callRoute(suggestionsRoute, { query: { q }, signal });
