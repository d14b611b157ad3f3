import type { ProductPage, ProductVariant } from '@toptan/contract/catalogue';
import type { ProductSummary } from '@toptan/contract/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RatingLine } from '@/components/ui/Stars';
import { useFormats } from '@/hooks/useFormats';
import { StockLine } from './StockLine';

interface ProductHeadlineProps {
  summary: ProductSummary;
  product?: ProductPage;
  variant?: ProductVariant;
}

export const ProductHeadline = memo(function ProductHeadline({
  summary,
  product,
  variant,
}: ProductHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  return (
    <View className="items-start gap-1.5">
      {summary.brand !== '' && (
        <AppText variant="smallStrong" tone="quiet">
          {summary.brand}
        </AppText>
      )}
      <AppText variant="title" role="heading" selectable className="w-full">
        {summary.title}
      </AppText>
      <RatingLine rating={summary.rating} count={product?.ratingCount} />
      <View className="mt-1 w-full flex-row flex-wrap items-baseline gap-x-2.5">
        <AppText variant="display" testID="product-price">
          {lira(summary.price)}
        </AppText>
        <AppText variant="small" tone="quiet" className="shrink">
          {[variant?.optionLabel, t('catalogue.vatIncluded')].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {variant && product?.variants.length === 1 && <StockLine stock={variant.stock} />}
    </View>
  );
});
