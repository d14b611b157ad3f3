import type { ProductPage, ProductVariant } from '@toptan/contract/catalogue';
import type { ProductSummary } from '@toptan/contract/search';

/** The wanted variant or, failing that, the cheapest, those in stock first. */
export function chooseVariant({ variants }: ProductPage, wantedId: number): ProductVariant | undefined {
  const ranked = [...variants].sort((a, b) => Number(b.stock > 0) - Number(a.stock > 0) || a.price - b.price);
  return variants.find(({ id }) => id === wantedId) ?? ranked[0];
}

export const summarise = (product: ProductPage, variant: ProductVariant): ProductSummary => ({
  id: product.id,
  variantId: variant.id,
  title: product.title,
  brand: product.brand,
  categoryId: product.categoryId,
  price: variant.price,
  photo: product.thumbnails[0] ?? null,
  storeId: product.store.id,
  storeName: product.store.name,
  rating: product.rating,
  inStock: variant.stock > 0,
});
