import { memo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPE_SCALE, type Swatch } from '@/constants/theme';

const VARIANTS = {
  display: ['font-display text-display', TYPE_SCALE.display],
  title: ['font-display text-title', TYPE_SCALE.title],
  price: ['font-display text-price', TYPE_SCALE.price],
  label: ['font-strong text-label', TYPE_SCALE.label],
  body: ['font-text text-body', TYPE_SCALE.body],
  strong: ['font-strong text-body', TYPE_SCALE.body],
  small: ['font-text text-small', TYPE_SCALE.small],
  smallStrong: ['font-strong text-small', TYPE_SCALE.small],
  caption: ['font-text text-caption', TYPE_SCALE.caption],
  captionStrong: ['font-strong text-caption', TYPE_SCALE.caption],
  tab: ['font-text text-tab', TYPE_SCALE.tab],
  tabStrong: ['font-strong text-tab', TYPE_SCALE.tab],
} as const;

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  paper: 'text-paper',
  highlight: 'text-highlight',
  alert: 'text-alert',
} satisfies Partial<Record<Swatch, string>>;

export type Tone = keyof typeof TONES;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** All text. `className` is for layout and alignment; size and colour come from `variant` and `tone`. */
export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...text
}: AppTextProps): ReactNode {
  const [classes, { growth }] = VARIANTS[variant];
  return <Text maxFontSizeMultiplier={growth} className={`${classes} ${TONES[tone]} ${className}`} {...text} />;
});
