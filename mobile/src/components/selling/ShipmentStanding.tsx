import { DAY, startOfDay } from '@toptan/contract/calendar';
import type { SellerShipment } from '@toptan/contract/seller-shipments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useFormats } from '@/hooks/useFormats';

/** The day by which a waiting shipment should leave, or what has become of any other. */
export function ShipmentStanding({ status, estShipDate }: Pick<SellerShipment, 'status' | 'estShipDate'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [now] = useState(Date.now);
  if (status !== 'new') {
    return <Tag label={t(`selling.status.${status}`)} kind={status === 'shipped' ? 'solid' : 'soft'} />;
  }
  const late = now >= startOfDay(estShipDate) + DAY;
  const label = t(late ? 'selling.status.late' : 'selling.status.due', { day: formats.day(estShipDate) });
  return <Tag label={label} kind={late ? 'alert' : 'outline'} />;
}
