module.exports = {
  extends: '../../mobile/babel.config.js',
  // Jest runs CommonJS, where the `import()` of a lazy screen must become a `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
