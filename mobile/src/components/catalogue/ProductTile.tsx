import type { ProductSummary } from '@toptan/contract/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LinkArea } from '@/components/ui/LinkArea';
import { RatingLine } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { useFormats } from '@/hooks/useFormats';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { ProductPicture } from './ProductPicture';

function SoldOutVeil(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center bg-paper/70">
      <View>
        <Tag label={t('catalogue.soldOut')} />
      </View>
    </View>
  );
}

interface ProductTileProps {
  product: ProductSummary;
  /** Alone in its row, where a photo of its whole width would fill the screen. */
  wide?: boolean;
}

export const ProductTile = memo(function ProductTile({ product, wide }: ProductTileProps): ReactNode {
  const { lira } = useFormats();
  const openProduct = useOpenProduct();
  return (
    <LinkArea
      href={`/product/${product.id}?variant=${product.variantId}`}
      testID="product-tile"
      onPress={() => openProduct(product)}
      className="grow border border-hairline active:opacity-70"
    >
      <View className={wide ? 'items-center bg-wash' : undefined}>
        <ProductPicture photo={product.photo} categoryId={product.categoryId} className={wide ? 'w-36' : 'w-full'} />
        {!product.inStock && <SoldOutVeil />}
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
    </LinkArea>
  );
});
