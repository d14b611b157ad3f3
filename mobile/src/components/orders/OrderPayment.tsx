import type { Order } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';

export function OrderPayment({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const { subtotal, shippingFee, discount, total, voucherCode, paymentMethod, paymentState, refunds } = order;
  return (
    <Section title={t('checkout.payment')}>
      <View className="gap-2">
        <AmountRow label={t('cart.items')} amount={subtotal} />
        <AmountRow label={t('cart.shipping')} amount={shippingFee} />
        {discount > 0 && <AmountRow label={t('orders.payment.voucher', { code: voucherCode })} amount={-discount} />}
        <AmountRow total label={t('cart.total')} amount={total} />
        <AppText variant="small" tone="quiet">
          {`${t(`checkout.${paymentMethod}`)} · ${t(`orders.payment.${paymentState}`)}`}
        </AppText>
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
