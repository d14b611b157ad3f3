import type { Order } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';

function Amount({ label, amount, strong }: { label: string; amount: string; strong?: boolean }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant={strong ? 'strong' : 'body'} tone={strong ? 'ink' : 'quiet'} className="shrink">
        {label}
      </AppText>
      <AppText variant={strong ? 'price' : 'body'}>{amount}</AppText>
    </View>
  );
}

export function OrderPayment({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const { subtotal, shippingFee, discount, total, voucherCode, paymentMethod, paymentState, refunds } = order;
  return (
    <Section title={t('orders.payment.title')}>
      <View className="gap-1.5">
        <Amount label={t('orders.payment.items')} amount={lira(subtotal)} />
        <Amount
          label={t('orders.payment.shipping')}
          amount={shippingFee ? lira(shippingFee) : t('orders.payment.free')}
        />
        {discount > 0 && (
          <Amount label={t('orders.payment.voucher', { code: voucherCode ?? '' })} amount={`−${lira(discount)}`} />
        )}
        <Amount strong label={t('orders.payment.total')} amount={lira(total)} />
        <AppText
          variant="small"
          tone="quiet"
        >{`${t(`orders.payment.${paymentMethod}`)} · ${t(`orders.payment.${paymentState}`)}`}</AppText>
      </View>
      {refunds.map(({ id, amount, settled }) => (
        <Notice
          key={id}
          icon="rotate-ccw"
          text={t(settled ? 'orders.payment.refundMade' : 'orders.payment.refundOwed', { amount: lira(amount) })}
        />
      ))}
    </Section>
  );
}
