import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A row's title over its quieter detail, taking the row's spare width. */
export function RowText({ title, detail, strong }: { title: string; detail?: string; strong: boolean }): ReactNode {
  return (
    <View className="flex-1">
      <AppText variant={strong ? 'strong' : 'body'}>{title}</AppText>
      {!!detail && (
        <AppText variant="small" tone="quiet">
          {detail}
        </AppText>
      )}
    </View>
  );
}
