import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProductPage, ProductVariant } from '@toptan/contract/catalogue';
import type { ProductSummary } from '@toptan/contract/search';
import { useEffect, useState } from 'react';
import { fetchProductPage } from '@/api/endpoints/catalogue';
import { refusalIn } from '@/api/failure';
import { allowReopening, tappedSummary } from '@/lib/open-product';
import { chooseVariant, summarise } from '@/lib/product-summary';
import { productKey } from '@/lib/query-keys';
import { forgetProduct, rememberProduct } from '@/stores/history';

interface ProductView {
  query: UseQueryResult<ProductPage>;
  /** Known from the tapped tile before `product` is in. */
  summary?: ProductSummary;
  product?: ProductPage;
  variant?: ProductVariant;
  pickVariant: (id: number) => void;
}

/** A product and its chosen variant. Seeing it adds it to "Recently viewed". */
export function useProductPage(id: number, firstVariantId: number): ProductView {
  const query = useQuery({
    queryKey: productKey(id),
    queryFn: ({ signal }) => fetchProductPage(id, signal),
    staleTime: 0,
  });
  const [variantId, pickVariant] = useState(firstVariantId);
  const gone = refusalIn(query.error, 'NOT_FOUND') !== undefined;
  const product = gone ? undefined : query.data;
  const variant = product && chooseVariant(product, variantId);
  const seen = product && variant && summarise(product, variant);

  useEffect(() => allowReopening, []);
  useEffect(() => {
    const usual = product && chooseVariant(product, firstVariantId);
    if (gone) forgetProduct(id);
    else if (product && usual) rememberProduct(summarise(product, usual));
  }, [id, gone, product, firstVariantId]);

  return { query, product, variant, pickVariant, summary: gone ? undefined : (seen ?? tappedSummary(id)) };
}
