/** The number on the Cart tab. */
export const useCartCount = (): number => 0;
