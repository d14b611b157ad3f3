import '@/stores/order-tokens';

export function useOrderWatch(): void {
  // Orders are refreshed by their screens.
}
