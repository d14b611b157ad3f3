import type { FilterName, SearchQuery } from '@toptan/contract/search';
import { useTranslation } from 'react-i18next';
import { useFormats } from './useFormats';
import { useStoreFront } from './useStoreFront';

/** Each filter that is set, in the words of its chip. */
export function useFilterNames(search: SearchQuery): Record<FilterName, string | undefined> {
  const { t } = useTranslation();
  const { lira, category } = useFormats();
  const { minPrice, maxPrice, categoryId, storeId } = search;
  const store = useStoreFront(storeId).data;

  function priceRange(): string | undefined {
    if (minPrice === undefined) return maxPrice === undefined ? undefined : t('search.upTo', { price: lira(maxPrice) });
    return maxPrice === undefined
      ? t('search.from', { price: lira(minPrice) })
      : `${lira(minPrice)} – ${lira(maxPrice)}`;
  }

  return {
    categoryId: categoryId && category(categoryId),
    storeId: storeId === undefined ? undefined : (store?.name ?? t('search.filter.storeId')),
    price: priceRange(),
    inStock: search.inStock ? t('search.filter.inStock') : undefined,
    brand: search.brand?.join(', '),
  };
}
