import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';
import type { PricedCart } from '@/hooks/usePricedCart';

export function SumLine({ label, amount, grand }: { label: string; amount: string; grand?: boolean }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant={grand ? 'strong' : 'small'} tone={grand ? 'ink' : 'quiet'} className="flex-1">
        {label}
      </AppText>
      <AppText variant={grand ? 'title' : 'smallStrong'}>{amount}</AppText>
    </View>
  );
}

export function CartTotals({ cart }: { cart: PricedCart }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  return (
    <View testID="cart-totals" className="gap-2 border-t border-ink pt-3">
      <SumLine label={t('cart.items')} amount={lira(cart.items)} />
      {cart.groups.map(({ store, shippingFee }) => (
        <SumLine key={store.id} label={t('cart.shippingFrom', { store: store.name })} amount={lira(shippingFee)} />
      ))}
      {cart.discount > 0 && <SumLine label={t('cart.discount')} amount={`−${lira(cart.discount)}`} />}
      <SumLine label={t('cart.total')} amount={lira(cart.total)} grand />
    </View>
  );
}
