import { useLocalSearchParams } from 'expo-router';
import { idFromRoute } from '@/lib/navigation';
import { useKeptOrders } from '@/stores/order-tokens';
import { useMember } from '@/stores/session';

interface SupportAccess {
  /** The order that Support was opened from, or 0. */
  orderId: number;
  /** True for a member, and for a guest who holds that order's token. */
  allowed: boolean;
  /** Carries the order on to the next support screen. */
  suffix: string;
}

export function useSupportAccess(): SupportAccess {
  const orderId = idFromRoute(useLocalSearchParams().orderId);
  const holdsToken = useKeptOrders(({ orders }) => orders.some(({ id }) => id === orderId));
  const allowed = useMember() !== undefined || holdsToken;
  return { orderId, allowed, suffix: orderId ? `?orderId=${orderId}` : '' };
}
