import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

// The package's `dependencies` are those with binaries. The other libraries go into the bundle, because Node takes
// twice as long to start on their hundreds of files.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: Record<string, string> };

rmSync('dist/server', { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: { toptan: 'server/src/cli/main.ts' },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  // For the CommonJS libraries' calls to Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  metafile: true,
});

const libraryOf = (file: string): string[] => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [];
const licences = [...new Set(Object.keys(metafile.inputs).flatMap(libraryOf))].flatMap((folder) =>
  readdirSync(folder)
    .filter((name) => /^licen[cs]e/i.test(name))
    .map((name) => `== ${folder}\n\n${readFileSync(join(folder, name), 'utf8')}`),
);
writeFileSync('dist/server/LICENSES.txt', licences.join('\n'));
