import type { ProductSummary } from '@toptan/contract/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RatingLine } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { useFormats } from '@/hooks/useFormats';
import { openProduct } from '@/lib/open-product';
import { ProductPicture } from './ProductPicture';

export const ProductTile = memo(function ProductTile({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  return (
    <Pressable
      role="link"
      testID="product-tile"
      onPress={() => openProduct(product)}
      className="grow border border-hairline active:opacity-70"
    >
      <View>
        <ProductPicture photo={product.photo} categoryId={product.categoryId} />
        {!product.inStock && (
          <View className="absolute inset-0 items-center justify-center bg-paper/70">
            <View>
              <Tag label={t('catalogue.soldOut')} />
            </View>
          </View>
        )}
      </View>
      <View className="grow gap-1 p-2.5">
        <AppText variant="small" numberOfLines={2} className="min-h-9 grow">
          {product.title}
        </AppText>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText variant="price">{lira(product.price)}</AppText>
          <RatingLine rating={product.rating} />
        </View>
        <AppText variant="caption" tone="quiet" numberOfLines={1}>
          {product.storeName}
        </AppText>
      </View>
    </Pressable>
  );
});
