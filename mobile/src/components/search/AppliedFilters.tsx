import type { SearchQuery } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useFilterNames } from '@/hooks/useFilterNames';
import { withBrandToggled, withoutFilter } from '@/lib/search-filters';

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
