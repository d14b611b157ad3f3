import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

/** A server with a store and a variant for each of `prices`, in lira. Shipping is ₺49.90, and free from ₺500. */
export async function openShop({ prices = [420, 780], stock = 10, ...options } = {}) {
  const server = await startServer(options);
  const [stores, variants] = [[], []];
  for (const price of prices) {
    const store = await addStore(server, { name: `Mağaza ${'ABCDEF'[stores.length]}` });
    stores.push(store);
    variants.push((await addProduct(server, store, { price, stock })).variants[0]);
  }
  return { server, stores, variants, a: variants[0], b: variants[1] };
}
