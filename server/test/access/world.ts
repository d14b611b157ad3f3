import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { hashPassword } from '../../src/accounts/passwords';
import { deliveredOrder, paidOrder, placeOrder, shippedOrder } from '../support/orders';
import { addMember, addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

export const PASSWORD = 'çok gizli şifre';
const passwordHash = await hashPassword(PASSWORD);

export const ADDRESS = {
  recipient: 'Nermin Uzunoğlu',
  phone: '+905559876543',
  province: 'Bursa',
  district: 'İnegöl',
  street: 'Lale Sk. 9',
};

/** Every route that the server registers under `/api`, as `GET /products/:id`. */
export async function registeredRoutes() {
  const names = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => names.push(...[method].flat().map((each) => `${each} ${url}`)));
  subscribe('fastify.initialization', watch);
  await startServer().finally(() => unsubscribe('fastify.initialization', watch));
  return names
    .filter((name) => / \/api\//.test(name) && !name.startsWith('HEAD'))
    .map((name) => name.replace('/api', ''));
}

async function made(request) {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`Could not prepare: ${JSON.stringify(body)}`);
  return body;
}

/** A member who has bought from a seller's store and used every feature, and three callers with no part in that. */
export async function buildWorld() {
  const server = await startServer();
  const [store, otherStore, thirdStore] = [await addStore(server), await addStore(server), await addStore(server)];
  const join = (columns) => addMember(server, { passwordHash, ...columns });
  const callers = {
    guest: server,
    member: await join({ name: ADDRESS.recipient }),
    otherMember: await join(),
    seller: await join({ storeId: store.id }),
    otherSeller: await join({ storeId: otherStore.id }),
  };
  const { member, seller } = callers;

  const product = await addProduct(server, store, { sku: 'SKU-PRIVATE', photos: '["abc"]' });
  const draft = await addProduct(server, store, { title: 'Taslak Ürün', active: 0 });
  const elsewhere = await addProduct(server, thirdStore);
  const lines = [[product.variants[0], 1]];
  const buyer = { contact: { name: member.name, email: member.email }, address: ADDRESS };
  const orders = {
    unpaid: await placeOrder(member, lines, buyer),
    paid: await paidOrder(server, lines, { by: member, ...buyer }),
    shipped: await shippedOrder(server, lines, { by: member, ...buyer }),
    delivered: await deliveredOrder(server, lines, { by: member, ...buyer }),
  };
  await server.cli('payout', 'generate');
  await made(member.put(`/favourites/${product.id}`));
  await made(member.patch('/cart', { lines: [{ variantId: String(product.variants[0].id), qty: 2 }] }));
  const address = await made(member.post('/addresses', ADDRESS));
  const question = await made(member.post(`/products/${product.id}/questions`, { text: 'Cevapsız soru' }));
  const request = await made(
    member.post('/support', { subject: 'Özel konu', message: 'Özel ileti', orderId: orders.paid.id }),
  );

  const delivery = [ADDRESS.recipient, ADDRESS.phone, ADDRESS.street, question.text];
  const orderCodes = Object.values(orders).flatMap((order) => [order.number, order.trackingCode, order.orderToken]);
  /** What only these two may be told. */
  const secrets = {
    member: [...delivery, ...orderCodes, orders.unpaid.transferReference, member.email, request.subject, 'Özel ileti'],
    seller: [...delivery, product.sku, draft.title, seller.email],
  };

  const viewPaths = {
    member: ['/me', '/addresses', '/favourites/ids', '/cart', '/orders', `/support/${request.id}`],
    seller: ['/me', '/seller/products', '/seller/shipments', '/seller/questions', '/seller/sales', '/seller/payouts'],
  };
  /** All that the member or the seller sees of their own. */
  const viewOf = (owner) => Promise.all(viewPaths[owner].map((path) => made(callers[owner].get(path))));

  const guestOrder = await placeOrder(server, [[elsewhere.variants[0], 1]]);
  return {
    server,
    callers,
    store,
    product,
    draft,
    elsewhere,
    orders,
    guestOrder,
    address,
    question,
    request,
    secrets,
    viewOf,
  };
}
