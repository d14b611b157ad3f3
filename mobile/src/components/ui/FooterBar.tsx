import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A screen's main action, fixed under its content. */
export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="border-t border-hairline bg-paper">
      <View className="w-full max-w-2xl gap-2 self-center px-4 pb-4 pt-3">{children}</View>
    </View>
  );
}
