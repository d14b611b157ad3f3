import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

/** A row's size can arrive after the list has shrunk, and FlashList throws if told of a row that it no longer has. */
export function ListCell({ onLayout, ...view }: ComponentProps<typeof View>): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}
