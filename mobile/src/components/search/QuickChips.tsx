import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { SearchPage, SearchQuery } from '@toptan/contract/search';
import { nameKey } from '@toptan/contract/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchSuggestions } from '@/api/endpoints/search';
import { Chip } from '@/components/ui/Chip';
import { useFormats } from '@/hooks/useFormats';
import { hasBrand, withBrandToggled } from '@/lib/search-filters';
import { NOT_SAVED } from '@/lib/server-data';

const LEADING_BRANDS = 8;
const COMPLETIONS = 5;

interface QuickChipsProps {
  search: SearchQuery;
  facets: SearchPage['facets'] | undefined;
  /** Suggests how to go on with the text, where there is anything to suggest. */
  typing: boolean;
  onChange: (search: SearchQuery) => void;
}

/** The likeliest next step: a suggestion while typing, else a category, and within one category its leading brands. */
export function QuickChips({ search, facets, typing, onChange }: QuickChipsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { q = '' } = search;
  const suggesting = typing && q.trim() !== '';
  const { data } = useQuery({
    ...NOT_SAVED,
    queryKey: ['suggestions', q],
    queryFn: ({ signal }) => fetchSuggestions(q, signal),
    enabled: suggesting,
    placeholderData: keepPreviousData,
  });

  const brandChips = (brands: SearchPage['facets']['brands'], base: SearchQuery): ReactNode[] =>
    brands
      .filter(({ name }) => !hasBrand(search, name))
      .slice(0, LEADING_BRANDS)
      .map(({ name, count }) => (
        <Chip key={`brand ${name}`} label={name} count={count} onPress={() => onChange(withBrandToggled(base, name))} />
      ));
  const categoryChips = (categories: SearchPage['facets']['categories'], base: SearchQuery): ReactNode[] =>
    categories.map(({ id, count }) => (
      <Chip key={id} label={formats.category(id)} count={count} onPress={() => onChange({ ...base, categoryId: id })} />
    ));

  if (suggesting && data) {
    const suggested = [
      ...categoryChips(data.categories, {}),
      ...brandChips(data.brands.slice(0, 2), {}),
      ...data.completions
        .filter((text) => nameKey(text) !== nameKey(q))
        .slice(0, COMPLETIONS)
        .map((text) => (
          <Chip
            key={`text ${text}`}
            icon="search"
            label={text.trim()}
            aria-label={t('search.searchFor', { text: text.trim() })}
            onPress={() => onChange({ ...search, q: text })}
          />
        )),
    ];
    if (suggested.length > 0) return suggested;
  }
  if (!facets) return null;
  const categories = facets.categories.filter(({ count }) => count > 0);
  return search.categoryId || categories.length < 2
    ? brandChips(facets.brands, search)
    : categoryChips(categories, search);
}
