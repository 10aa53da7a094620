const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { buildNumber, version } = require('./package.json');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// A DOM component is cached with its absolute path, so checkouts must not share a cache.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: join(__dirname, 'node_modules/.cache/metro') }),
];
// The browser build has these written into a cached module of expo-constants.
config.cacheVersion = `${version}+${buildNumber}`;
// Terser takes a third of a build that starts with no cache.
config.transformer.minifierPath = require.resolve('./scripts/minify');

module.exports = config;
