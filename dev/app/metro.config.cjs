const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../mobile/metro.config');

module.exports = mergeConfig(appConfig, {
  // A debug build requests /index.bundle, which Metro resolves against projectRoot.
  projectRoot: __dirname,
  // Lazy chunks are requested by their path from projectRoot, which the app's screens are outside of.
  server: { rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false') },
});
