import { router } from 'expo-router';
import { create } from 'zustand';

/** Set when Search is opened in order to type, and cleared once its field has the keyboard. */
export const useSearchFocus = create(() => ({ wanted: false }));

export function openSearchToType(): void {
  useSearchFocus.setState({ wanted: true });
  router.navigate('/search');
}
