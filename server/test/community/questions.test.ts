import { expect, it } from 'vitest';
import { addMember, addProduct } from '../support/seed';
import { startStore } from '../support/store';

async function withProduct() {
  const { server, store, seller } = await startStore();
  const { id } = await addProduct(server, store);
  const member = await addMember(server);
  return {
    server,
    seller,
    ask: async (text) => (await member.post(`/products/${id}/questions`, { text })).body,
    shown: async () => (await server.get(`/products/${id}/questions`)).body.items,
    inbox: async () => (await seller.get('/seller/questions')).body,
  };
}

it('goes to the seller without a name, and is public once answered', async () => {
  const { seller, ask, shown, inbox } = await withProduct();
  const question = await ask('Kolide kaç adet var?');
  expect(Object.keys(question).sort()).toEqual(['answer', 'answeredAt', 'createdAt', 'id', 'productId', 'text']);
  expect((await inbox()).items).toEqual([
    { ...question, categoryId: 'kitchenware', productTitle: 'Çay Bardağı', photo: null },
  ]);
  expect(await shown()).toEqual([]);

  await seller.put(`/questions/${question.id}/answer`, { answer: '72 adet.' });

  expect(await shown()).toEqual([{ ...question, answer: '72 adet.', answeredAt: '2027-01-08T07:00:00.000Z' }]);
});

it('lists unanswered questions first, and counts them', async () => {
  const { seller, ask, inbox } = await withProduct();
  await ask('Bir');
  await seller.put(`/questions/${(await ask('İki')).id}/answer`, { answer: 'Evet' });
  await ask('Üç');
  expect(await inbox()).toMatchObject({
    total: 3,
    unanswered: 2,
    items: [{ text: 'Üç' }, { text: 'Bir' }, { text: 'İki' }],
  });
});

it('keeps a resent question as one, and refuses an empty or overlong one', async () => {
  const { ask } = await withProduct();
  expect(await ask('Rengi ne?')).toEqual(await ask('Rengi ne?'));
  expect([(await ask(' ')).code, (await ask('?'.repeat(501))).code]).toEqual(['INVALID_REQUEST', 'INVALID_REQUEST']);
});

it('slows a member who asks without pause', async () => {
  const { ask } = await withProduct();
  for (let number = 0; number < 20; number++) await ask(`Soru ${number}`);
  expect((await ask('Bir daha')).code).toBe('TOO_MANY_REQUESTS');
});

it('is shown to no one while the operator hides it', async () => {
  const { server, seller, ask, shown, inbox } = await withProduct();
  const { id } = await ask('Numaram 0532 123 45 67');
  const answer = () => seller.put(`/questions/${id}/answer`, { answer: 'Arıyoruz' });
  await answer();

  await server.cli('question', 'hide', id);

  expect([await shown(), (await inbox()).items, (await answer()).status]).toEqual([[], [], 404]);
  expect((await server.cli('question', 'list')).out).toMatch(/Numaram.*Arıyoruz.*yes/);
  await server.cli('question', 'unhide', id);
  expect(await shown()).toHaveLength(1);
  expect((await server.cli('question', 'hide', '99')).err).toBe('No such question: 99');
});
