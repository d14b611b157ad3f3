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
      <View className="grow gap-0.5 p-2.5">
        <AppText variant="small" numberOfLines={2} className="min-h-9">
          {product.title}
        </AppText>
        <AppText variant="price" className="mt-auto pt-0.5">
          {lira(product.price)}
        </AppText>
        <AppText variant="caption" tone="quiet" numberOfLines={1}>
          {product.storeName}
        </AppText>
        <RatingLine rating={product.rating} />
      </View>
    </Pressable>
  );
});
