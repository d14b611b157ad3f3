import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { readSettings } from '../../src/settings';
import { addProduct, addStore } from '../support/seed';
import { startServer } from '../support/server';

it('reports health with security headers', async () => {
  const { status, headers } = await (await startServer()).get('/health');
  expect(status).toBe(200);
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

it("gives a file a page's security headers", async () => {
  const { app, environment } = await startServer();
  writeFileSync(join(environment.TOPTAN_DATA, 'photos', 'a.webp'), 'picture');
  const { statusCode, headers } = await app.inject('/photos/a.webp');
  expect(statusCode).toBe(200);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'SAMEORIGIN' });
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

it('compresses a page of results, Turkish letters and all', async () => {
  const server = await startServer();
  const store = await addStore(server);
  for (let n = 0; n < 20; n++) await addProduct(server, store, { title: `Çay "Bardağı" \\ 🫖 ${n}` });
  const { headers, rawPayload } = await server.app.inject({
    url: '/api/products',
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'content-type': 'application/json; charset=utf-8' });
  expect(JSON.parse(gunzipSync(rawPayload).toString()).items[0].title).toBe('Çay "Bardağı" \\ 🫖 19');
});

it('describes its routes in OpenAPI, in wire form', async () => {
  const { body } = await (await startServer()).get('/openapi.json');
  const { schema } = body.paths['/api/products/{id}'].get.responses[200].content['application/json'];
  expect(schema.properties.id.type).toBe('string');
  expect(schema.properties.variants.items.properties.price.type).toBe('number');
});

it('refuses an unknown route and a broken address in the usual shape', async () => {
  const server = await startServer();
  expect(await server.get('/nothing')).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  expect(await server.get('/products/%zz')).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
});

it('starts with no settings, and names each wrong one', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(() => readSettings({ PORT: 'eighty', DATABASE_URL: 'mysql://db' })).toThrow(/PORT[^]*DATABASE_URL/);
});
