import type { ProductPage } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';

export function ProductReviews(_props: { product: ProductPage }): ReactNode {
  return null;
}
