import { addMember, addProduct, addStore } from '../../server/test/support/seed';

/** A store with its seller and one product: ₺140, with 10 in stock. */
export async function openStore(server) {
  const store = await addStore(server, { name: 'Ege Züccaciye', payoutIban: 'TR330006100519786457841326' });
  const { variants } = await addProduct(server, store, { title: 'İnce Belli Çay Bardağı', price: 140 });
  return { store, glass: variants[0], seller: await addMember(server, { storeId: store.id }) };
}

/** Starts the app at `path` with the member's session on the device. */
export async function openAs(page, member, path) {
  const { body: user } = await member.get('/me');
  const state = {
    token: member.token,
    user: { ...user, id: member.id, storeId: member.storeId, createdAt: member.createdAt },
  };
  await page.goto('/api/health');
  await page.evaluate(
    (session) => {
      localStorage.clear();
      localStorage.setItem('session', session);
    },
    JSON.stringify({ state, version: 1 }),
  );
  await page.goto(path);
}
