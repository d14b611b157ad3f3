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
      const isOpen = useCheckout.getState().cards.some((card) => card.orderId === orderId);
      if (!isOpen) return router.replace(`/order/${orderId}`);
      if (result === 'success') noteCardReturn(orderId);
      router.replace('/checkout');
    }, [result, orderId]),
  );
  return null;
}
