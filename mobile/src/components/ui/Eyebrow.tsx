import type { ReactNode } from 'react';
import { useFormats } from '@/hooks/useFormats';
import { AppText, type AppTextProps } from './AppText';

/** The small, widely tracked upper-case label over a title or a section. Only for the app's own words. */
export function Eyebrow({ children, ...text }: AppTextProps & { children: string }): ReactNode {
  const { upper } = useFormats();
  return (
    <AppText variant="label" tone="quiet" {...text}>
      {upper(children)}
    </AppText>
  );
}
