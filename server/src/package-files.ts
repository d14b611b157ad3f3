import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package finds itself by name, which works alike from the sources, the bundle and an install.
const require = createRequire(import.meta.url);
const manifest = require.resolve('toptan/package.json');

export const VERSION = (require(manifest) as { version: string }).version;

/** A file or folder that the build makes. */
export const builtPath = (name: string): string => join(dirname(manifest), 'dist', name);
