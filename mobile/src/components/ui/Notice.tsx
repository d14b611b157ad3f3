import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { TextLink } from './TextLink';

interface NoticeProps {
  text: string;
  kind?: 'info' | 'error';
  icon?: GlyphName;
  action?: { label: string; onPress: () => unknown };
  className?: string;
}

/** A message that stays beside its cause. */
export function Notice({ text, kind = 'info', icon, action, className = '' }: NoticeProps): ReactNode {
  const failed = kind === 'error';
  const tone = failed ? 'alert' : 'ink';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end gap-x-3 border px-3 ${failed ? 'border-alert' : 'border-wash bg-wash'} ${className}`}
    >
      <Glyph name={icon ?? (failed ? 'alert-circle' : 'info')} size={18} tone={tone} />
      <AppText variant="small" tone={tone} className="min-w-[50%] flex-1 py-3">
        {text}
      </AppText>
      {action && <TextLink {...action} className="max-w-full" />}
    </View>
  );
}
