import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export default function OrdersTab(): ReactNode {
  const { t } = useTranslation();
  return <ScreenFrame label="Toptan" title={t('common.tabs.orders')} />;
}
