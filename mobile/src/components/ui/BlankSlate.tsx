import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface BlankSlateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
  children?: ReactNode;
}

/** What stands in for content that is empty or failed: an icon, a title, one sentence and one action. */
export function BlankSlate({ icon, title, message, action, children }: BlankSlateProps): ReactNode {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-12">
      <View className="mb-3 h-[72px] w-[72px] items-center justify-center rounded-full bg-wash">
        <Glyph name={icon} size={28} />
      </View>
      <AppText variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </AppText>
      {!!message && (
        <AppText tone="quiet" className="max-w-full text-center">
          {message}
        </AppText>
      )}
      {action && <ActionButton {...action} className="mt-4 min-w-48" />}
      {children}
    </View>
  );
}
