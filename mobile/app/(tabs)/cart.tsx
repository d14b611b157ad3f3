import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CartContents } from '@/components/cart/CartContents';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { AmountRow } from '@/components/ui/AmountRow';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePricedCart } from '@/hooks/usePricedCart';
import { syncCart } from '@/lib/cart-sync';
import { useUnfinishedOrder } from '@/stores/checkout';

const openCheckout = (): void => router.push('/checkout');

export default function CartTab(): ReactNode {
  const { t } = useTranslation();
  const cart = usePricedCart();
  const { attempt, card } = useUnfinishedOrder();
  const buyable = cart.offered.length > 0;
  useFocusEffect(useCallback(() => void syncCart(), []));

  const footer = buyable && (
    <>
      {cart.exceedsStock ? (
        <Notice kind="error" text={t('cart.exceedsStock')} />
      ) : (
        <AmountRow total label={t('cart.total')} amount={cart.total} />
      )}
      <OnlineButton label={t('cart.checkout')} disabled={cart.exceedsStock} onPress={openCheckout} />
    </>
  );
  return (
    <ScreenFrame label="Toptan" title={t('common.tabs.cart')} footer={footer} onRefresh={syncCart}>
      {(attempt ?? card) && (
        <Notice text={t('cart.unfinished')} action={{ label: t('cart.check'), onPress: openCheckout }} />
      )}
      {buyable || cart.unavailable.length > 0 ? <CartContents cart={cart} /> : <EmptyCart />}
    </ScreenFrame>
  );
}
