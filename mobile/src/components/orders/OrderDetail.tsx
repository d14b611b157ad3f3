import type { Order } from '@toptan/contract/order';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressText } from '@/components/address/AddressText';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { notifier } from '@/lib/notifier';
import { isOpen } from '@/lib/order-state';
import { useMember } from '@/stores/session';
import { CancelButton } from './CancelButton';
import { OrderFact } from './OrderFact';
import { OrderPayment } from './OrderPayment';
import { ShipmentCard } from './ShipmentCard';
import { TransferDetails } from './TransferDetails';

export function OrderDetail({ order, justPlaced }: { order: Order; justPlaced: boolean }): ReactNode {
  const { t } = useTranslation();
  const guest = !useMember();
  const { address, number, trackingCode } = order;

  // Permission is asked for when there is something to be told about.
  const open = isOpen(order);
  useEffect(() => {
    if (open) void notifier.register();
  }, [open]);

  return (
    <>
      <View className="gap-2">
        <OrderFact label={t('orders.number')} value={number} copy={number} />
        {guest && <OrderFact label={t('orders.trackingCode')} value={trackingCode} copy={trackingCode} />}
        {guest && justPlaced && (
          <AppText variant="small" tone="quiet">
            {t('orders.keepCode', { email: order.contact.email })}
          </AppText>
        )}
      </View>
      <TransferDetails order={order} />
      <Section title={t('orders.shipments', { count: order.shipments.length })}>
        {order.shipments.map((shipment) => (
          <ShipmentCard key={shipment.id} order={order} shipment={shipment} />
        ))}
      </Section>
      <OrderPayment order={order} />
      {address && (
        <Section title={t('checkout.address')}>
          <AddressText address={address} />
        </Section>
      )}
      <View className="gap-3">
        <ActionButton
          compact
          kind="soft"
          icon="help-circle"
          label={t('orders.help')}
          onPress={() => router.push(`/support/new?orderId=${order.id}`)}
        />
        {order.status === 'awaiting_payment' && <CancelButton order={order} />}
      </View>
    </>
  );
}
