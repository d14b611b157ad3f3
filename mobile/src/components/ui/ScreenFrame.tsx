import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { FooterBar } from './FooterBar';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { ScrollBody } from './ScrollBody';

interface ScreenFrameProps extends ScreenTitleProps {
  /** Fixed under the title, such as tabs or a find box. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function ScreenFrame(props: ScreenFrameProps): ReactNode {
  const { toolbar, footer, scroll = true, wide, onRefresh, children, ...title } = props;
  return (
    <View className="flex-1 bg-paper" style={{ paddingBottom: useBottomInset() }}>
      <View className="border-b border-hairline">
        <ScreenTitle {...title} />
        {toolbar && <View className="gap-2 px-4 pb-3">{toolbar}</View>}
      </View>
      {scroll ? (
        <ScrollBody onRefresh={onRefresh} wide={wide}>
          {children}
        </ScrollBody>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <FooterBar>{footer}</FooterBar>}
    </View>
  );
}
