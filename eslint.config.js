const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_SOURCE = 'apps/mobile/src';
const REACT_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'];
const UI_LAYERS = ['@/components/*', '@/hooks/*'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function restrictImports(files, forbiddenPatterns) {
  const patterns = [
    {
      group: ['@dockleaf/dev/*', '**/dev/*', '**/tests/*'],
      message: 'Production code must not import development code.',
    },
    {
      group: ['node:*', ...forbiddenPatterns],
      message: 'This import violates the layer order in docs/architecture.md.',
    },
  ];
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript reports the same errors without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(dockleaf)?/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: {
      parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{apps,packages,dev,benchmarks,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'toHuman' },
          { property: 'toRelative' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  // Parent-relative imports are forbidden in the app because they would bypass the `@/` patterns.
  restrictImports(['apps/mobile/**/*.{ts,tsx}'], ['../*']),
  restrictImports(['apps/mobile/app/**'], ['../*', '@/services/*', '@/db/*', '@/adapters/*']),
  restrictImports([`${APP_SOURCE}/components/**`], ['../*', '@/db/*', '@/adapters/*']),
  restrictImports([`${APP_SOURCE}/hooks/**`], ['../*', '@/components/*', '@/db/*', '@/adapters/*']),
  restrictImports(
    [`${APP_SOURCE}/services/**`],
    ['../*', ...UI_LAYERS, '@/adapters/*', ...REACT_PACKAGES],
  ),
  restrictImports(
    [`${APP_SOURCE}/{db,store}/**`],
    ['../*', ...UI_LAYERS, '@/services/*', '@/adapters/*', ...REACT_PACKAGES],
  ),
  restrictImports([`${APP_SOURCE}/adapters/**`], ['../*', ...UI_LAYERS, '@/services/*', '@/db/*']),
  restrictImports(['packages/core/**'], ['@/*', '@dockleaf/mobile/*', ...REACT_PACKAGES]),
]);
