import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AddToCart } from '@/components/cart/AddToCart';
import { ProductQuestions } from '@/components/community/ProductQuestions';
import { ProductReviews } from '@/components/community/ProductReviews';
import { FavouriteHeart } from '@/components/favourites/FavouriteHeart';
import { OptionPicker } from '@/components/product/OptionPicker';
import { PhotoCarousel } from '@/components/product/PhotoCarousel';
import { ProductFacts } from '@/components/product/ProductFacts';
import { ProductHeadline } from '@/components/product/ProductHeadline';
import { ProductBones } from '@/components/skeletons/ProductBones';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { FooterBar } from '@/components/ui/FooterBar';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Loaded } from '@/components/ui/Loaded';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormats } from '@/hooks/useFormats';
import { useProductPage } from '@/hooks/useProductPage';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack, idFromRoute } from '@/lib/navigation';

/** From this width the photos stand beside the text. */
const SIDE_BY_SIDE = 640;
const WIDEST = 1024;

export default function ProductRoute(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const params = useLocalSearchParams();
  const id = idFromRoute(params.id);
  const { query, summary, product, variant, pickVariant } = useProductPage(id, idFromRoute(params.variant));
  // Reviews and questions are below the fold, so the first frame doesn't wait for them.
  const settled = useDeferredValue(product ?? null, null);
  const width = Math.min(useWindowDimensions().width, WIDEST);
  const beside = width >= SIDE_BY_SIDE;

  return (
    <View className="flex-1 bg-paper" style={{ paddingBottom: useBottomInset() }}>
      <View className="flex-row items-center gap-2 border-b border-hairline px-1.5 py-1">
        <GlyphButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <Eyebrow numberOfLines={1} className="flex-1">
          {summary ? formats.category(summary.categoryId) : ''}
        </Eyebrow>
        {summary && <FavouriteHeart productId={id} />}
      </View>
      <ScrollView refreshControl={usePullToRefresh(query.refetch)} keyboardShouldPersistTaps="handled">
        <View className={`w-full self-center ${beside ? 'flex-row gap-2 p-4' : ''}`} style={{ maxWidth: WIDEST }}>
          {summary && (
            <PhotoCarousel summary={summary} product={product} width={beside ? Math.floor(width * 0.45) : width} />
          )}
          <View className={`gap-5 px-4 pb-8 ${beside ? 'flex-1' : 'pt-4'}`}>
            {summary && <ProductHeadline summary={summary} product={product} variant={variant} />}
            <Loaded query={query} skeleton={<ProductBones whole={!summary} />}>
              {(loaded) => (
                <>
                  {variant && loaded.variants.length > 1 && (
                    <OptionPicker variants={loaded.variants} chosen={variant} onPick={pickVariant} />
                  )}
                  <ProductFacts product={loaded} />
                  {settled && (
                    <>
                      <View className="h-px bg-hairline" />
                      <ProductReviews product={settled} />
                      <View className="h-px bg-hairline" />
                      <ProductQuestions product={settled} />
                    </>
                  )}
                </>
              )}
            </Loaded>
          </View>
        </View>
      </ScrollView>
      {product && variant && (
        <FooterBar>
          <AddToCart product={product} variant={variant} />
        </FooterBar>
      )}
    </View>
  );
}
