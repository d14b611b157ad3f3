#!/usr/bin/env node
import { existsSync } from 'node:fs';
import type { Marketplace } from '../marketplace';
import { readSettings } from '../settings';
import { runCommand } from './program';

if (existsSync('.env')) process.loadEnvFile('.env');

const opened: { market?: Marketplace } = {};

async function open(): Promise<Marketplace> {
  const { openMarketplace } = await import('../marketplace');
  return openMarketplace(readSettings(process.env));
}

process.exitCode = await runCommand(process.argv.slice(2), {
  environment: process.env,
  market: async () => (opened.market ??= await open()),
  print: (line) => console.log(line),
  note: (line) => console.error(line),
});
await opened.market?.db.destroy();
