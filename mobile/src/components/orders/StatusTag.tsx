import type { ShipmentStatus } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';

const KINDS = {
  awaiting_payment: 'alert',
  new: 'outline',
  shipped: 'solid',
  delivered: 'soft',
  cancelled: 'soft',
} as const;

export function StatusTag({ status }: { status: ShipmentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`orders.status.${status}`)} kind={KINDS[status]} />;
}
