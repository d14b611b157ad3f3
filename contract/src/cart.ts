import { z } from 'zod';
import { storeFront } from './catalogue';
import { categoryId } from './categories';
import { money } from './money';
import { defineRoute } from './route';
import { voucher, voucherCode } from './voucher';
import { id, soughtId } from './wire';

export const MAX_QTY = 99;
/** In a cart, and in an order. */
export const MAX_LINES = 100;

export const cartLine = z.object({ variantId: soughtId, qty: z.int().min(1).max(MAX_QTY) });
export type CartLine = z.output<typeof cartLine>;

export const cartLines = z.array(cartLine).min(1).max(MAX_LINES);

/** A variant as it can be bought now. */
export const offer = z.object({
  variantId: id,
  productId: id,
  title: z.string(),
  categoryId,
  optionLabel: z.string(),
  price: money,
  stock: z.int(),
  /** The thumbnail's path. */
  photo: z.string().nullable(),
  dispatchDays: z.int(),
  store: storeFront.pick({ id: true, name: true, freeShippingThreshold: true, shippingFee: true }),
});
export type Offer = z.output<typeof offer>;

const idList = z.codec(z.string().regex(/^\d{1,9}(,\d{1,9})*$/, 'Not a list of ids'), z.array(z.int()).max(MAX_LINES), {
  decode: (text) => text.split(',').map(Number),
  encode: (ids) => ids.join(','),
});

export const offersRoute = defineRoute({
  method: 'GET',
  url: '/cart/offers',
  config: { access: 'public' },
  schema: {
    summary: "Today's price, stock and store for each variant. One that is left out is unavailable",
    querystring: z.object({ variantIds: idList }),
    response: { 200: z.object({ offers: z.array(offer) }) },
  },
});

/** Oldest line first. While `offer` is null the line is unavailable, and `title` is what it was called. */
export const memberCart = z.object({
  lines: z.array(z.object({ variantId: id, qty: z.int(), title: z.string(), offer: offer.nullable() })),
});
export type MemberCart = z.output<typeof memberCart>;

export const memberCartRoute = defineRoute({
  method: 'GET',
  url: '/cart',
  schema: { summary: "The member's cart", response: { 200: memberCart } },
});

export const editCartRoute = defineRoute({
  method: 'PATCH',
  url: '/cart',
  schema: {
    summary: 'Sets the quantity of the given lines; 0 removes one. Safe to repeat',
    body: z.object({ lines: z.array(cartLine.extend({ qty: z.int().min(0).max(MAX_QTY) })).max(2 * MAX_LINES) }),
    response: { 200: memberCart },
  },
});

export const mergeCartRoute = defineRoute({
  method: 'POST',
  url: '/cart/merge',
  schema: {
    summary: "Adds a guest's cart to the member's, keeping the larger quantity of each line. Safe to repeat",
    body: z.object({ lines: z.array(cartLine).max(MAX_LINES) }),
    response: { 200: memberCart },
  },
});

export const applyVoucherRoute = defineRoute({
  method: 'POST',
  url: '/cart/voucher',
  config: { access: 'public' },
  schema: {
    summary: 'Tries a code on these lines and gives its terms. Nothing is taken from it',
    body: z.object({ code: voucherCode, lines: cartLines }),
    response: {
      200: z.object({
        voucher,
        items: money,
        shipping: money,
        discount: money,
        total: money,
        voucherRaisesTotal: z.boolean(),
      }),
    },
  },
});
