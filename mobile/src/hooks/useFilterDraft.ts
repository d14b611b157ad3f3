import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { toLira, type Kurus } from '@toptan/contract/money';
import type { BrandCount, FilterChoices, SearchQuery } from '@toptan/contract/search';
import { useState } from 'react';
import { fetchFilterChoices } from '@/api/endpoints/search';
import { listKey } from '@/lib/query-keys';
import { searchAddress } from '@/lib/search-address';
import { readPriceBound, withoutFilters } from '@/lib/search-filters';
import { useFormats } from './useFormats';
import { useSettled } from './useSettled';

export interface DraftTexts {
  min: string;
  max: string;
  brand: string;
}

export interface FilterDraft {
  search: SearchQuery;
  change: (search: SearchQuery) => void;
  texts: DraftTexts;
  type: (texts: Partial<DraftTexts>) => void;
  clear: () => void;
  priceFault?: 'min' | 'max' | 'order';
  choices?: FilterChoices;
  /** False while `choices` are still those of an earlier draft. */
  counted: boolean;
  error: unknown;
  retry: () => unknown;
}

function readRange(minText: string, maxText: string): { fault?: FilterDraft['priceFault']; range: SearchQuery } {
  const [minPrice, maxPrice] = [readPriceBound(minText), readPriceBound(maxText)];
  const open = { minPrice: undefined, maxPrice: undefined };
  if (minPrice === null) return { fault: 'min', range: open };
  if (maxPrice === null) return { fault: 'max', range: open };
  if ((minPrice ?? 0) > (maxPrice ?? Infinity)) return { fault: 'order', range: open };
  return { range: { minPrice, maxPrice } };
}

/** Ticking a brand changes no brand's count, so rows keep their places for as long as `basis` is the same. */
function useSteadyBrands(basis: string | undefined, brands: BrandCount[] = []): BrandCount[] {
  const [shown, setShown] = useState({ basis, brands });
  const kept = shown.basis === basis ? shown.brands : [];
  const merged = [...new Map([...kept, ...brands].map((brand) => [brand.name, brand])).values()];
  if (shown.basis !== basis || merged.length > kept.length) setShown({ basis, brands: merged });
  return merged;
}

/** The filter sheet's unapplied state, with what the server counts for it. `scope` is part of every search. */
export function useFilterDraft(applied: SearchQuery, scope?: SearchQuery): FilterDraft {
  const { language } = useFormats();
  const asTyped = (kurus?: Kurus): string =>
    kurus === undefined ? '' : String(toLira(kurus)).replace('.', language === 'tr' ? ',' : '.');
  const [ticked, change] = useState(applied);
  const [texts, setTexts] = useState({ min: asTyped(applied.minPrice), max: asTyped(applied.maxPrice), brand: '' });

  const { fault, range } = readRange(texts.min, texts.max);
  const search = { ...ticked, ...range };
  const asked = { ...ticked, ...readRange(useSettled(texts.min), useSettled(texts.max)).range, ...scope };
  const brandText = useSettled(texts.brand) || undefined;

  const query = useQuery({
    queryKey: listKey('facets', searchAddress(asked), brandText),
    queryFn: async ({ signal }) => ({
      ...(await fetchFilterChoices({ ...asked, brandText }, signal)),
      basis: `${searchAddress({ ...asked, brand: undefined })} ${brandText}`,
    }),
    placeholderData: keepPreviousData,
  });
  const brands = useSteadyBrands(query.data?.basis, query.data?.brands);

  return {
    search,
    change,
    texts,
    type: (typed) => setTexts({ ...texts, ...typed }),
    clear() {
      change(withoutFilters(ticked));
      setTexts({ min: '', max: '', brand: '' });
    },
    priceFault: fault,
    choices: query.data && { ...query.data, brands },
    counted: !query.isPlaceholderData,
    error: query.error,
    retry: query.refetch,
  };
}
