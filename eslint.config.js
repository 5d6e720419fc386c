const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const JEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TEST_FILES = [...JEST_FILES, 'e2e/**', 'playwright.config.ts'];

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'shell', 'features', 'state', 'services', 'controller'];

const toSourcePath = (directory) => `./src/${directory}`;

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePath(layer),
    from: LAYERS.slice(0, index + 1).map(toSourcePath),
    message: `Imports run one way: ${LAYERS.join(' > ')}.`,
  })),
  {
    target: './src/shared',
    from: LAYERS.map(toSourcePath),
    message: 'src/shared imports no other layer.',
  },
  {
    target: ['./src/controller', './src/services'],
    from: './src/shared',
    message: 'src/controller and src/services import no user interface code.',
  },
  {
    target: [...LAYERS, 'shared'].map(toSourcePath),
    from: ['./src/native', './modules'],
    message: 'Only index.tsx imports the native adapters.',
  },
  {
    target: ['./src', './modules', './index.tsx'],
    from: ['./dev', './test', './e2e'],
    message: 'Shipped code imports no development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '**/target',
    '**/.build',
    'artifacts',
    'android',
    'ios',
    'modules/*/android/build',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-depth': ['error', 3],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      // The compiler reports these, and the rules parse every imported package to do so.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      complexity: ['error', 15],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.tsx'],
    // A logged object can hold a password.
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/controller/**', 'src/services/**', 'dev/simulator/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|jotai|node:)',
              message: 'This directory is plain TypeScript: it runs on a phone and under Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/no-conditional-in-test': 'error' },
  },
]);
