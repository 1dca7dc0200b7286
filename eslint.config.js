import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '*/test/**', 'mobile/__mocks__/**', 'e2e/**'];
const SHARED_APP_FOLDERS = [
  'components',
  'constants',
  'hooks',
  'locales',
  'providers',
  'services',
  'utils',
].map((folder) => `mobile/src/${folder}`);

const IMPORT_DIRECTION = [
  { target: 'contract', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: ['mobile/app', 'mobile/src'], from: 'server' },
  { target: 'server/src/platform', from: ['server/src/features', 'server/src/cli'] },
  { target: 'server/src/features', from: 'server/src/cli' },
  { target: SHARED_APP_FOLDERS, from: 'mobile/src/features' },
  { target: 'mobile/src', from: 'mobile/app' },
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'test-results/', 'mobile/expo-env.d.ts'] },
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['contract', 'server', 'mobile'].map((name) => `${import.meta.dirname}/${name}`),
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTION },
      ],
      // The type checker covers these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/{app,src}/**'],
    ignores: ['mobile/src/components/**', 'mobile/src/providers/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@gluestack-*/**'], message: 'Use the shared components.' }] },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**', 'server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
