import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { exportApp } from './expo';

const draft = resolve('mobile/.expo/web-build');

exportApp(['web'], draft);

const shipped = readdirSync(draft, { recursive: true, encoding: 'utf8' }).map((name) => join(draft, name));
for (const file of shipped.filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

rmSync('dist/web', { recursive: true, force: true });
renameSync(draft, 'dist/web');
