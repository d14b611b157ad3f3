import type { ProductSummary } from '@toptan/contract/search';
import { router } from 'expo-router';

const DOUBLE_TAP = 400;

let tapped: ProductSummary | undefined;
let tappedAt = 0;

/** The product page draws what the tile knew while the rest loads. */
export function openProduct(product: ProductSummary, how: 'push' | 'replace' = 'push'): void {
  // A second tap before the screen has changed would open the product twice.
  if (tapped === product && Date.now() - tappedAt < DOUBLE_TAP) return;
  [tapped, tappedAt] = [product, Date.now()];
  router[how](`/product/${product.id}?variant=${product.variantId}`);
}

export const tappedSummary = (id: number): ProductSummary | undefined => (tapped?.id === id ? tapped : undefined);

/** Once its page has closed, the next tap on a tile is a new one, however soon it comes. */
export const allowReopening = (): void => void (tappedAt = 0);
