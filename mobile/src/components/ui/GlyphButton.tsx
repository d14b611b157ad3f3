import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';

const FILLS = { none: '', wash: 'bg-wash', paper: 'border border-hairline bg-paper', ink: 'bg-ink' };

interface GlyphButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: GlyphName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  fill?: keyof typeof FILLS;
}

/** A round 44-point button that shows only an icon. */
export function GlyphButton(props: GlyphButtonProps): ReactNode {
  const { icon, label, onPress, fill = 'none', className = '', ...pressable } = props;
  const dimmed = pressable.disabled ? 'opacity-30' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${FILLS[fill]} ${dimmed} ${className}`}
      {...pressable}
    >
      <Glyph name={icon} tone={fill === 'ink' ? 'paper' : 'ink'} />
    </Pressable>
  );
}
