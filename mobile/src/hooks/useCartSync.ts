import { useEffect } from 'react';
import { syncCart } from '@/lib/cart-sync';
import { passPhoneTo } from '@/lib/changing-hands';
import { useCart } from '@/stores/cart';
import { useMemberId } from '@/stores/session';
import { useIsOnline } from './useIsOnline';

/** Keeps the cart with whoever is signed in, and sends a member's edits whenever there is a connection. */
export function useCartSync(): void {
  const memberId = useMemberId();
  const online = useIsOnline();
  const lastEdits = useCart(({ unsent }) => (unsent.length > 0 ? unsent : undefined));

  useEffect(() => {
    passPhoneTo(memberId);
    if (online) void syncCart();
  }, [memberId, online]);

  useEffect(() => {
    if (online && lastEdits) void syncCart();
  }, [online, lastEdits]);
}
