import type { Order, ShipmentStatus } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useFormats } from '@/hooks/useFormats';
import { StatusTag } from './StatusTag';

interface OrderRowProps {
  /** One without a number is locked. */
  order: Pick<Order, 'createdAt'> & {
    number?: string;
    status?: ShipmentStatus;
    total?: number;
    shipments?: { storeName: string }[];
  };
  onPress: () => void;
}

export function OrderRow({
  order: { number, createdAt, status, total, shipments },
  onPress,
}: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { date, lira } = useFormats();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-hairline py-4 active:opacity-60"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="strong">{number ?? t('orders.locked.title')}</AppText>
          {total !== undefined && <AppText variant="price">{lira(total)}</AppText>}
        </View>
        <AppText variant="small" tone="quiet" numberOfLines={2}>
          {[date(createdAt), shipments?.map(({ storeName }) => storeName).join(', ')].filter(Boolean).join(' · ')}
        </AppText>
        {status && <StatusTag status={status} />}
      </View>
      <Glyph name={number ? 'chevron-right' : 'lock'} size={18} tone="quiet" />
    </Pressable>
  );
}
