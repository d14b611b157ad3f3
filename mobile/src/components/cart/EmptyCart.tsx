import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { openTab } from '@/lib/open-tab';

export function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon="shopping-bag"
      title={t('cart.empty')}
      message={t('cart.emptyDetail')}
      action={{ label: t('cart.browse'), onPress: () => openTab('/') }}
    />
  );
}
