import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PhotoPagerProps {
  count: number;
  width: number;
  index: number;
  onIndex: (index: number) => void;
  renderPhoto: (index: number) => ReactNode;
}

/** Pages sideways through photos. Only the current one and its neighbours are loaded. */
export function PhotoPager({ count, width, index, onIndex, renderPhoto }: PhotoPagerProps): ReactNode {
  const pager = useRef<ScrollView>(null);
  const scrolledTo = useRef(0);
  const showIndex = (): void => pager.current?.scrollTo({ x: index * width, animated: false });
  const followIndex = useEffectEvent(() => scrolledTo.current !== index && showIndex());
  useEffect(() => void followIndex(), [index]);

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onContentSizeChange={showIndex}
      onScroll={({ nativeEvent }) => {
        scrolledTo.current = Math.max(0, Math.min(count - 1, Math.round(nativeEvent.contentOffset.x / width)));
        onIndex(scrolledTo.current);
      }}
    >
      {Array.from({ length: count }, (_, at) => (
        <View key={at} className="h-full" style={{ width }}>
          {Math.abs(at - index) <= 1 && renderPhoto(at)}
        </View>
      ))}
    </ScrollView>
  );
}
