import { stringify } from 'node:querystring';
import { expect } from 'vitest';
import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

/** Searches on one server. A parameter that is undefined is left out. */
export function searcher(server) {
  async function ask(path, parameters) {
    const given = Object.entries(parameters).filter(([, value]) => value !== undefined);
    const { status, body } = await server.get(`${path}?${stringify(Object.fromEntries(given))}`);
    expect(status, JSON.stringify(body)).toBe(200);
    return body;
  }
  const search = (parameters = {}) => ask('/products', parameters);
  return {
    search,
    choices: (parameters = {}) => ask('/products/facets', parameters),
    suggest: (q) => ask('/products/suggestions', { q }),
    titles: async (q, parameters) => (await search({ q, ...parameters })).items.map((item) => item.title),
  };
}

/** A server with one store that sells the products, each given as a title or as columns. */
export async function openShop(products = [], options = {}) {
  const server = await startServer(options);
  const store = await addStore(server);
  const add = (product) => addProduct(server, store, typeof product === 'string' ? { title: product } : product);
  const rows = [];
  for (const product of products) rows.push(await add(product));
  return { server, store, rows, add, ...searcher(server) };
}

export const copies = (count, product) => Array.from({ length: count }, () => product);
