import { productPageRoute, storeFrontRoute, type ProductPage, type StoreFront } from '@toptan/contract/catalogue';
import { callRoute } from '../client';

export const fetchProductPage = (id: number, signal?: AbortSignal): Promise<ProductPage> =>
  callRoute(productPageRoute, { params: { id }, signal });

export const fetchStoreFront = (id: number, signal?: AbortSignal): Promise<StoreFront> =>
  callRoute(storeFrontRoute, { params: { id }, signal });
