const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@hookform',
  'react-redux',
  'immer',
  'standard-navigation',
  'color[^/]*',
];

export default {
  rootDir: '../..',
  roots: ['<rootDir>/test/app', '<rootDir>/mobile/src'],
  preset: '@react-native/jest-preset',
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: './test/app/babel.config.cjs' }],
    '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`, '/lib/commonjs/.*\\.js$'],
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/test/app/hermesGlobals.js',
    '<rootDir>/test/app/nativeModuleMocks.js',
  ],
  clearMocks: true,
  testTimeout: 180_000,
  maxWorkers: 2,
};
