import type { FilterName, SearchQuery } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useFormats } from '@/hooks/useFormats';
import { useStoreFront } from '@/hooks/useStoreFront';
import { withBrandToggled, withoutFilter } from '@/lib/search-filters';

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

export function AppliedFilters({
  search,
  onChange,
}: {
  search: SearchQuery;
  onChange: (search: SearchQuery) => void;
}): ReactNode {
  const { t } = useTranslation();
  const names = useFilterNames(search);
  const chip = (key: string, name: string | undefined, without: SearchQuery): ReactNode =>
    name ? (
      <Chip
        key={key}
        selected
        label={name}
        trailingIcon="x"
        aria-label={t('search.removeFilter', { name })}
        onPress={() => onChange(without)}
      />
    ) : null;
  return [
    ...(['categoryId', 'storeId', 'price', 'inStock'] as const).map((filter) =>
      chip(filter, names[filter], withoutFilter(search, filter)),
    ),
    ...(search.brand ?? []).map((name) => chip(`brand ${name}`, name, withBrandToggled(search, name))),
  ];
}
