import { MAX_ADDRESSES } from '@toptan/contract/addresses';
import { expect, it } from 'vitest';
import { addMember } from '../support/seed';
import { startServer } from '../support/server';

const SHOP = {
  recipient: 'Ayşe Kaya',
  phone: '0 (532) 123-45-67',
  province: 'IZMIR',
  district: 'Konak',
  street: '859 Sk. 4',
};

it('saves, lists, edits and removes addresses', async () => {
  const member = await addMember(await startServer());
  const { body: shop } = await member.post('/addresses', SHOP);
  const { body: home } = await member.post('/addresses', { ...SHOP, district: 'Buca' });
  expect(shop).toEqual({ ...SHOP, id: expect.any(String), phone: '+905321234567', province: 'İzmir' });
  expect((await member.get('/addresses')).body).toEqual([home, shop]);

  await member.put(`/addresses/${shop.id}`, { ...SHOP, province: 'mugla' });
  await member.delete(`/addresses/${home.id}`);

  expect((await member.get('/addresses')).body).toEqual([{ ...shop, province: 'Muğla' }]);
});

it('saves an address once, however it is typed again', async () => {
  const member = await addMember(await startServer());
  const first = await member.post('/addresses', SHOP);
  const again = await member.post('/addresses', { ...SHOP, phone: '+90 532 123 45 67', province: 'İzmir' });
  expect(again.body).toEqual(first.body);
});

it('names each wrong field', async () => {
  const member = await addMember(await startServer());
  const { body } = await member.post('/addresses', { ...SHOP, phone: '12345', province: 'Konak', street: '' });
  expect(body.fields.map((field) => field.path)).toEqual(['phone', 'province', 'street']);
});

it('refuses an address past the limit', async () => {
  const member = await addMember(await startServer());
  for (let door = 0; door < MAX_ADDRESSES; door++) await member.post('/addresses', { ...SHOP, street: `No ${door}` });
  expect((await member.post('/addresses', SHOP)).body.code).toBe('TOO_MANY_ADDRESSES');
});
