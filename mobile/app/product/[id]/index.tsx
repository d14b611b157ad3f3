import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AddToCart } from '@/components/cart/AddToCart';
import { OptionPicker } from '@/components/product/OptionPicker';
import { PhotoCarousel } from '@/components/product/PhotoCarousel';
import { ProductBar } from '@/components/product/ProductBar';
import { ProductFacts } from '@/components/product/ProductFacts';
import { ProductHeadline } from '@/components/product/ProductHeadline';
import { ProductTalk } from '@/components/product/ProductTalk';
import { ProductBones } from '@/components/skeletons/ProductBones';
import { FooterBar } from '@/components/ui/FooterBar';
import { Loaded } from '@/components/ui/Loaded';
import { WIDEST_PAGE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useProductPage } from '@/hooks/useProductPage';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTextRoom } from '@/hooks/useTextRoom';
import { idFromRoute } from '@/lib/navigation';

/** From this width the photos stand beside the text. */
const SIDE_BY_SIDE = 640;

export default function ProductRoute(): ReactNode {
  const params = useLocalSearchParams();
  const id = idFromRoute(params.id);
  const { query, opening, summary, product, variant, pickVariant } = useProductPage(id, idFromRoute(params.variant));
  const width = Math.min(useWindowDimensions().width, WIDEST_PAGE);
  const beside = useTextRoom() >= SIDE_BY_SIDE;
  const photoWidth = beside ? Math.floor(width * 0.45) : width;

  return (
    <View className="flex-1 bg-paper" style={{ paddingBottom: useBottomInset() }}>
      <View className="h-[53px] border-b border-hairline">
        {!opening && <ProductBar productId={id} categoryId={summary?.categoryId} />}
      </View>
      <ScrollView refreshControl={usePullToRefresh(query.refetch)} keyboardShouldPersistTaps="handled">
        <View className={`w-full self-center ${beside ? 'flex-row gap-6 p-4' : ''}`} style={{ maxWidth: WIDEST_PAGE }}>
          {summary ? (
            <PhotoCarousel summary={summary} product={product} width={photoWidth} />
          ) : (
            query.isPending && <View className="aspect-square bg-wash" style={{ width: photoWidth }} />
          )}
          <View className={`gap-5 ${beside ? 'flex-1' : 'p-4'}`}>
            {summary && <ProductHeadline summary={summary} product={product} variant={variant} />}
            {!opening && (
              <Loaded query={query} skeleton={<ProductBones whole={!summary} />}>
                {(loaded) => (
                  <>
                    {variant && loaded.variants.length > 1 && (
                      <OptionPicker variants={loaded.variants} chosen={variant} onPick={pickVariant} />
                    )}
                    <ProductFacts product={loaded} inStock={summary?.inStock} />
                  </>
                )}
              </Loaded>
            )}
          </View>
        </View>
        {product && <ProductTalk product={product} />}
      </ScrollView>
      {product && variant && (
        <FooterBar>
          <AddToCart product={product} variant={variant} />
        </FooterBar>
      )}
    </View>
  );
}
