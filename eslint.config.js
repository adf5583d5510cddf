const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test-support/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/*generated.ts', '**/dist/', '**/.expo/', 'android/', 'ios/', 'server/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // TypeScript checks these, and each rule parses every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Apostrophes are ordinary text in React Native.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    ignores: ['scripts/**'],
    rules: {
      // Metro bundles a package's whole entry: zod 4 adds 0.5 MB of source, most of it locales.
      'no-restricted-imports': [
        'error',
        { name: 'zod', message: "Import from 'zod/v3'." },
        {
          name: 'date-fns',
          message: "Import each function by subpath, such as 'date-fns/format'.",
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
