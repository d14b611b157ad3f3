import { DAY } from '@toptan/contract/calendar';
import { expect, it } from 'vitest';
import { addMember, addStore } from '../support/seed';
import { startServer } from '../support/server';

async function withInvitation() {
  const server = await startServer();
  const store = await addStore(server, { name: 'Işık Hırdavat' });
  const { out: code } = await server.cli('seller', 'invite', '--store', 'isik hirdavat');
  return { server, store, code, member: await addMember(server) };
}

it('prints the code alone, and makes a seller of the member who redeems it', async () => {
  const { server, store, code, member } = await withInvitation();
  expect(code).toMatch(/^[A-Z2-9]{12}$/);

  const { body } = await member.post('/me/invitation', { code: code.toLowerCase() });

  expect(body).toMatchObject({ role: 'seller', storeId: String(store.id), storeName: 'Işık Hırdavat' });
  expect(JSON.parse((await server.cli('seller', 'list', '--json')).out)).toEqual([
    { store: 'Işık Hırdavat', name: member.name, email: member.email },
  ]);
});

it('works for one of two members who redeem it at once', async () => {
  const { server, code, member } = await withInvitation();
  const members = [member, await addMember(server)];
  const replies = await Promise.all(members.map((each) => each.post('/me/invitation', { code })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it("is not spent on another store's seller", async () => {
  const { server, code, member } = await withInvitation();
  const seller = await addMember(server, { storeId: (await addStore(server)).id });
  expect((await seller.post('/me/invitation', { code })).body.code).toBe('ALREADY_SELLER');
  expect((await member.post('/me/invitation', { code })).status).toBe(200);
});

it('expires after a week', async () => {
  const { server, code, member } = await withInvitation();
  server.clock.time += 7 * DAY;
  expect((await member.post('/me/invitation', { code })).body.code).toBe('WRONG_CODE');
});

it('can be withdrawn', async () => {
  const { server, store, code, member } = await withInvitation();
  expect((await server.cli('seller', 'uninvite', '--store', store.name)).out).toBe('Codes withdrawn: 1.');
  expect((await member.post('/me/invitation', { code })).body.code).toBe('WRONG_CODE');
});

it('revokes a seller, who stays signed in as a buyer', async () => {
  const { server, code, member } = await withInvitation();
  await member.post('/me/invitation', { code });

  expect((await server.cli('seller', 'revoke', member.email)).code).toBe(0);

  expect((await member.get('/me')).body).toMatchObject({ role: 'buyer', storeId: null });
  expect((await server.cli('seller', 'revoke', member.email)).err).toBe(`No such seller: ${member.email}`);
});
