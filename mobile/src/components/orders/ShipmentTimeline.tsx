import { SHIPMENT_STATUSES, type OrderShipment } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';

/** The steps taken with their times, then those still to come. */
export function ShipmentTimeline({ shipment }: { shipment: OrderShipment }): ReactNode {
  const { t } = useTranslation();
  const { dateTime, day } = useFormats();
  const ahead = SHIPMENT_STATUSES.slice(SHIPMENT_STATUSES.indexOf(shipment.status) + 1).filter(
    (each) => each !== 'cancelled',
  );
  const estimate = t('orders.estimated', { day: day(shipment.estShipDate) });
  const steps = [
    ...shipment.timeline.map(({ status, at }) => ({ status, reached: true, note: dateTime(at) })),
    ...ahead.map((status) => ({ status, reached: false, note: status === 'shipped' ? estimate : '' })),
  ];
  return (
    <View role="list">
      {steps.map(({ status, reached, note }, index) => {
        const step = t(`orders.step.${status}`);
        return (
          <View key={status} role="listitem" className="flex-row gap-3">
            <View className="items-center pt-1">
              <View className={`h-3 w-3 rounded-full border ${reached ? 'border-ink bg-ink' : 'border-quiet'}`} />
              {index < steps.length - 1 && (
                <View className={`mt-1 w-px flex-1 ${steps[index + 1]?.reached ? 'bg-ink' : 'bg-hairline'}`} />
              )}
            </View>
            <View
              className={`flex-1 flex-row flex-wrap justify-between gap-x-3 ${index < steps.length - 1 ? 'pb-4' : ''}`}
            >
              <AppText
                variant={reached ? 'smallStrong' : 'small'}
                tone={reached ? 'ink' : 'quiet'}
                accessibilityHint={reached ? undefined : t('orders.notYet')}
              >
                {step}
              </AppText>
              {!!note && (
                <AppText variant="small" tone="quiet">
                  {note}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
