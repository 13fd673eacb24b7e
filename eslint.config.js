import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The workspaces that each workspace may import. Arrows point one way. */
const MAY_IMPORT = {
  'packages/core': [],
  'apps/server': ['core'],
  'apps/sandbox': ['core', 'server'],
  'apps/mobile': ['core'],
  'apps/console': ['core'],
};

const importDirections = Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
  files: [`${workspace}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@voucher/(?!(${allowed.join('|')})(/|$))`,
            message: `${workspace} may import only: ${allowed.join(', ') || 'no other workspace'}.`,
          },
          {
            regex: '^(\\.\\./)+((apps|packages)/|(core|server|sandbox|console)/src|mobile/)',
            message: 'Import another workspace by its package name.',
          },
          ...(workspace === 'packages/core'
            ? [{ regex: '^node:', message: 'core is pure: no I/O.' }]
            : []),
        ],
      },
    ],
  },
}));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    '.cache/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/**', 'apps/console/**'],
    extends: [expo],
    // tsc resolves every import already, and these rules would parse all of node_modules again.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'no-unused-vars': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  { files: ['apps/mobile/**'], languageOptions: { globals: globals.jest } },
  importDirections,
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: [...TESTS, 'apps/server/src/platform/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
          message: 'Take time from the injected clock.',
        },
      ],
    },
  },
);
