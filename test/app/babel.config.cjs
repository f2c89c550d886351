module.exports = {
  presets: [['module:@react-native/babel-preset', { unstable_transformProfile: 'hermes-stable' }]],
  // Jest runs CommonJS, where the `import()` of a lazy screen must become a `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
