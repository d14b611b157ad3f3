import type { ProductForm, QuickEditForm } from '@toptan/contract/product-form';
import type { AnswerOf } from '@toptan/contract/route';
import {
  addPhotoRoute,
  addProductRoute,
  editProductRoute,
  quickEditRoute,
  removePhotoRoute,
  sellerProductRoute,
  sellerProductsRoute,
  type SellerProduct,
} from '@toptan/contract/seller-products';
import type { PickedPhoto } from '@/lib/photo-picker';
import { callRoute } from '../client';

export const fetchOwnProducts = (
  q: string,
  page: number,
  signal?: AbortSignal,
): Promise<AnswerOf<typeof sellerProductsRoute>> => callRoute(sellerProductsRoute, { query: { q, page }, signal });

export const fetchOwnProduct = (id: number, signal?: AbortSignal): Promise<SellerProduct> =>
  callRoute(sellerProductRoute, { params: { id }, signal });

export const sendNewProduct = (body: ProductForm, idempotencyKey: string): Promise<SellerProduct> =>
  callRoute(addProductRoute, { body, headers: { 'idempotency-key': idempotencyKey } });

export const sendProductEdit = (id: number, body: ProductForm): Promise<SellerProduct> =>
  callRoute(editProductRoute, { params: { id }, body });

export const sendQuickEdit = (variantId: number, body: QuickEditForm): Promise<SellerProduct> =>
  callRoute(quickEditRoute, { params: { id: variantId }, body });

export function sendPhoto(id: number, { file, uri, mimeType = 'image/jpeg' }: PickedPhoto): Promise<SellerProduct> {
  const upload = new FormData();
  // A browser gives a file. A phone's FormData reads one from its address.
  upload.append('photo', file ?? ({ uri, name: 'photo', type: mimeType } as unknown as Blob));
  return callRoute(addPhotoRoute, { params: { id }, upload });
}

export const sendPhotoRemoval = (id: number, name: string): Promise<SellerProduct> =>
  callRoute(removePhotoRoute, { params: { id, name } });
