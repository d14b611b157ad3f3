import type { CategoryId } from '@toptan/contract/categories';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FavouriteHeart } from '@/components/favourites/FavouriteHeart';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useFormats } from '@/hooks/useFormats';
import { goBack } from '@/lib/navigation';

interface ProductBarProps {
  productId: number;
  /** Unknown for a product that is still loading, or gone. */
  categoryId: CategoryId | undefined;
}

export const ProductBar = memo(function ProductBar({ productId, categoryId }: ProductBarProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className="flex-1 flex-row items-center gap-2 px-1.5">
      <GlyphButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      {categoryId && (
        <>
          <Eyebrow numberOfLines={1} className="flex-1">
            {formats.category(categoryId)}
          </Eyebrow>
          <FavouriteHeart productId={productId} />
        </>
      )}
    </View>
  );
});
