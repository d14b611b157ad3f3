import { onTestFinished } from 'vitest';
import { runCommand } from '../../src/cli/program';
import { buildApp } from '../../src/http/app';
import { openMarketplace } from '../../src/marketplace';
import { readSettings } from '../../src/settings';
import { scratchEnvironment } from './database';

/** Friday 8 January 2027, 10:00 in Istanbul. */
const TEST_START = Date.parse('2027-01-08T10:00:00+03:00');

export const TRANSFER_SETTINGS = {
  TOPTAN_IBAN: 'TR330006100519786457841326',
  TOPTAN_ACCOUNT_NAME: 'Toptan Çarşı A.Ş.',
};

function caller(app, headers) {
  const send = async (method, path, payload, extraHeaders) => {
    const reply = await app.inject({ method, url: `/api${path}`, payload, headers: { ...headers, ...extraHeaders } });
    const isJson = reply.headers['content-type']?.includes('json');
    return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.body };
  };
  return {
    send,
    get: (path, extraHeaders) => send('GET', path, undefined, extraHeaders),
    post: (path, body, extraHeaders) => send('POST', path, body, extraHeaders),
    put: (path, body, extraHeaders) => send('PUT', path, body, extraHeaders),
    patch: (path, body, extraHeaders) => send('PATCH', path, body, extraHeaders),
    delete: (path, body, extraHeaders) => send('DELETE', path, body, extraHeaders),
  };
}

/**
 * The real server for one test, without a socket, on a clock that the test moves.
 * `onDisk` puts SQLite in a file; `settings: other.environment` then makes a second server on the same data.
 */
export async function startServer({ settings = {}, onDisk = false } = {}) {
  const environment = { ...(await scratchEnvironment()), ...TRANSFER_SETTINGS, ...settings };
  const clock = { time: TEST_START };
  const market = await openMarketplace(readSettings(environment), { now: () => clock.time, inMemory: !onDisk });
  const app = await buildApp(market);
  onTestFinished(async () => {
    await app.close();
    await market.db.destroy();
  });

  async function cli(...args) {
    const [out, err] = [[], []];
    const code = await runCommand(args, {
      environment,
      market: async () => market,
      print: (line) => out.push(line),
      note: (line) => err.push(line),
    });
    return { code, out: out.join('\n'), err: err.join('\n') };
  }

  return {
    ...caller(app, {}),
    as: (token) => caller(app, { authorization: `Bearer ${token}` }),
    app,
    market,
    db: market.db,
    clock,
    environment,
    cli,
  };
}
