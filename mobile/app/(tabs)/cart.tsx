import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CartTotals, SumLine } from '@/components/cart/CartTotals';
import { RemoveLine } from '@/components/cart/RemoveLine';
import { StoreBasket } from '@/components/cart/StoreBasket';
import { VoucherBox } from '@/components/cart/VoucherBox';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFormats } from '@/hooks/useFormats';
import { usePricedCart } from '@/hooks/usePricedCart';
import { syncCart } from '@/lib/cart-sync';
import { useCheckout } from '@/stores/checkout';

const openCheckout = (): void => router.push('/checkout');

export default function CartTab(): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const cart = usePricedCart();
  const unfinished = useCheckout(({ attempt, card }) => !!(attempt ?? card));
  const buyable = cart.offered.length > 0;
  useFocusEffect(useCallback(() => void syncCart(), []));

  const footer = buyable && (
    <>
      {cart.exceedsStock ? (
        <Notice kind="error" text={t('cart.exceedsStock')} />
      ) : (
        <SumLine label={t('cart.total')} amount={lira(cart.total)} grand />
      )}
      <OnlineButton label={t('cart.checkout')} disabled={cart.exceedsStock} onPress={openCheckout} />
    </>
  );
  return (
    <ScreenFrame label="Toptan" title={t('common.tabs.cart')} footer={footer} onRefresh={syncCart}>
      {unfinished && <Notice text={t('cart.unfinished')} action={{ label: t('cart.check'), onPress: openCheckout }} />}
      {cart.groups.map((group) => (
        <StoreBasket key={group.store.id} group={group} />
      ))}
      {cart.unavailable.map((line) => (
        <ListRow
          key={line.variantId}
          icon="slash"
          title={line.title}
          detail={t('cart.unavailable')}
          trailing={<RemoveLine line={line} />}
        />
      ))}
      {buyable && <VoucherBox cart={cart} />}
      {buyable && <CartTotals cart={cart} />}
      {!buyable && cart.unavailable.length === 0 && (
        <BlankSlate
          icon="shopping-bag"
          title={t('cart.empty')}
          message={t('cart.emptyDetail')}
          action={{ label: t('cart.browse'), onPress: () => router.navigate('/') }}
        />
      )}
    </ScreenFrame>
  );
}
