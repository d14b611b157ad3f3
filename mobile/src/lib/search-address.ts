// A search as the parameters of a screen's address, which are those of GET /products.
import { searchQuery, type SearchQuery } from '@toptan/contract/search';
import { z } from 'zod';

type Params = Record<string, string | string[] | undefined>;

const { page: _page, ...fields } = searchQuery.shape;
const FIELDS = Object.entries<z.ZodType>(fields);

const saysNothing = (name: string, value: unknown): boolean =>
  value === undefined || value === false || String(value) === '' || (name === 'sort' && value === 'relevance');

/** Reads what it can: one bad parameter in a link doesn't spoil the others. */
export function searchFromParams(params: Params): SearchQuery {
  const read = FIELDS.map(([name, field]) => [name, field.safeParse(params[name]).data] as const);
  return Object.fromEntries(read.filter(([name, value]) => !saysNothing(name, value)));
}

/** Names every parameter, so that setting these also removes the ones no longer wanted. */
export function paramsFromSearch(search: SearchQuery): Params {
  const written = FIELDS.map(([name, field]) => {
    const value = search[name as keyof SearchQuery];
    return [name, saysNothing(name, value) ? undefined : z.encode(field, value)];
  });
  return Object.fromEntries(written) as Params;
}

export function searchAddress(search: SearchQuery): string {
  const pairs = Object.entries(paramsFromSearch(search)).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length === 0 ? '/search' : `/search?${pairs.join('&')}`;
}
