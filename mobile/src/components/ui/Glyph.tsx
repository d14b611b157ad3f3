import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from './AppText';

export type GlyphName = keyof typeof Feather.glyphMap;

/** A Feather icon. Screen readers skip it, so label whatever holds it. */
export const Glyph = memo(function Glyph({
  name,
  size = 20,
  tone = 'ink',
}: {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Feather name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
