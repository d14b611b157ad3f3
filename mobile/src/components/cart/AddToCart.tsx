import type { ProductPage, ProductVariant } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';

/** The product page's footer. */
export function AddToCart(_props: { product: ProductPage; variant: ProductVariant }): ReactNode {
  return null;
}
