import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { idFromRoute } from '@/lib/navigation';
import { noteCardReturn, useCheckout } from '@/stores/checkout';

/** Where a browser comes back from the card page. */
export default function CardReturnRoute(): ReactNode {
  const { result, order } = useLocalSearchParams();
  const orderId = idFromRoute(order);
  useFocusEffect(
    useCallback(() => {
      if (useCheckout.getState().card?.orderId !== orderId) return router.replace(`/order/${orderId}`);
      if (result === 'success') noteCardReturn();
      router.replace('/checkout');
    }, [result, orderId]),
  );
  return null;
}
