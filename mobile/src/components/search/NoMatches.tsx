import type { SearchPage, SearchQuery } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { TextLink } from '@/components/ui/TextLink';
import { useFilterNames } from '@/hooks/useFilterNames';
import { cleared, countFilters, withoutFilter } from '@/lib/search-filters';

interface NoMatchesProps {
  search: SearchQuery;
  wayOut: SearchPage['wayOut'] | undefined;
  onChange: (search: SearchQuery) => void;
}

export function NoMatches({ search, wayOut, onChange }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  const names = useFilterNames(search);
  if (!search.q && countFilters(search) === 0) {
    return <BlankSlate icon="package" title={t('search.nothingYet')} message={t('search.nothingYetHint')} />;
  }

  const name = wayOut?.drop === 'filter' ? names[wayOut.filter] : wayOut?.word;
  const way = wayOut && name ? { ...wayOut, name } : undefined;
  return (
    <BlankSlate
      icon="search"
      title={t('search.noMatch')}
      message={way ? t('search.without', { name: way.name, count: way.total }) : t('search.noMatchHint')}
      action={{ label: t('search.clearFilters'), onPress: () => onChange(cleared(search)) }}
    >
      {way && (
        <TextLink
          label={t('search.drop', { name: way.name })}
          onPress={() =>
            onChange(way.drop === 'word' ? { ...search, q: way.query } : withoutFilter(search, way.filter))
          }
          className="max-w-full"
        />
      )}
    </BlankSlate>
  );
}
