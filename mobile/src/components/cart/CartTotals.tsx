import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import type { PricedCart } from '@/hooks/usePricedCart';

export function CartTotals({ cart }: { cart: PricedCart }): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="cart-totals" className="gap-2 border-t border-ink pt-3">
      <AmountRow label={t('cart.items')} amount={cart.items} />
      {cart.groups.map(({ store, shippingFee }) => (
        <AmountRow key={store.id} label={t('cart.shippingFrom', { store: store.name })} amount={shippingFee} />
      ))}
      {cart.discount > 0 && <AmountRow label={t('cart.discount')} amount={-cart.discount} />}
      <AmountRow total label={t('cart.total')} amount={cart.total} />
    </View>
  );
}
