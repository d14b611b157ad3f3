import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(['dist', 'data', 'test-results', '**/.expo', 'mobile/{android,ios}', 'mobile/*-env.d.ts']),
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and knows CommonJS packages better.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{contract,server,mobile}/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{contract,server,e2e,bench,scripts}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    // Jest's mock factories can only `require`.
    files: ['mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(
    ['contract/src/**'],
    ['node:*', '**/server/**', '**/mobile/**'],
    'The contract stands alone, without I/O.',
  ),
  forbidImports(['server/src/**'], ['**/mobile/**'], 'The server and the app share only the contract.'),
  forbidImports(['mobile/{app,src}/**'], ['**/server/**'], 'The server and the app share only the contract.'),
);
