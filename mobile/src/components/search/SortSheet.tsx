import { sortOrder, type SortOrder } from '@toptan/contract/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { PageSheet } from '@/components/ui/PageSheet';

interface SortSheetProps {
  chosen: SortOrder;
  onChoose: (order: SortOrder) => void;
  onClose: () => void;
}

export function SortSheet({ chosen, onChoose, onClose }: SortSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PageSheet title={t('search.sortBy')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('search.sortBy')}>
        {sortOrder.options.map((order) => (
          <ChoiceRow
            key={order}
            role="radio"
            title={t(`search.sorts.${order}`)}
            checked={order === chosen}
            onPress={() => onChoose(order)}
          />
        ))}
      </View>
    </PageSheet>
  );
}
