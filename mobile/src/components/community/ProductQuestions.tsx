import type { ProductPage } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';

export function ProductQuestions(_props: { product: ProductPage }): ReactNode {
  return null;
}
