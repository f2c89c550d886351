import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

const APP_CODE = ['mobile/**/*.js', 'dev/app/**/*.js', 'test/app/**/*.js'];
const TESTS = ['**/*.test.js'];
const TOOLING = ['./dev', './test', './bench'];

const PHONE_CODE = ['mobile/src/**/*.js', 'rules/src/**/*.js'];
const PHONE_API_MESSAGE = 'Missing or incomplete in Hermes and React Native. Use it only in a .web.js file.';
const WEB_ONLY_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'URL',
  'URLSearchParams',
  'window',
];
const WEB_ONLY_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
];
const WEB_ONLY_STYLES = [
  "Property[key.name='position'][value.value=/^(fixed|sticky)$/]",
  "Property[key.name='display'][value.value=/^(block|grid|inline)/]",
  'Property[key.name=/^(overflowX|overflowY|whiteSpace|wordBreak)$/]',
  'Property[key.name=/(width|height)$/i][value.value=/(px|em|vh|vw|\\))$/]',
];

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
    files: PHONE_CODE,
    ignores: ['**/*.web.js', ...TESTS],
    rules: {
      'no-restricted-globals': ['error', ...WEB_ONLY_GLOBALS.map(name => ({ name, message: PHONE_API_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...WEB_ONLY_PROPERTIES.map(entry => ({ ...entry, message: PHONE_API_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: WEB_ONLY_STYLES.join(', '), message: 'Only browsers support this style.' },
      ],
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
