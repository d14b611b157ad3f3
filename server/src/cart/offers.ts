import type { CartLine, Offer } from '@toptan/contract/cart';
import { firstThumbnailOf } from '../catalogue/photo-names';
import { productIsVisible } from '../catalogue/visibility';
import type { Db } from '../db/connect';

export type OfferedLine = Offer & { qty: number };

/** The variants that are on sale, by id. */
export async function readOffers(db: Db, variantIds: number[]): Promise<Map<number, Offer>> {
  if (variantIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .select(['variants.id as variantId', 'productId', 'title', 'optionLabel', 'price', 'stock', 'photos'])
    .select(['categoryId', 'dispatchDays', 'storeId', 'name', 'freeShippingThreshold', 'shippingFee'])
    .where('variants.id', 'in', variantIds)
    .where('archived', '=', 0)
    .where(productIsVisible)
    .execute();
  return new Map(
    rows.map(({ photos, storeId, name, freeShippingThreshold, shippingFee, ...variant }) => [
      variant.variantId,
      { photo: firstThumbnailOf(photos), store: { id: storeId, name, freeShippingThreshold, shippingFee }, ...variant },
    ]),
  );
}

/** Looks the lines up. The same variant twice is one line with both quantities. */
export async function offerLines(db: Db, lines: CartLine[]): Promise<{ offered: OfferedLine[]; gone: number[] }> {
  const quantities = new Map<number, number>();
  for (const { variantId, qty } of lines) quantities.set(variantId, (quantities.get(variantId) ?? 0) + qty);
  const offers = await readOffers(db, [...quantities.keys()]);
  return {
    offered: [...quantities].flatMap(([variantId, qty]) => {
      const offer = offers.get(variantId);
      return offer ? [{ qty, ...offer }] : [];
    }),
    gone: [...quantities.keys()].filter((variantId) => !offers.has(variantId)),
  };
}
