import type { ReactNode } from 'react';

/** The heart at the top right of the product page. */
export function FavouriteHeart(_props: { productId: number }): ReactNode {
  return null;
}
