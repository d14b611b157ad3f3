import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { SearchQuery } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { PageSheet } from '@/components/ui/PageSheet';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { useFilterDraft } from '@/hooks/useFilterDraft';
import { useFormats } from '@/hooks/useFormats';
import { useIsCramped } from '@/hooks/useTextRoom';
import { BrandFilter } from './BrandFilter';
import { PriceFilter } from './PriceFilter';

const LEADING_STORES = 12;

interface OneOfProps<Id> {
  title: string;
  options: { id: Id; name: string; count?: number }[];
  chosen: Id | undefined;
  onChoose: (id: Id | undefined) => void;
}

/** At most one of a group of chips. Tapping the chosen one lets go of it. */
function OneOf<Id extends string | number>({ title, options, chosen, onChoose }: OneOfProps<Id>): ReactNode {
  if (options.length === 0) return null;
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {options.map(({ id, name, count }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            count={count}
            selected={id === chosen}
            onPress={() => onChoose(id === chosen ? undefined : id)}
          />
        ))}
      </View>
    </Section>
  );
}

interface FilterSheetProps {
  applied: SearchQuery;
  scope?: SearchQuery;
  onApply: (search: SearchQuery) => void;
  onClose: () => void;
}

export function FilterSheet({ applied, scope, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const cramped = useIsCramped();
  const draft = useFilterDraft(applied, scope);
  const { search, change, choices, priceFault } = draft;

  const categories = CATEGORY_IDS.map((id) => ({
    id,
    name: formats.category(id),
    count: choices && (choices.categories.find((counted) => counted.id === id)?.count ?? 0),
  })).filter(({ id, count }) => count !== 0 || id === search.categoryId);
  const stores = (choices?.stores ?? []).filter(({ id }, at) => at < LEADING_STORES || id === search.storeId);

  const footer = (
    <View className={cramped ? '-mt-2' : 'flex-row gap-5'}>
      <TextLink label={t('catalogue.clear')} onPress={draft.clear} className="items-center" />
      <ActionButton
        label={choices && !priceFault ? t('search.showCount', { count: choices.total }) : t('search.show')}
        disabled={priceFault !== undefined}
        onPress={() => onApply(search)}
        className={`${cramped ? '' : 'flex-1'} ${draft.counted ? '' : 'opacity-70'}`}
      />
    </View>
  );

  // Whatever changes height when a brand is ticked stands below the brands.
  return (
    <PageSheet tall title={t('search.filters')} onClose={onClose} footer={footer}>
      {!choices && <FailureNotice error={draft.error} onRetry={draft.retry} />}
      <PriceFilter draft={draft} />
      <View className="border-y border-hairline">
        <ChoiceRow
          role="checkbox"
          title={t('search.inStockOnly')}
          checked={!!search.inStock}
          onPress={() => change({ ...search, inStock: !search.inStock })}
        />
      </View>
      <BrandFilter draft={draft} />
      <OneOf
        title={t('search.filter.categoryId')}
        options={categories}
        chosen={search.categoryId}
        onChoose={(categoryId) => change({ ...search, categoryId })}
      />
      {!scope && (
        <OneOf
          title={t('search.filter.storeId')}
          options={stores}
          chosen={search.storeId}
          onChoose={(storeId) => change({ ...search, storeId })}
        />
      )}
    </PageSheet>
  );
}
