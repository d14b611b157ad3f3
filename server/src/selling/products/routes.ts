import {
  addPhotoRoute,
  addProductRoute,
  editProductRoute,
  quickEditRoute,
  removePhotoRoute,
  sellerProductRoute,
  sellerProductsRoute,
  switchProductRoute,
  type SellerProduct,
} from '@toptan/contract/seller-products';
import type { FastifyRequest } from 'fastify';
import { sellerOf } from '../../http/access';
import type { Routes } from '../../http/api';
import { rateLimit } from '../../http/rate-limits';
import { addProduct, editProduct, updateOwnProduct } from './editing';
import { addPhoto, removePhoto } from './photos';
import { listOwnProducts, readOwnProduct } from './reading';
import { acceptUploads, uploadedFile } from './upload';
import { editVariant } from './variants';

const PHOTOS_PER_MINUTE = 120;

export const productRoutes: Routes = async (api, market) => {
  const { db } = market;
  const uploads = rateLimit(market, 'photos', PHOTOS_PER_MINUTE, 60);
  await acceptUploads(api);

  /** Makes a change that returns a product's id, and answers with that product as it then is. */
  async function changed(
    request: FastifyRequest,
    change: (storeId: number) => Promise<number>,
  ): Promise<SellerProduct> {
    const { storeId } = sellerOf(request);
    return readOwnProduct(db, storeId, await change(storeId));
  }

  api.route({
    ...sellerProductsRoute,
    handler: (request) => listOwnProducts(db, sellerOf(request).storeId, request.query),
  });
  api.route({
    ...sellerProductRoute,
    handler: (request) => readOwnProduct(db, sellerOf(request).storeId, request.params.id),
  });
  api.route({
    ...addProductRoute,
    handler: (request) =>
      changed(request, (storeId) => addProduct(market, storeId, request.body, request.headers['idempotency-key'])),
  });
  api.route({
    ...editProductRoute,
    handler: (request) => changed(request, (storeId) => editProduct(db, storeId, request.params.id, request.body)),
  });
  api.route({
    ...switchProductRoute,
    handler: (request) =>
      changed(request, async (storeId) => {
        const product = await updateOwnProduct(db, storeId, request.params.id, { active: request.body.active ? 1 : 0 });
        return product.id;
      }),
  });
  api.route({
    ...quickEditRoute,
    handler: (request) => changed(request, (storeId) => editVariant(db, storeId, request.params.id, request.body)),
  });
  api.route({
    ...addPhotoRoute,
    handler: (request) =>
      changed(request, async (storeId) => {
        const { id } = await readOwnProduct(db, storeId, request.params.id);
        await uploads.spend(String(storeId));
        await addPhoto(market, storeId, id, await uploadedFile(request));
        return id;
      }),
  });
  api.route({
    ...removePhotoRoute,
    handler: (request) =>
      changed(request, async (storeId) => {
        await removePhoto(db, storeId, request.params.id, request.params.name);
        return request.params.id;
      }),
  });
};
