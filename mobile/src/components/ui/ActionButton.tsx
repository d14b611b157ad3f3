import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { AppText, type Tone } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

const KINDS = {
  primary: { box: 'border-ink bg-ink', tone: 'paper' },
  outline: { box: 'border-ink', tone: 'ink' },
  soft: { box: 'border-wash bg-wash', tone: 'ink' },
  danger: { box: 'border-alert', tone: 'alert' },
} satisfies Record<string, { box: string; tone: Tone }>;
const DISABLED = { box: 'border-wash bg-wash', tone: 'quiet' } as const;

export interface ActionButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: GlyphName;
  /** Shows a spinner and takes no further taps. */
  busy?: boolean;
  /** 44 high in place of 52. */
  compact?: boolean;
}

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, onPress, kind = 'primary', icon, busy, compact, disabled, className = '', ...pressable } = props;
  const { box, tone } = disabled ? DISABLED : KINDS[kind];
  const palette = usePalette();
  const size = compact ? 'min-h-11 px-3.5' : 'min-h-[52px] px-5';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-md border py-2 active:opacity-70 ${size} ${box} ${className}`}
      {...pressable}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Glyph name={icon} size={18} tone={tone} />
      )}
      <AppText variant={compact ? 'smallStrong' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
