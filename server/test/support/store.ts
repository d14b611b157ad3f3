import { addMember, addStore } from './seed';
import { startServer } from './server';

/** A server with one active store and its signed-in seller. */
export async function startStore(options) {
  const server = await startServer(options);
  const store = await addStore(server, { name: 'Ege Züccaciye' });
  return { server, store, seller: await addMember(server, { storeId: store.id }) };
}
