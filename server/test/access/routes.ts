import { randomUUID } from 'node:crypto';
import { orderBody, TRACKING } from '../support/orders';
import { multipartOf, picture } from '../support/uploads';
import { ADDRESS, PASSWORD } from './world';

// Who is served by each route. `request` gives `[path, body, headers]`, aimed at what the world's member or seller owns.
// A caller who is served is answered `status`; the others, as the kind of route says.

/** Open to all. */
const anyone = (request, status = 200) => ({ request, status, refusals: {} });
/** Serves each member, with their own data. */
const anyMember = (request) => ({ request, status: 200, refusals: { guest: 401 } });
/** Serves each seller, with their own store's data. */
const anySeller = (request) => ({ request, status: 200, refusals: { guest: 401, member: 403, otherMember: 403 } });

const theMember = (request, { guest = 401, status = 200 } = {}) => ({
  request,
  status,
  owner: 'member',
  refusals: { guest, otherMember: 404, seller: 404, otherSeller: 404 },
});
/** A guest could come in with the order's token, so one without it is told only that there is no such order. */
const theBuyer = (request, status = 200) => theMember(request, { guest: 404, status });
const theSeller = (request) => ({
  request,
  status: 200,
  owner: 'seller',
  refusals: { guest: 401, member: 403, otherMember: 403, otherSeller: 404 },
});

const at = (path) => () => [path];
const lineOf = ({ variants }) => ({ variantId: String(variants[0].id), qty: 1 });
const shipmentOf = ({ shipments }) => shipments[0].id;
const newEmail = () => `${randomUUID()}@example.com`;
const FORM = { title: 'Havlu', categoryId: 'home-textiles', variants: [{ optionLabel: '', price: 1, stock: 1 }] };
const PHOTO = await multipartOf(await picture().toBuffer());

