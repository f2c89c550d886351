import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

const APP_CODE = ['mobile/**/*.js', 'dev/app/**/*.js', 'test/app/**/*.js'];
const TESTS = ['**/*.test.js'];
const TOOLING = ['./dev', './test', './bench'];

export default [
  { ignores: ['**/dist/', '**/build/', 'mobile/android/', 'mobile/ios/', 'test-results/'] },
  js.configs.recommended,
  { ignores: APP_CODE, languageOptions: { globals: globals.node } },
  ...reactNative.filter(config => !config.files).map(config => ({ ...config, files: APP_CODE })),
  {
    files: APP_CODE,
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { 'react-native/no-color-literals': 'error', 'react-native/no-unused-styles': 'error' },
  },
  { files: ['**/*.web.js', 'test/browser/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver()], 'import-x/ignore': ['node_modules', '\\.json$'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'no-restricted-imports': ['error', { name: 'lodash', message: 'Import lodash by function.' }],
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './rules', from: ['./server', './mobile', ...TOOLING] },
            { target: './server', from: ['./mobile', ...TOOLING] },
            { target: './mobile', from: ['./server', ...TOOLING] },
          ],
        },
      ],
    },
  },
];
