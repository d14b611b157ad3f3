import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { ProductBrowser } from '@/components/search/ProductBrowser';
import { useSearchFocus } from '@/stores/search-focus';

export default function SearchTab(): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  // A tap on the tab that is already open brings the keyboard.
  useEffect(
    () => navigation.addListener('tabPress', () => useSearchFocus.setState({ wanted: navigation.isFocused() })),
    [navigation],
  );
  return <ProductBrowser />;
}