export const ROUTES = {
  'GET /health': anyone(at('/health')),
  'GET /openapi.json': anyone(at('/openapi.json')),
  'GET /categories': anyone(at('/categories')),
  'GET /products': anyone(at('/products')),
  'GET /products/facets': anyone(at('/products/facets')),
  'GET /products/suggestions': anyone(at('/products/suggestions?q=tas')),
  'GET /products/:id': anyone(({ product }) => [`/products/${product.id}`]),
  'GET /stores/:id': anyone(({ store }) => [`/stores/${store.id}`]),

  'POST /auth/signup': anyone(() => ['/auth/signup', { name: 'Yeni Üye', email: newEmail(), password: PASSWORD }]),
  'POST /auth/login': anyone(
    ({ callers }) => ['/auth/login', { email: callers.member.email, password: 'tahmin' }],
    401,
  ),
  'POST /auth/reset': anyone(
    ({ callers }) => ['/auth/reset', { email: callers.member.email, code: 'TAHMIN', password: PASSWORD }],
    400,
  ),
  'POST /auth/logout': { ...anyMember(at('/auth/logout')), signsOut: true },
  'GET /me': anyMember(at('/me')),
  'POST /me/delete': { ...anyMember(() => ['/me/delete', { password: PASSWORD }]), signsOut: true },
  'POST /me/invitation': { ...anyMember(() => ['/me/invitation', { code: 'TAHMIN' }]), status: 400 },
  'GET /addresses': anyMember(at('/addresses')),
  'POST /addresses': anyMember(() => ['/addresses', orderBody([]).address]),
  'PUT /addresses/:id': theMember(({ address }) => [`/addresses/${address.id}`, { ...ADDRESS, district: 'Gürsu' }]),
  'DELETE /addresses/:id': theMember(({ address }) => [`/addresses/${address.id}`]),
  'GET /favourites': anyMember(at('/favourites')),
  'GET /favourites/ids': anyMember(at('/favourites/ids')),
  'PUT /favourites/:id': anyMember(({ elsewhere }) => [`/favourites/${elsewhere.id}`]),
  'DELETE /favourites/:id': anyMember(({ product }) => [`/favourites/${product.id}`]),

  'GET /cart': anyMember(at('/cart')),
  'PATCH /cart': anyMember(({ product }) => ['/cart', { lines: [{ ...lineOf(product), qty: 0 }] }]),
  'POST /cart/merge': anyMember(({ product }) => ['/cart/merge', { lines: [{ ...lineOf(product), qty: 9 }] }]),
  'GET /cart/offers': anyone(({ draft }) => [`/cart/offers?variantIds=${draft.variants[0].id}`]),
  'POST /cart/voucher': anyone(({ product }) => ['/cart/voucher', { code: 'TAHMIN', lines: [lineOf(product)] }], 422),
  'GET /payment-methods': anyone(at('/payment-methods')),
  'POST /orders': anyone(({ elsewhere }) => [
    '/orders',
    orderBody([[elsewhere.variants[0]]]),
    { 'idempotency-key': randomUUID() },
  ]),
  'GET /orders': anyMember(at('/orders')),
  'POST /orders/lookup': anyone(
    ({ orders }) => ['/orders/lookup', { number: orders.paid.number, email: newEmail() }],
    404,
  ),
  'GET /orders/:id': theBuyer(({ orders }) => [`/orders/${orders.paid.id}`]),
  'POST /orders/:id/unlock': theMember(({ orders }) => [
    `/orders/${orders.paid.id}/unlock`,
    { number: orders.paid.number },
  ]),
  'POST /orders/:id/cancel': theBuyer(({ orders }) => [`/orders/${orders.unpaid.id}/cancel`]),
  'POST /orders/:id/shipments/:shipmentId/cancel': theBuyer(({ orders: { paid } }) => [
    `/orders/${paid.id}/shipments/${shipmentOf(paid)}/cancel`,
  ]),
  'POST /orders/:id/card-session': theBuyer(({ orders }) => [`/orders/${orders.unpaid.id}/card-session`], 409),
  'POST /orders/:id/card-check': theBuyer(
    ({ orders }) => [`/orders/${orders.unpaid.id}/card-check`, { pageClosed: true }],
    409,
  ),
  'GET /card-payments/:reference': anyone(({ orders }) => [`/card-payments/${orders.unpaid.transferReference}`], 404),
  'POST /card-payments/:reference/return': anyone(
    ({ orders }) => [`/card-payments/${orders.unpaid.transferReference}/return`],
    404,
  ),

  'GET /products/:id/reviews': anyone(({ product }) => [`/products/${product.id}/reviews`]),
  'POST /reviews': theMember(({ orders }) => [
    '/reviews',
    { orderLineId: orders.delivered.shipments[0].lines[0].id, stars: 1 },
  ]),
  'GET /products/:id/questions': anyone(({ product }) => [`/products/${product.id}/questions`]),
  'POST /products/:id/questions': anyMember(({ elsewhere }) => [
    `/products/${elsewhere.id}/questions`,
    { text: 'Var mı?' },
  ]),
  'GET /support': anyMember(at('/support')),
  'POST /support': theMember(({ orders }) => [
    '/support',
    { subject: 'Konu', message: 'İleti', orderId: orders.paid.id },
  ]),
  'GET /support/:id': theMember(({ request }) => [`/support/${request.id}`]),
  'POST /support/:id/messages': theMember(({ request }) => [`/support/${request.id}/messages`, { text: 'İleti' }]),

  'GET /seller/shipments': anySeller(at('/seller/shipments')),
  'GET /seller/shipments/:id': theSeller(({ orders }) => [`/seller/shipments/${shipmentOf(orders.paid)}`]),
  'POST /seller/shipments/:id/cancel': theSeller(({ orders }) => [
    `/seller/shipments/${shipmentOf(orders.paid)}/cancel`,
  ]),
  'POST /shipments/:id/ship': theSeller(({ orders }) => [`/shipments/${shipmentOf(orders.paid)}/ship`, TRACKING]),
  'PUT /shipments/:id/tracking': theSeller(({ orders }) => [
    `/shipments/${shipmentOf(orders.shipped)}/tracking`,
    { ...TRACKING, trackingNo: '1' },
  ]),
  'GET /seller/products': anySeller(at('/seller/products')),
  'GET /seller/products/:id': theSeller(({ draft }) => [`/seller/products/${draft.id}`]),
  'POST /products': anySeller(({ store }) => [
    '/products',
    { ...FORM, storeId: String(store.id) },
    { 'idempotency-key': 'shared' },
  ]),
  'PUT /products/:id': theSeller(({ product }) => [`/products/${product.id}`, FORM]),
  'PATCH /products/:id': theSeller(({ product }) => [`/products/${product.id}`, { active: false }]),
  'PATCH /variants/:id': theSeller(({ product }) => [`/variants/${product.variants[0].id}`, { price: 1 }]),
  'POST /products/:id/photos': theSeller(({ product }) => [`/products/${product.id}/photos`, ...PHOTO]),
  'DELETE /products/:id/photos/:name': theSeller(({ product }) => [`/products/${product.id}/photos/abc`]),
  'GET /seller/questions': anySeller(at('/seller/questions')),
  'PUT /questions/:id/answer': theSeller(({ question }) => [`/questions/${question.id}/answer`, { answer: 'Evet' }]),
  'GET /seller/sales': anySeller(at('/seller/sales')),
  'GET /seller/payouts': anySeller(at('/seller/payouts')),
};
