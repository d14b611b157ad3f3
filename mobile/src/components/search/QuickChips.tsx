import type { CategoryId } from '@toptan/contract/categories';
import type { SearchPage, SearchQuery } from '@toptan/contract/search';
import { nameKey } from '@toptan/contract/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useFormats } from '@/hooks/useFormats';
import { useSuggestions } from '@/hooks/useSuggestions';
import { hasBrand, withBrandToggled } from '@/lib/search-filters';

const LEADING_BRANDS = 8;
const COMPLETIONS = 4;
const SUGGESTED_BRANDS = 2;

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
  const suggestions = useSuggestions(typing ? q : '');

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

  if (suggestions) {
    // A category is also suggested for its name in the other language, which is seldom what was meant.
    const isNamed = ({ id }: { id: CategoryId }): boolean => nameKey(formats.category(id)).includes(nameKey(q));
    const suggested = [
      ...categoryChips(suggestions.categories.filter(isNamed), {}),
      ...suggestions.completions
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
      ...brandChips(suggestions.brands.slice(0, SUGGESTED_BRANDS), {}),
      ...categoryChips(
        suggestions.categories.filter((category) => !isNamed(category)),
        {},
      ),
    ];
    if (suggested.length > 0) return suggested;
  }
  if (!facets) return null;
  const categories = facets.categories.filter(({ count }) => count > 0);
  return search.categoryId || categories.length < 2
    ? brandChips(facets.brands, search)
    : categoryChips(categories, search);
}
