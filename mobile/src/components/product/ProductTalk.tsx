import type { ProductPage } from '@toptan/contract/catalogue';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProductQuestions } from '@/components/community/ProductQuestions';
import { ProductReviews } from '@/components/community/ProductReviews';
import { WIDEST_PAGE } from '@/constants/theme';

/** Reviews and questions. They are below the fold, so they are drawn after the rest. */
export const ProductTalk = memo(function ProductTalk({ product }: { product: ProductPage }): ReactNode {
  if (useDeferredValue(false, true)) return null;
  return (
    <View className="w-full gap-5 self-center px-4 pb-8 pt-1" style={{ maxWidth: WIDEST_PAGE }}>
      <View className="h-px bg-hairline" />
      <ProductReviews product={product} />
      <View className="h-px bg-hairline" />
      <ProductQuestions product={product} />
    </View>
  );
});
