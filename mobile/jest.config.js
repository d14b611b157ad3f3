const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/support/phone.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/no-styles.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so requests reach the server through Node.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|@shopify/flash-list))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
