import type { Order, OrderShipment } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { CancelButton } from './CancelButton';
import { OrderedLine } from './OrderedLine';
import { OrderFact } from './OrderFact';
import { ShipmentTimeline } from './ShipmentTimeline';
import { StatusTag } from './StatusTag';

export function ShipmentCard({ order, shipment }: { order: Order; shipment: OrderShipment }): ReactNode {
  const { t } = useTranslation();
  const { storeName, status, cargoCompany, trackingNo, cancelCause, lines } = shipment;
  return (
    <View testID="shipment" className="gap-4 border border-hairline p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="price" role="heading" aria-level={3} className="shrink">
          {storeName}
        </AppText>
        <StatusTag status={status} />
      </View>
      {cancelCause && <Notice text={t(`orders.cancelledBy.${cancelCause}`)} />}
      {!!cargoCompany && <OrderFact label={t('orders.cargoCompany')} value={cargoCompany} />}
      {!!trackingNo && <OrderFact label={t('orders.trackingNo')} value={trackingNo} copy={trackingNo} />}
      <ShipmentTimeline shipment={shipment} />
      <View className="gap-3 border-t border-hairline pt-4">
        {lines.map((line) => (
          <OrderedLine key={line.id} line={line} delivered={status === 'delivered'} />
        ))}
      </View>
      {status === 'new' && <CancelButton order={order} shipment={shipment} />}
    </View>
  );
}
