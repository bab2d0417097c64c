import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'apps/mobile/src/testing/**', 'e2e/**'];
const scripts = ['**/*.{js,cjs,mjs,mts}', '**/*.config.ts', 'scripts/**'];

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const workspaces = (names) => ({
  regex: `^@after-sales/(${names})`,
  message: 'Imports point one way: app and backend, then rules or locales, then contract.',
});

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', 'apps/mobile/{android,ios}/', 'data/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...tests, ...scripts],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(['packages/contract/**'], workspaces('.')),
  forbid(['packages/{rules,locales}/**'], workspaces('rules|locales|backend|mobile')),
  forbid(['apps/mobile/{app,src}/**'], workspaces('backend')),
  forbid(['backend/src/core/**'], {
    regex: '/modules/',
    message: 'The core knows nothing of the modules.',
  }),
  forbid(['backend/src/modules/*/*'], {
    regex: '^\\.\\./(?!\\.\\./)[^/]+/(?!(service|tables)$)',
    message: 'Use another module through its service; its tables are for joins and references.',
  })
);
