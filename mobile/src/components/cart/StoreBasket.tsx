import type { StoreGroup } from '@toptan/contract/pricing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';
import type { OfferedLine } from '@/hooks/usePricedCart';
import { CartRow } from './CartRow';

/** One store's lines, with its subtotal and the way to free shipping. */
export function StoreBasket({ group }: { group: StoreGroup<OfferedLine> }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const { store, toFreeShipping } = group;
  const reached = toFreeShipping > 0 ? 1 - toFreeShipping / store.freeShippingThreshold : 1;
  return (
    <View testID="store-basket" className="gap-3 border border-hairline p-3">
      <AppText variant="price" role="heading">
        {store.name}
      </AppText>
      {group.lines.map((line) => (
        <CartRow key={line.variantId} line={line} />
      ))}
      <View className="gap-1.5">
        <AmountRow label={t('cart.subtotal')} amount={group.subtotal} />
        <AmountRow label={t('cart.shipping')} amount={group.shippingFee} />
        <View aria-hidden className="mt-1 h-1.5 bg-hairline">
          <View className="h-1.5 bg-ink" style={{ width: `${reached * 100}%` }} />
        </View>
        <AppText variant="smallStrong">
          {toFreeShipping > 0 ? t('cart.toFreeShipping', { amount: lira(toFreeShipping) }) : t('cart.freeShipping')}
        </AppText>
      </View>
    </View>
  );
}
