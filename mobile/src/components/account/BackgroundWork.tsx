import type { ReactNode } from 'react';
import { useCartSync } from '@/hooks/useCartSync';
import { useOrderWatch } from '@/hooks/useOrderWatch';

/** Mounted once, for as long as the app runs. */
export function BackgroundWork(): ReactNode {
  useCartSync();
  useOrderWatch();
  return null;
}
