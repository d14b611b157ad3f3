// Installs Toptan in an empty folder, as an operator would, and uses it there.
//   try-package.ts tarball | git
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { searchPage, type SearchPage } from '@toptan/contract/search';
import { freePort } from './free-port';
import { waitUntilAnswering } from './toptan-process';

const folder = mkdtempSync(join(tmpdir(), 'toptan-install-'));

function npm(cwd: string, ...args: string[]): void {
  // Where SQLite has to be compiled, leaving out the optimiser saves minutes.
  const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0' };
  execFileSync('npm', args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function packageSource(): string {
  if (process.argv[2] === 'git') return `git+${pathToFileURL('.').href}`;
  npm('.', 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, ...readdirSync(folder));
}

const typeOf = async (url: string): Promise<string> => (await (await fetch(url)).blob()).type;

async function whileServing(command: string, use: (origin: string) => Promise<void>): Promise<void> {
  const PORT = String(await freePort());
  const env = { PATH: process.env.PATH, PORT };
  const child = spawn(join(folder, 'node_modules/.bin/toptan'), [command], { cwd: folder, env, stdio: 'inherit' });
  const ended = once(child, 'exit');
  const origin = `http://127.0.0.1:${PORT}`;
  try {
    assert(await waitUntilAnswering(`${origin}/api/health`, child), `${command} answers`);
    const script = /<script src="([^"]+)"/.exec(await (await fetch(`${origin}/search`)).text())?.[1];
    assert.match(await typeOf(origin + script), /javascript/, 'the app is served');
    assert.match(await (await fetch(`${origin}/api/openapi.json`)).text(), /api\/products/);
    await use(origin);
  } finally {
    child.kill();
  }
  assert.deepEqual(await ended, [0, null], `${command} stops cleanly`);
}

const search = async (origin: string): Promise<SearchPage> =>
  searchPage.parse(await (await fetch(`${origin}/api/products?q=cay+bardagi`)).json());

try {
  const source = packageSource();
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);

  await whileServing('demo', async (origin) => {
    const [first] = (await search(origin)).items;
    assert.match(first?.title ?? '', /Çay Barda/i);
    assert.equal(await typeOf(origin + first?.photo), 'image/webp');
  });
  await whileServing('serve', async (origin) => {
    assert.equal((await search(origin)).total, 0, "the demo's products stay out of the real marketplace");
  });
  console.log('The installed package serves the demo and the real marketplace.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
