import type { SellerShipment } from '@toptan/contract/seller-shipments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { useFormats } from '@/hooks/useFormats';
import type { ShipmentActions } from '@/hooks/useShipmentActions';
import { CargoFields } from './CargoFields';
import { Earnings } from './Earnings';
import { PackingSlip } from './PackingSlip';
import { ShipmentStanding } from './ShipmentStanding';

const MOMENTS = ['paidAt', 'shippedAt', 'deliveredAt'] as const;

export function SellerShipmentDetail({
  shipment,
  actions,
}: {
  shipment: SellerShipment;
  actions: ShipmentActions;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { status, trackingNo, refundedAt } = shipment;
  const correction = actions.purpose
    ? { label: t('common.cancel'), onPress: actions.stopCorrecting }
    : { label: t('selling.cargo.correct'), onPress: actions.startCorrecting };
  return (
    <>
      <View className="gap-2">
        <ShipmentStanding status={status} estShipDate={shipment.estShipDate} />
        <AppText variant="small" tone="quiet">
          {MOMENTS.flatMap((moment) => {
            const time = shipment[moment];
            return time ? t(`selling.shipment.${moment}`, { time: formats.dateTime(time) }) : [];
          }).join('\n')}
        </AppText>
      </View>
      {!!refundedAt && <Notice text={t('selling.shipment.refunded', { day: formats.date(refundedAt) })} />}
      <PackingSlip shipment={shipment} />
      {status !== 'cancelled' && (
        <>
          <Section
            title={t('selling.cargo.title')}
            className="border-y border-hairline py-5"
            aside={status === 'shipped' && <TextLink {...correction} />}
          >
            {actions.purpose ? (
              <CargoFields form={actions.form} onSubmit={actions.submit} />
            ) : (
              <View>
                <AppText variant="strong" selectable>
                  {trackingNo}
                </AppText>
                <AppText tone="quiet">{shipment.cargoCompany}</AppText>
              </View>
            )}
          </Section>
          <Section title={t('selling.money.title')}>
            <Earnings
              parts={[
                [t('selling.money.items'), shipment.subtotal],
                [t('selling.money.storeDiscount'), -shipment.storeDiscount],
                [t('selling.money.shipping'), shipment.shippingFee],
                [t('selling.money.commission'), -shipment.commission],
              ]}
              net={shipment.net}
            />
          </Section>
        </>
      )}
      {status === 'new' && (
        <OnlineButton
          label={t('selling.cancel.action')}
          kind="danger"
          disabled={actions.busy}
          onPress={actions.cancel}
        />
      )}
    </>
  );
}
