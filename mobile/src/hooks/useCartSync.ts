import { useEffect } from 'react';
import { syncCart } from '@/lib/cart-sync';
import { handCartTo, useCart } from '@/stores/cart';
import { forgetCheckout } from '@/stores/checkout';
import { useMember } from '@/stores/session';
import { useIsOnline } from './useIsOnline';

/** Keeps the cart with whoever is signed in, and sends a member's edits whenever there is a connection. */
export function useCartSync(): void {
  const memberId = useMember()?.id ?? null;
  const online = useIsOnline();
  const lastEdits = useCart(({ unsent }) => (unsent.length > 0 ? unsent : undefined));

  useEffect(() => {
    const { ownerId } = useCart.getState();
    if (ownerId !== null && ownerId !== memberId) forgetCheckout();
    handCartTo(memberId);
    if (online) void syncCart();
  }, [memberId, online]);

  useEffect(() => {
    if (online && lastEdits) void syncCart();
  }, [online, lastEdits]);
}
