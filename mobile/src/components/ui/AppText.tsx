import { memo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Swatch } from '@/constants/theme';

const VARIANTS = {
  display: 'font-display text-[32px] leading-[40px] tracking-[-1px]',
  title: 'font-display text-[22px] leading-[28px] tracking-[-0.4px]',
  price: 'font-display text-[18px] leading-[24px] tracking-[-0.3px]',
  label: 'font-strong text-[12px] leading-[16px] tracking-[1.6px]',
  body: 'font-text text-[15px] leading-[22px]',
  strong: 'font-strong text-[15px] leading-[22px]',
  small: 'font-text text-[13px] leading-[18px]',
  smallStrong: 'font-strong text-[13px] leading-[18px]',
  caption: 'font-text text-[12px] leading-[16px]',
  captionStrong: 'font-strong text-[12px] leading-[16px]',
};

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
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...text}
    />
  );
});
