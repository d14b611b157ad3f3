import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/test/**/*.test.ts'],
    setupFiles: ['contract/test/seed-properties.ts'],
    // No test replaces a module, so a worker loads the server once for all its files.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
