import type { AddressInfo } from 'node:net';
import { reachableHost } from '../../reachable-host';
import { newToken } from '../../tokens';
import type { BankAccess } from '../settings';
import { buildPracticeBank } from './app';
import { Books } from './books';

export interface PracticeBankOptions {
  /** The address to listen on. */
  host: string;
  /** The address at which buyers' browsers reach it. By default `host`, or this machine's when that is `0.0.0.0`. */
  publicHost?: string;
  now?: () => number;
}

export interface PracticeBank {
  /** The settings that point a marketplace at this bank. */
  environment: BankAccess;
  books: Books;
  stop: () => Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** Starts a bank that moves no money on a free port, for the demo and the tests. Its secrets are new each time. */
export async function startPracticeBank({
  host,
  publicHost,
  now = Date.now,
}: PracticeBankOptions): Promise<PracticeBank> {
  const merchant = {
    TOPTAN_BANK_CLIENT_ID: 'practice',
    TOPTAN_BANK_STORE_KEY: newToken(),
    TOPTAN_BANK_API_USER: 'practice',
    TOPTAN_BANK_API_PASSWORD: newToken(),
  };
  const books = new Books(now);
  const app = await buildPracticeBank(merchant, books);
  await app.listen({ host, port: 0 });

  const { port } = app.server.address() as AddressInfo;
  const originAt = (name: string): string => `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
  const isEverywhere = host === '0.0.0.0' || host === '::';
  return {
    environment: {
      ...merchant,
      TOPTAN_BANK_GATEWAY_URL: `${originAt(publicHost ?? reachableHost(host))}/gateway`,
      TOPTAN_BANK_API_URL: `${originAt(isEverywhere ? LOOPBACK : host)}/api`,
    },
    books,
    stop: () => app.close(),
  };
}
