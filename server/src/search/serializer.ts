import { toLira } from '@toptan/contract/money';
import type { SearchPage, searchPage } from '@toptan/contract/search';
import type { z } from 'zod';

/** What `searchPage.encode` gives, without checking 20 products field by field, which took longer than finding them. */
export function serializePage({ items, facets, ...rest }: SearchPage): string {
  const { price } = facets;
  const wire: z.input<typeof searchPage> = {
    items: items.map((item) => ({
      ...item,
      id: String(item.id),
      variantId: String(item.variantId),
      storeId: String(item.storeId),
      price: toLira(item.price),
    })),
    facets: { ...facets, price: price && { min: toLira(price.min), max: toLira(price.max) } },
    ...rest,
  };
  return JSON.stringify(wire);
}
