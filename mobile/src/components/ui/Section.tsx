import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Eyebrow } from './Eyebrow';

interface SectionProps {
  title: string;
  /** At the end of the title's line, such as a link. */
  aside?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Section({ title, aside, className = '', children }: SectionProps): ReactNode {
  return (
    <View className={`gap-3 ${className}`}>
      <View className="flex-row items-center justify-between gap-3">
        <Eyebrow role="heading" aria-level={2} aria-label={title} className="shrink">
          {title}
        </Eyebrow>
        {aside}
      </View>
      {children}
    </View>
  );
}
