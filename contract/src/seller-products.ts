import { z } from 'zod';
import { productVariant } from './catalogue';
import { categoryId } from './categories';
import { productForm, quickEditForm } from './product-form';
import { defineRoute } from './route';
import { MAX_QUERY_LENGTH } from './search';
import { id, idParams, pageOf, pageQuery, typedText } from './wire';

export const sellerProduct = z.object({
  id,
  title: z.string(),
  categoryId,
  brand: z.string(),
  description: z.string(),
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  dispatchDays: z.int(),
  active: z.boolean(),
  /** Taken off sale by the operator. The seller can't undo it. */
  hidden: z.boolean(),
  photos: z.array(z.object({ name: z.string(), path: z.string(), thumbnail: z.string() })),
  variants: z.array(productVariant),
});
export type SellerProduct = z.output<typeof sellerProduct>;

export const sellerProductRow = sellerProduct.omit({ description: true });
export type SellerProductRow = z.output<typeof sellerProductRow>;

const config = { access: 'seller' } as const;
const response = { 200: sellerProduct };

export const sellerProductsRoute = defineRoute({
  method: 'GET',
  url: '/seller/products',
  config,
  schema: {
    summary: "The store's products, newest first. `q` looks at title, brand, sku and barcode",
    querystring: pageQuery.extend({ q: typedText(MAX_QUERY_LENGTH).optional() }),
    response: { 200: pageOf(sellerProductRow) },
  },
});

export const sellerProductRoute = defineRoute({
  method: 'GET',
  url: '/seller/products/:id',
  config,
  schema: { summary: "One of the store's products, on sale or not", params: idParams, response },
});

export const addProductRoute = defineRoute({
  method: 'POST',
  url: '/products',
  config,
  schema: {
    summary: 'Add a product. A repeat with the same Idempotency-Key saves over the first and adds no second',
    headers: z.looseObject({ 'idempotency-key': typedText(200).min(1).optional() }),
    body: productForm,
    response,
  },
});

export const editProductRoute = defineRoute({
  method: 'PUT',
  url: '/products/:id',
  config,
  schema: { summary: 'Save the whole form of a product', params: idParams, body: productForm, response },
});

export const switchProductRoute = defineRoute({
  method: 'PATCH',
  url: '/products/:id',
  config,
  schema: {
    summary: 'Put a product on sale or take it off',
    params: idParams,
    body: z.object({ active: z.boolean() }),
    response,
  },
});

export const quickEditRoute = defineRoute({
  method: 'PATCH',
  url: '/variants/:id',
  config,
  schema: { summary: "Change a variant's price or stock", params: idParams, body: quickEditForm, response },
});

export const addPhotoRoute = defineRoute({
  method: 'POST',
  url: '/products/:id/photos',
  config,
  schema: {
    summary: 'Add one photo, sent as the one file of a multipart form. The same file twice is one photo',
    params: idParams,
    response,
  },
});

export const removePhotoRoute = defineRoute({
  method: 'DELETE',
  url: '/products/:id/photos/:name',
  config,
  schema: { summary: 'Remove a photo', params: idParams.extend({ name: z.string().max(100) }), response },
});
