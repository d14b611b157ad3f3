import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from './usePalette';

/** A scroll view's `refreshControl`. It spins for a pull only, not for refreshes in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { ink, wash } = usePalette();
  if (!refresh) return undefined;
  const pull = (): void => {
    setRefreshing(true);
    const stop = (): void => setRefreshing(false);
    refresh().then(stop, stop);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={ink}
      colors={[ink]}
      progressBackgroundColor={wash}
    />
  );
}
