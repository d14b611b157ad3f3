import { z } from 'zod';
import { categoryId } from './categories';
import { money } from './money';
import { defineRoute } from './route';
import { day, id, idParams } from './wire';

/** A mean of stars from 1 to 5, or null before the first review. */
export const rating = z.number().nullable();

export const meanRating = (starSum: number, count: number): number | null =>
  count === 0 ? null : Math.round((starSum / count) * 100) / 100;

/** Where a stored photo is served, as paths from the server's origin. */
export const photoPath = (name: string): string => `/photos/${name}.webp`;
export const thumbnailPath = (name: string): string => `/photos/${name}.thumb.webp`;

export const storeFront = z.object({
  id,
  name: z.string(),
  rating,
  ratingCount: z.int(),
  freeShippingThreshold: money,
  shippingFee: money,
});
export type StoreFront = z.output<typeof storeFront>;

export const productVariant = z.object({ id, optionLabel: z.string(), price: money, stock: z.int() });
export type ProductVariant = z.output<typeof productVariant>;

export const productPage = z.object({
  id,
  title: z.string(),
  brand: z.string(),
  description: z.string(),
  categoryId,
  barcode: z.string().nullable(),
  photos: z.array(z.string()),
  thumbnails: z.array(z.string()),
  dispatchDays: z.int(),
  estShipDate: day,
  rating,
  ratingCount: z.int(),
  store: storeFront,
  variants: z.array(productVariant),
});
export type ProductPage = z.output<typeof productPage>;

export const categoriesRoute = defineRoute({
  method: 'GET',
  url: '/categories',
  config: { access: 'public' },
  schema: {
    summary: 'The ten categories',
    response: { 200: z.array(z.object({ id: categoryId, name: z.string(), nameEn: z.string() })) },
  },
});

export const productPageRoute = defineRoute({
  method: 'GET',
  url: '/products/:id',
  config: { access: 'public' },
  schema: { summary: 'A product with its variants and store', params: idParams, response: { 200: productPage } },
});

export const storeFrontRoute = defineRoute({
  method: 'GET',
  url: '/stores/:id',
  config: { access: 'public' },
  schema: { summary: "A store's name, rating and shipping terms", params: idParams, response: { 200: storeFront } },
});
