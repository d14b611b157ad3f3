import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { stockChanges } from '@toptan/contract/product-form';
import type { SellerProduct, SellerProductRow } from '@toptan/contract/seller-products';
import { refusalIn } from '@/api/failure';
import type { ListPage } from '@/hooks/usePagedQuery';
import { listKey, privateKey, productKey } from './query-keys';
import { reload } from './reload';
import { serverData } from './server-data';

export const ownProductsKey = (...parts: unknown[]): QueryKey => privateKey('own-products', ...parts);

/** Shows a saved product in the seller's list at once, and has buyers' views of it loaded again. */
export function showSavedProduct(product: SellerProduct): void {
  serverData.setQueriesData<InfiniteData<ListPage<SellerProductRow>>>(
    { queryKey: ownProductsKey() },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((row) => (row.id === product.id ? product : row)),
        })),
      },
  );
  reload(ownProductsKey(), listKey(), productKey(product.id));
}

/** The present stock, by variant, that a save was refused over. Empty for any other error. */
export function changedStocks(error: unknown): Map<number, number> {
  const variants = stockChanges.safeParse(refusalIn(error, 'STOCK_CHANGED')).data?.variants;
  return new Map(variants?.map(({ id, stock }) => [id, stock]));
}
