import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { RowText } from './RowText';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: GlyphName;
  /** In place of `icon`, such as a picture. */
  leading?: ReactNode;
  /** Before the chevron, such as a price. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

const ROW = 'min-h-14 flex-row items-center gap-3 border-b border-hairline py-3';

/** A line of a menu or list, over a hairline. With `onPress` it is a button and ends in a chevron. */
export function ListRow({ title, detail, icon, leading, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Glyph name={icon} /> : leading}
      <RowText title={title} detail={detail} strong />
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => void onPress()} className={`${ROW} active:opacity-60`}>
      {content}
      <Glyph name="chevron-right" size={18} tone="quiet" />
    </Pressable>
  );
}
