import { MAX_PHOTO_BYTES } from '@toptan/contract/listing';
import { describe, expect, it } from 'vitest';
import { times } from '../orders/shop';
import { POSTGRES_URL } from '../support/database';
import { addMember } from '../support/seed';
import { multipartOf, picture } from '../support/uploads';
import { callerOf, checkOutThrough, expectNothingLost, openShop } from './checkouts';
import { startNginx } from './nginx';

async function behindNginx() {
  const setting = await openShop();
  const servers = await Promise.all([setting.serve(), setting.serve()]);
  return { ...setting, servers, proxy: await startNginx(servers) };
}

describe.runIf(POSTGRES_URL)('two servers behind nginx', () => {
  it("both show a seller's photo and edit at once, whichever took them", async () => {
    const { shop, store, product, variant, servers, proxy } = await behindNginx();
    const seller = { authorization: `Bearer ${(await addMember(shop, { storeId: store.id })).token}` };
    const call = callerOf(proxy, '127.0.0.2');
    const direct = servers.map((server) => callerOf(server));
    const largest = Buffer.concat([await picture().toBuffer()], MAX_PHOTO_BYTES);
    const [form, formType] = await multipartOf(largest);

    const upload = await call('POST', `/api/products/${product.id}/photos`, form, { ...formType, ...seller });
    const [{ path, thumbnail }] = upload.body.photos;
    const [first, second] = await Promise.all(direct.map((ask) => ask('GET', path)));
    expect(first.status).toBe(200);
    expect(second).toEqual(first);

    for (const price of [110, 120]) {
      await call('PATCH', `/api/variants/${variant.id}`, { price }, seller);
      for (const ask of direct) {
        expect((await ask('GET', '/api/products?q=cay')).body.items).toMatchObject([{ price, photo: thumbnail }]);
      }
    }
    for (const server of servers) await expect.poll(server.output).toContain('/api/variants/:id');
  });

  it("count a caller's writes together, by an address that the caller can't choose", async () => {
    const { servers, proxy } = await behindNginx();
    const write = async (call, claimed) =>
      (await call('POST', '/api/auth/logout', {}, { 'x-forwarded-for': claimed })).status;
    const [busy, neighbour] = [callerOf(proxy, '127.0.0.2'), callerOf(proxy, '127.0.0.3')];

    const statuses = [];
    for (let batch = 0; batch < 61; batch++) statuses.push(...(await times(20, () => write(busy, `127.0.1.${batch}`))));

    expect(statuses.filter((status) => status === 429)).toHaveLength(20);
    for (const server of servers) expect(server.output()).toContain('/api/auth/logout');
    expect(await write(neighbour, '127.0.0.2')).toBe(401);
    expect(await write(callerOf(servers[0], '127.0.0.2'), '127.0.0.3')).toBe(429);
  });

  it('lose no acknowledged order when one is killed, and go on selling', async () => {
    const setting = await behindNginx();
    const [victim] = setting.servers;
    const call = callerOf(setting.proxy, '127.0.0.2');
    const requests = await checkOutThrough(call, setting.variant, () => victim.stop('SIGKILL'));

    expect(victim.output()).toContain('/api/orders');
    expect(requests.at(-1).order).toBeDefined();
    await expectNothingLost(setting, call, requests);
  });
});
