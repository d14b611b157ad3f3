import { expect, it } from 'vitest';
import { tokenHeader } from '../support/orders';
import { ROUTES } from './routes';
import { buildWorld, registeredRoutes } from './world';

const OWNERS = ['member', 'seller'];
/** Strangers go first, so that they meet the member's and the seller's things untouched. */
const CALLERS = ['guest', 'otherMember', 'otherSeller', 'seller', 'member'];

it('knows every route that the server has, and no other', async () => {
  expect((await registeredRoutes()).sort()).toEqual(Object.keys(ROUTES).sort());
});

it.each(Object.keys(ROUTES))('%s serves only whom it should', async (name) => {
  const { request, status, refusals, owner, signsOut } = ROUTES[name];
  const [method] = name.split(' ');
  const world = await buildWorld();
  const send = (caller, moreHeaders) => {
    const [path, body, headers] = request(world);
    return world.callers[caller].send(method, path, body, { ...headers, ...moreHeaders });
  };
  const gone = new Set();
  const viewsBeside = (caller) =>
    Promise.all(OWNERS.filter((each) => each !== caller && !gone.has(each)).map(world.viewOf));

  if (owner) {
    const withOwnToken = await send('guest', tokenHeader(world.guestOrder));
    expect([401, 404], "a guest with another order's token").toContain(withOwnToken.status);
  }

  for (const caller of [...CALLERS.filter((each) => each !== owner), ...(owner ? [owner] : [])]) {
    const isRefused = caller in refusals;
    const before = await viewsBeside(isRefused ? undefined : caller);

    const reply = await send(caller);

    expect(reply.status, `${caller}: ${JSON.stringify(reply.body).slice(0, 200)}`).toBe(refusals[caller] ?? status);
    const answer = JSON.stringify([reply.body, reply.headers]);
    const untold = OWNERS.flatMap((each) => world.secrets[each]).filter(
      (secret) => !world.secrets[caller]?.includes(secret),
    );
    expect(
      untold.filter((secret) => answer.includes(secret)),
      `told to ${caller}`,
    ).toEqual([]);
    if (caller !== owner)
      expect(await viewsBeside(isRefused ? undefined : caller), `changed by ${caller}`).toEqual(before);
    if (signsOut && !isRefused) gone.add(caller);
  }
});

it("shows another member and another store's seller empty lists", async () => {
  const { callers } = await buildWorld();
  const sizes = async (caller, paths) => {
    const bodies = await Promise.all(paths.map(async (path) => (await callers[caller].get(path)).body));
    return bodies.map((body) => body.total ?? body.orderCount ?? (body.ids ?? body.lines ?? body).length);
  };
  const ofMembers = ['/addresses', '/favourites', '/favourites/ids', '/cart', '/orders', '/support'];
  const ofSellers = [
    '/seller/shipments',
    '/seller/shipments?tab=shipped',
    '/seller/products',
    '/seller/questions',
    '/seller/sales',
    '/seller/payouts',
  ];

  expect(await sizes('member', ofMembers)).toEqual([1, 1, 1, 1, 4, 1]);
  expect(await sizes('otherMember', ofMembers)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await sizes('seller', ofSellers)).toEqual([1, 2, 2, 1, 3, 1]);
  expect(await sizes('otherSeller', ofSellers)).toEqual([0, 0, 0, 0, 0, 0]);
});
