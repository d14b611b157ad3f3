#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { openMarketplace, type Marketplace } from '../marketplace';
import { readSettings } from '../settings';
import { runCommand } from './program';

if (existsSync('.env')) process.loadEnvFile('.env');

const opened: { market?: Marketplace } = {};

process.exitCode = await runCommand(process.argv.slice(2), {
  environment: process.env,
  market: async () => (opened.market ??= await openMarketplace(readSettings(process.env))),
  print: (line) => console.log(line),
  note: (line) => console.error(line),
});
await opened.market?.db.destroy();
