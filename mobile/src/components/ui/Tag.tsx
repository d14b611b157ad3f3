import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

const KINDS = {
  solid: { box: 'border-ink bg-ink', tone: 'paper' },
  outline: { box: 'border-ink bg-paper', tone: 'ink' },
  soft: { box: 'border-wash bg-wash', tone: 'quiet' },
  alert: { box: 'border-alert', tone: 'alert' },
} as const;

/** A status in a small box. */
export function Tag({ label, kind = 'outline' }: { label: string; kind?: keyof typeof KINDS }): ReactNode {
  return (
    <View className={`self-start border px-2 py-1 ${KINDS[kind].box}`}>
      <AppText variant="captionStrong" tone={KINDS[kind].tone}>
        {label}
      </AppText>
    </View>
  );
}
