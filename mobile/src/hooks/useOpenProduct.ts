import type { ProductSummary } from '@toptan/contract/search';
import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';

const DOUBLE_TAP = 400;

let tapped: ProductSummary | undefined;
let tappedAt = 0;

/** Opens a product's page, which draws what the tile knew while the rest loads. */
export function useOpenProduct(how: 'push' | 'replace' = 'push'): (product: ProductSummary) => void {
  const navigation = useNavigationContainerRef();
  return (product) => {
    // A second tap before the screen has changed would open the product twice.
    if (tapped === product && Date.now() - tappedAt < DOUBLE_TAP) return;
    [tapped, tappedAt] = [product, Date.now()];
    // By name, since `router.push` builds a matcher for every route of the app on each call.
    const params = { id: String(product.id), variant: String(product.variantId) };
    navigation.dispatch(StackActions[how]('product/[id]/index', params));
  };
}

export const tappedSummary = (id: number): ProductSummary | undefined => (tapped?.id === id ? tapped : undefined);

/** Once its page has closed, the next tap on a tile is a new one, however soon it comes. */
export const allowReopening = (): void => void (tappedAt = 0);
