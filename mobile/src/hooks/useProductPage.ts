import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProductPage, ProductVariant } from '@toptan/contract/catalogue';
import type { ProductSummary } from '@toptan/contract/search';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { fetchProductPage } from '@/api/endpoints/catalogue';
import { refusalIn } from '@/api/failure';
import { chooseVariant, summarise } from '@/lib/product-summary';
import { productKey } from '@/lib/query-keys';
import { forgetProduct, rememberProduct } from '@/stores/history';
import { allowReopening, tappedSummary } from './useOpenProduct';

interface ProductView {
  query: UseQueryResult<ProductPage>;
  /** True for the frame that answers a tap. It has only what the tile knew, and the rest is drawn straight after it. */
  opening: boolean;
  /** Known from the tapped tile before `product` is in. */
  summary?: ProductSummary;
  product?: ProductPage;
  variant?: ProductVariant;
  pickVariant: (id: number) => void;
}

/** A product and its chosen variant. Seeing it adds it to "Recently viewed". */
export function useProductPage(id: number, firstVariantId: number): ProductView {
  const [fromTile] = useState(() => tappedSummary(id));
  const opening = useDeferredValue(false, fromTile !== undefined);
  const query = useQuery({
    queryKey: productKey(id),
    queryFn: ({ signal }) => fetchProductPage(id, signal),
    staleTime: 0,
    subscribed: !opening,
  });
  const [variantId, pickVariant] = useState(firstVariantId);
  const gone = refusalIn(query.error, 'NOT_FOUND') !== undefined;
  const product = gone || opening ? undefined : query.data;
  const variant = product && chooseVariant(product, variantId);
  const seen = useMemo(() => product && variant && summarise(product, variant), [product, variant]);

  useEffect(() => allowReopening, []);
  useEffect(() => {
    const usual = product && chooseVariant(product, firstVariantId);
    if (gone) forgetProduct(id);
    else if (product && usual) rememberProduct(summarise(product, usual));
  }, [id, gone, product, firstVariantId]);

  return { query, opening, product, variant, pickVariant, summary: gone ? undefined : (seen ?? fromTile) };
}
