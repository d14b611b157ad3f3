import type { ProductSummary } from '@toptan/contract/search';
import { router } from 'expo-router';

let tapped: ProductSummary | undefined;

/** The product page draws what the tile knew while the rest loads. */
export function openProduct(product: ProductSummary, how: 'push' | 'replace' = 'push'): void {
  tapped = product;
  router[how](`/product/${product.id}?variant=${product.variantId}`, { dangerouslySingular: true });
}

export const tappedSummary = (id: number): ProductSummary | undefined => (tapped?.id === id ? tapped : undefined);
