import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  /** Uses a tablet's whole width in place of a readable column. */
  wide?: boolean;
  children: ReactNode;
}

/** Padded, scrolling content, with 20 points between its children. */
export function ScrollBody({ onRefresh, wide, children }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" refreshControl={usePullToRefresh(onRefresh)} tabIndex={0}>
      <View className={`w-full gap-5 self-center px-4 pb-8 pt-4 ${wide ? '' : 'max-w-2xl'}`}>{children}</View>
    </ScrollView>
  );
}
