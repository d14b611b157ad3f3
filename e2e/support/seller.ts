import { addMember, addProduct, addStore } from '../../server/test/support/seed';

/** A store with its seller and one product: ₺140, with 10 in stock. */
export async function openStore(server) {
  const store = await addStore(server, { name: 'Ege Züccaciye', payoutIban: 'TR330006100519786457841326' });
  const { variants } = await addProduct(server, store, { title: 'İnce Belli Çay Bardağı', price: 140 });
  return { store, glass: variants[0], seller: await addMember(server, { storeId: store.id }) };
}
