import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  count?: number;
  icon?: GlyphName;
  trailingIcon?: GlyphName;
  'aria-label'?: string;
}

/** Drawn 36 high inside a 44-point target, so rows of chips need no gap between them. */
export function Chip(props: ChipProps): ReactNode {
  const { label, selected = false, role = 'button', count, icon, trailingIcon, ...pressable } = props;
  const formats = useFormats();
  const tone = selected ? 'paper' : 'ink';
  const box = selected ? 'border-ink bg-ink' : 'border-hairline bg-paper';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className="min-w-11 max-w-full py-1 active:opacity-60"
      {...pressable}
    >
      <View className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-md border px-3 py-1 ${box}`}>
        {icon && <Glyph name={icon} size={14} tone={tone} />}
        <AppText variant="smallStrong" tone={tone} className="shrink">
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" tone={selected ? 'paper' : 'quiet'}>
            {formats.count(count)}
          </AppText>
        )}
        {trailingIcon && <Glyph name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}
