import type { ProductPage } from '@toptan/contract/catalogue';
import type { ProductSummary } from '@toptan/contract/search';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Pictogram } from '@/components/catalogue/Pictogram';
import { Tag } from '@/components/ui/Tag';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { SharpeningPhoto } from './SharpeningPhoto';

interface PhotoCarouselProps {
  summary: ProductSummary;
  product: ProductPage | undefined;
  width: number;
}

export const PhotoCarousel = memo(function PhotoCarousel({ summary, product, width }: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const { photos = [], thumbnails = summary.photo ? [summary.photo] : [] } = product ?? {};
  const total = thumbnails.length;

  if (total === 0) {
    return (
      <View className="items-center justify-center bg-wash" style={{ width, height: width / 2 }}>
        <Pictogram faint categoryId={summary.categoryId} size={80} />
      </View>
    );
  }

  const closeViewer = (lastIndex: number): void => {
    setViewing(false);
    setIndex(lastIndex);
  };
  const photoAt = (at: number): ReactNode => (
    <Pressable
      role="button"
      aria-label={t('catalogue.photo', { at: at + 1, total })}
      onPress={() => setViewing(true)}
      className="flex-1"
    >
      <SharpeningPhoto thumbnail={thumbnails[at]} photo={photos[at]} />
    </Pressable>
  );
  return (
    <View className="bg-wash" style={{ width, height: width }}>
      <PhotoPager count={total} width={width} index={index} onIndex={setIndex} renderPhoto={photoAt} />
      {total > 1 && (
        <View aria-hidden pointerEvents="none" className="absolute bottom-4 right-4">
          <Tag kind="solid" label={`${index + 1} / ${total}`} />
        </View>
      )}
      {viewing && product && (
        <PhotoViewer photos={photos} thumbnails={thumbnails} firstIndex={index} onClose={closeViewer} />
      )}
    </View>
  );
});
