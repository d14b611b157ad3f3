import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { runToptan, startToptan } from '../../scripts/toptan-process';
import { openMarketplace } from '../../server/src/marketplace';
import { readSettings } from '../../server/src/settings';

/** A real `toptan serve` on an empty folder. `market` is its database, for the helpers that seed the server's tests. */
export async function startMarketplace(settings = {}) {
  const environment = {
    TOPTAN_DATA: mkdtempSync(join(tmpdir(), 'toptan-e2e-')),
    TOPTAN_IBAN: 'TR330006100519786457841326',
    TOPTAN_ACCOUNT_NAME: 'Toptan Çarşı A.Ş.',
    ...settings,
  };
  let running = await startToptan(environment);
  const { origin } = running;
  const market = await openMarketplace(readSettings({ ...environment, LOG_LEVEL: 'error' }));

  const as = (token) => {
    const send = async (method, path, body, headers) => {
      const reply = await fetch(`${origin}/api${path}`, {
        method,
        body: body && JSON.stringify(body),
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      return { status: reply.status, body: await reply.json() };
    };
    return {
      send,
      get: (path, headers) => send('GET', path, undefined, headers),
      post: (path, body, headers) => send('POST', path, body, headers),
    };
  };

  return {
    ...as(),
    as,
    origin,
    market,
    db: market.db,
    cli: (...args) => runToptan(environment, ...args),
    async restart() {
      await running.stop();
      running = await startToptan({ ...environment, PORT: new URL(origin).port });
    },
    async close() {
      await Promise.all([running.stop(), market.db.destroy()]);
      rmSync(environment.TOPTAN_DATA, { recursive: true, force: true });
    },
  };
}

/** Each test has its own marketplace, and fails if the app throws or contacts any other host. */
export const test = base.extend({
  settings: [{}, { option: true }],
  server: async ({ settings }, use) => {
    const server = await startMarketplace(settings);
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.origin),
  page: async ({ page, server, settings }, use) => {
    const ownOrigins = [
      server.origin,
      ...Object.values(settings)
        .filter((value) => URL.canParse(value))
        .map((url) => new URL(url).origin),
    ];
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && !ownOrigins.includes(origin)) faults.push(`contacted ${origin}`);
    });
    await use(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
