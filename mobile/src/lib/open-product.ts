import type { ProductSummary } from '@toptan/contract/search';
import { router } from 'expo-router';

export function openProduct(product: ProductSummary): void {
  router.push(`/product/${product.id}?variant=${product.variantId}`);
}
