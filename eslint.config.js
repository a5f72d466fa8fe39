const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import only the layers listed after it.
const LAYERS = [
  'dev',
  'app',
  'components',
  'src/adapters',
  'src/hooks',
  'src/stores',
  'src/sync',
  'src/db',
  'src/api',
  'src/i18n',
  'src/services',
  'src/domain',
  'constants',
  'contract',
];
const APP_LAYERS = LAYERS.slice(1);
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'server/tests/**'];

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ['app', 'components'], from: ['src/adapters', 'src/db', 'src/api'] },
  { target: [...APP_LAYERS, 'index.ts'], from: ['dev', 'server', 'tests', 'benchmarks'] },
  { target: 'server', from: [...LAYERS.filter((layer) => layer !== 'contract'), 'tests'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
]);
