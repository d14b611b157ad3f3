import type { ReactNode } from 'react';
import { PaymentWatch } from '@/components/checkout/PaymentWatch';
import { useCartSync } from '@/hooks/useCartSync';
import { useOrderWatch } from '@/hooks/useOrderWatch';
import { useUnfinishedOrder } from '@/stores/checkout';

/** Mounted once, for as long as the app runs. */
export function BackgroundWork(): ReactNode {
  useCartSync();
  useOrderWatch();
  const { card } = useUnfinishedOrder();
  return card && <PaymentWatch card={card} />;
}
