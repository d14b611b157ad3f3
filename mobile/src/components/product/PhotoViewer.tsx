import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { PhotoPager } from './PhotoPager';
import { SharpeningPhoto } from './SharpeningPhoto';

const ZOOM = 2.5;

/** A photo at `ZOOM` times the screen's width, centred, to be dragged around. */
function Enlarged({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const size = { width: width * ZOOM, height: Math.min(width, height) * ZOOM };
  return (
    <ScrollView
      ref={down}
      onContentSizeChange={() => down.current?.scrollTo({ y: (size.height - height) / 2, animated: false })}
    >
      <ScrollView
        ref={across}
        horizontal
        onContentSizeChange={() => across.current?.scrollTo({ x: (size.width - width) / 2, animated: false })}
      >
        <View style={size}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}

interface PhotoViewerProps {
  photos: string[];
  thumbnails: string[];
  firstIndex: number;
  onClose: (lastIndex: number) => void;
}

export function PhotoViewer({ photos, thumbnails, firstIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(firstIndex);
  const close = (): void => onClose(index);
  const [zoomed, setZoomed] = useState(false);
  const toggleZoom = (): void => setZoomed(!zoomed);
  const step = (by: number): void => {
    setZoomed(false);
    setIndex(index + by);
  };
  const photoAt = (at: number): ReactNode => (
    <Pressable aria-hidden tabIndex={-1} onPress={toggleZoom} className="flex-1">
      <SharpeningPhoto thumbnail={thumbnails[at]} photo={photos[at]} />
    </Pressable>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('catalogue.photos')}
      onRequestClose={close}
    >
      <View className="flex-1 bg-paper" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center justify-between px-4 py-3">
          <AppText variant="smallStrong" role="status" aria-live="polite">
            {t('catalogue.photo', { at: index + 1, total: photos.length })}
          </AppText>
          <GlyphButton icon="x" fill="wash" label={t('common.close')} onPress={close} />
        </View>
        {zoomed ? (
          <Enlarged>{photoAt(index)}</Enlarged>
        ) : (
          <PhotoPager count={photos.length} width={width} index={index} onIndex={setIndex} renderPhoto={photoAt} />
        )}
        <View className="flex-row justify-center gap-6 py-4">
          <GlyphButton
            icon="chevron-left"
            fill="wash"
            label={t('catalogue.previousPhoto')}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <GlyphButton
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            fill="wash"
            label={t(zoomed ? 'catalogue.zoomOut' : 'catalogue.zoomIn')}
            onPress={toggleZoom}
          />
          <GlyphButton
            icon="chevron-right"
            fill="wash"
            label={t('catalogue.nextPhoto')}
            disabled={index === photos.length - 1}
            onPress={() => step(1)}
          />
        </View>
      </View>
    </Modal>
  );
}
