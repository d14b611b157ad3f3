import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pulse } from './Pulse';

/** One grey block of a skeleton, sized by `className`. */
export const Bone = ({ className }: { className: string }): ReactNode => <View className={`bg-wash ${className}`} />;

/** Pulses the bones inside it, and tells screen readers that something is loading. */
export function Bones({ className, children }: { className?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
        {children}
      </View>
    </Pulse>
  );
}
