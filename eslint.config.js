const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**', 'playwright.config.ts'];

// A layer may import only from itself and the layers after it.
const LAYERS = [
  ['./dev', './test'],
  ['./index.ts', './App.tsx', './src/navigation'],
  ['./src/screens'],
  ['./src/features'],
  ['./src/components', './src/store', './src/db', './src/services'],
  ['./src/types', './src/utils', './src/i18n', './src/config', './src/theme.ts'],
];

const oneWayImports = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((call) => ({ ...call, message: 'Hermes does not have this.' }));

const heavyIndexes = ['lucide-react-native', 'date-fns', 'chrono-node'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part you need; the index bundles the whole package.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler covers these, and they parse every imported package to do it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: heavyIndexes }],
      'import/no-restricted-paths': ['error', { zones: oneWayImports }],
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...missingFromHermes],
    },
  },
]);
