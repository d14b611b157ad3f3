// React Native's test environment, plus a way to start the real server. The server's helpers load out here, where
// Node's own `fetch` and native modules are untouched by the phone's mocks.
const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let helpers;

async function loadHelpers() {
  (await import('tsx/esm/api')).register();
  return {
    ...(await import('../../../e2e/support/marketplace.ts')),
    seed: await import('../../../server/test/support/seed.ts'),
    ...(await import('../../../server/src/payments/practice-bank/start.ts')),
    ...(await import('../../../server/src/accounts/sessions.ts')),
    fetch,
    orders: await import('../../../server/test/support/orders.ts'),
  };
}

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.serverHelpers = await (helpers ??= loadHelpers());
  }
};

// Left to itself, a finished worker frees its gigabyte of heap for longer than the half second that Jest allows. This
// event comes only when nothing is pending, so a real leak is still reported.
if (process.send) process.once('beforeExit', () => process.exit());
