import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from './useKeyboardShown';

/** The room to leave for the home bar, unless a tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useKeyboardShown() || inTabs ? 0 : bottom;
}
