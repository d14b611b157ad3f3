import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Set by `npm run test:pg`, which runs every server test on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'toptan-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty marketplace that is removed when the test ends. Other processes can open it too. */
export async function scratchEnvironment() {
  const environment = { TOPTAN_DATA: scratchFolder(), LOG_LEVEL: process.env.LOG_LEVEL ?? 'error' };
  if (!POSTGRES_URL) return environment;
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create schema ${schema}`);
  onTestFinished(() => administer(`drop schema ${schema} cascade`));
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return { ...environment, DATABASE_URL: url.href };
}
