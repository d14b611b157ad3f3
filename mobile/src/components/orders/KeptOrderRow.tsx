import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrder } from '@/hooks/useOrder';
import type { KeptOrder } from '@/stores/order-tokens';
import { OrderRow } from './OrderRow';

export function KeptOrderRow({ kept }: { kept: KeptOrder }): ReactNode {
  const { data } = useOrder(kept.id);
  return <OrderRow order={data ?? kept} onPress={() => router.push(`/order/${kept.id}`)} />;
}
