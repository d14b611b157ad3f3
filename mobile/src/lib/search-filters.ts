import { readLira, type Kurus } from '@toptan/contract/money';
import { filterName, MAX_BRAND_FILTERS, searchQuery, type FilterName, type SearchQuery } from '@toptan/contract/search';
import { nameKey } from '@toptan/contract/text';
import { z } from 'zod';

export const withoutFilter = (search: SearchQuery, filter: FilterName): SearchQuery =>
  filter === 'price' ? { ...search, minPrice: undefined, maxPrice: undefined } : { ...search, [filter]: undefined };

export const withoutFilters = (search: SearchQuery): SearchQuery => filterName.options.reduce(withoutFilter, search);

const hasPriceRange = ({ minPrice, maxPrice }: SearchQuery): boolean => (minPrice ?? maxPrice) !== undefined;

/** Each brand counts as a filter of its own. */
export const countFilters = (search: SearchQuery): number =>
  [hasPriceRange(search), search.categoryId, search.storeId, search.inStock].filter(Boolean).length +
  (search.brand?.length ?? 0);

/** "Clear filters" keeps the text, unless the text is all there is to clear. */
export const cleared = (search: SearchQuery): SearchQuery =>
  countFilters(search) > 0 ? withoutFilters(search) : { ...search, q: undefined };

export const hasBrand = ({ brand = [] }: SearchQuery, name: string): boolean =>
  brand.some((ticked) => nameKey(ticked) === nameKey(name));

export function withBrandToggled(search: SearchQuery, name: string): SearchQuery {
  const { brand = [] } = search;
  const others = brand.filter((ticked) => nameKey(ticked) !== nameKey(name));
  const toggled = others.length < brand.length ? others : [...brand, name].slice(0, MAX_BRAND_FILTERS);
  return { ...search, brand: toggled.length > 0 ? toggled : undefined };
}

/** A typed price bound: `undefined` when empty, `null` when unreadable. No price has three decimals, so 1.250 is 1250. */
export function readPriceBound(typed: string): Kurus | undefined | null {
  if (typed.trim() === '') return undefined;
  const reading = readLira(typed);
  if (reading.kind === 'unreadable') return null;
  const kurus = reading.kind === 'amount' ? reading.kurus : reading.grouped;
  return z.safeEncode(searchQuery.shape.minPrice, kurus).success ? kurus : null;
}
