import type { SellerShipmentRow } from '@toptan/contract/seller-shipments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowText } from '@/components/ui/RowText';
import { useFormats } from '@/hooks/useFormats';
import { ShipmentStanding } from './ShipmentStanding';

export function SellerShipmentItem({ shipment }: { shipment: SellerShipmentRow }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, recipient, province, firstTitle, lineCount, trackingNo } = shipment;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/seller/shipment/${id}`)}
      className="gap-2 border-b border-hairline py-4 active:opacity-60"
    >
      <View className="flex-row gap-3">
        <RowText
          title={recipient || t('selling.shipment.deletedBuyer')}
          detail={[`#${id}`, province, formats.dateTime(shipment.paidAt)].filter(Boolean).join(' · ')}
          strong
        />
        <AppText variant="price">{formats.lira(shipment.gross)}</AppText>
      </View>
      <AppText variant="small" numberOfLines={2}>
        {lineCount > 1 ? t('selling.orders.andMore', { title: firstTitle, more: lineCount - 1 }) : firstTitle}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-2">
        <ShipmentStanding status={shipment.status} estShipDate={shipment.estShipDate} />
        {!!trackingNo && (
          <AppText variant="small" tone="quiet" className="shrink">
            {shipment.cargoCompany} · {trackingNo}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
