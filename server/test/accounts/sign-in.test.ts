import { DAY } from '@toptan/contract/calendar';
import { describe, expect, it } from 'vitest';
import { addStore } from '../support/seed';
import { startServer } from '../support/server';

const AYSE = { name: 'Ayşe Kaya', email: 'ayse@example.com', password: 'çok gizli şifre' };

async function withMember() {
  const server = await startServer();
  const { body } = await server.post('/auth/signup', AYSE);
  return { server, token: body.token, member: server.as(body.token) };
}

describe('signing up', () => {
  it('makes a buyer, whatever role and store the request claims', async () => {
    const server = await startServer();
    const store = await addStore(server);
    const claims = { role: 'seller', storeId: String(store.id), phone: '0532 123 45 67' };

    const { body } = await server.post('/auth/signup', { ...AYSE, ...claims, email: ' Ayse@Example.com' });

    expect(body.user).toEqual({
      id: expect.any(String),
      name: 'Ayşe Kaya',
      email: 'ayse@example.com',
      phone: '+905321234567',
      role: 'buyer',
      storeId: null,
      storeName: null,
      storeStatus: null,
      createdAt: '2027-01-08T07:00:00.000Z',
    });
    expect((await server.as(body.token).get('/me')).body).toEqual(body.user);
  });

  it('stores neither the password nor the token', async () => {
    const { server, token } = await withMember();
    const user = await server.db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
  });

  it('gives an address to one of several who ask at once', async () => {
    const server = await startServer();
    const replies = await Promise.all([1, 2, 3].map(() => server.post('/auth/signup', AYSE)));
    expect(replies.map(({ body }) => body.code).sort()).toEqual(['EMAIL_TAKEN', 'EMAIL_TAKEN', undefined]);
  });

  it('names each wrong field', async () => {
    const server = await startServer();
    const { status, body } = await server.post('/auth/signup', { name: ' ', email: 'ayse', password: 'kısa' });
    expect(status).toBe(400);
    expect(body.fields.map((field) => field.path)).toEqual(['name', 'email', 'password']);
  });
});

describe('signing in', () => {
  it('takes the address in any case, and the password however the keyboard composes its letters', async () => {
    const { server } = await withMember();
    const typed = { email: 'AYSE@example.com ', password: AYSE.password.normalize('NFD') };
    expect((await server.post('/auth/login', typed)).body.user.email).toBe(AYSE.email);
  });

  it('answers an unknown address and a wrong password alike', async () => {
    const { server } = await withMember();
    const wrong = await server.post('/auth/login', { ...AYSE, password: 'başka şifre' });
    const unknown = await server.post('/auth/login', { ...AYSE, email: 'kimse@example.com' });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'WRONG_CREDENTIALS' } });
    expect(unknown.body).toEqual(wrong.body);
  });

  it('stops after ten misses on one address, but not for right passwords or other members', async () => {
    const { server } = await withMember();
    const other = { ...AYSE, email: 'fatma@example.com' };
    await server.post('/auth/signup', other);
    const guesses = Array.from({ length: 12 }, () => server.post('/auth/login', { ...AYSE, password: 'yanlış' }));

    expect((await Promise.all(guesses)).filter(({ status }) => status === 429)).toHaveLength(2);
    expect(await server.post('/auth/login', AYSE)).toMatchObject({ status: 429, body: { code: 'TOO_MANY_REQUESTS' } });
    for (let time = 0; time < 12; time++) expect((await server.post('/auth/login', other)).status).toBe(200);
  });

  it('is undone on one phone by signing out there', async () => {
    const { server, member } = await withMember();
    const otherPhone = server.as((await server.post('/auth/login', AYSE)).body.token);
    await member.post('/auth/logout');
    expect((await member.get('/me')).status).toBe(401);
    expect((await otherPhone.get('/me')).status).toBe(200);
  });
});

describe('a reset code', () => {
  const reset = (server, code, email = AYSE.email) =>
    server.post('/auth/reset', { email, code, password: 'yepyeni şifre' });
  const issue = async (server) => (await server.cli('user', 'reset-code', 'Ayse@example.com')).out;

  it('sets a new password once, and signs every phone out', async () => {
    const { server, member } = await withMember();
    const code = await issue(server);

    const { body } = await reset(server, code.toLowerCase().replace(/.{4}/g, '$&-'));

    expect((await server.as(body.token).get('/me')).status).toBe(200);
    expect((await member.get('/me')).status).toBe(401);
    expect((await server.post('/auth/login', AYSE)).status).toBe(401);
    expect((await server.post('/auth/login', { ...AYSE, password: 'yepyeni şifre' })).status).toBe(200);
    expect((await reset(server, code)).body.code).toBe('WRONG_CODE');
  });

  it('fails for another member, once replaced, and after a day', async () => {
    const { server } = await withMember();
    await server.post('/auth/signup', { ...AYSE, email: 'fatma@example.com' });
    const [first, second] = [await issue(server), await issue(server)];

    expect((await reset(server, second, 'fatma@example.com')).body.code).toBe('WRONG_CODE');
    expect((await reset(server, first)).body.code).toBe('WRONG_CODE');
    server.clock.time += DAY;
    expect((await reset(server, second)).body.code).toBe('WRONG_CODE');
  });

  it('cannot be guessed at for long', async () => {
    const { server } = await withMember();
    const code = await issue(server);
    for (let time = 0; time < 10; time++) await reset(server, 'AAAABBBBCCCC');
    expect((await reset(server, code)).status).toBe(429);
  });

  it('is not issued for a stranger', async () => {
    const server = await startServer();
    expect(await server.cli('user', 'reset-code', 'kimse@example.com')).toMatchObject({
      code: 1,
      err: 'No such member: kimse@example.com',
    });
  });
});
