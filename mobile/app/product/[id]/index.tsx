import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { fetchProductPage } from '@/api/endpoints/catalogue';
import { AddToCart } from '@/components/cart/AddToCart';
import { ProductQuestions } from '@/components/community/ProductQuestions';
import { ProductReviews } from '@/components/community/ProductReviews';
import { FavouriteHeart } from '@/components/favourites/FavouriteHeart';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { idFromRoute } from '@/lib/navigation';
import { productKey } from '@/lib/query-keys';

export default function ProductRoute(): ReactNode {
  const id = idFromRoute(useLocalSearchParams().id);
  const query = useQuery({ queryKey: productKey(id), queryFn: ({ signal }) => fetchProductPage(id, signal) });
  const variant = query.data?.variants[0];
  return (
    <ScreenFrame
      back
      verbatim
      title={query.data?.title ?? ''}
      aside={<FavouriteHeart productId={id} />}
      footer={query.data && variant && <AddToCart product={query.data} variant={variant} />}
    >
      <Loaded query={query}>
        {(product) => (
          <>
            <ProductReviews product={product} />
            <ProductQuestions product={product} />
          </>
        )}
      </Loaded>
    </ScreenFrame>
  );
}
