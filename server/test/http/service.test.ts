import { expect, it } from 'vitest';
import { readSettings } from '../../src/settings';
import { startServer } from '../support/server';

it('reports health with security headers', async () => {
  const { status, headers } = await (await startServer()).get('/health');
  expect(status).toBe(200);
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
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
