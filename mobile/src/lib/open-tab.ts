import { router } from 'expo-router';

/** From a tab, or from any screen above the tabs. */
export function openTab(address: '/' | '/orders' | '/cart'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(address);
}
