import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

/** One grey block of a skeleton, sized by `className`. */
export const Bone = ({ className }: { className: string }): ReactNode => <View className={`bg-wash ${className}`} />;

/** Pulses the bones inside it, and tells screen readers that something is loading. */
export function Bones({ className, children }: { className?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{ opacity }}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
