import { useCart } from '@/stores/cart';

/** The number on the Cart tab. */
export const useCartCount = (): number => useCart(({ lines }) => lines.length);
