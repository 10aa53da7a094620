const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** Flow, worklets, hoisted mocks, and what Expo's preset writes into the code. */
const NEEDS_BABEL = /@flow|['"]worklet['"]|jest\.mock\(|process\.env\.EXPO_(?!OS)|import\.meta/;
const FLOW_PACKAGES = /node_modules[\\/](react-native|@react-native[^\\/]*)[\\/]/;
const SETTINGS = ['./phone-transform.js', '../babel.config.js', '../package-lock.json']
  .map((file) => readFileSync(require.resolve(file)))
  .reduce((hash, content) => hash.update(content), createHash('sha1'))
  .digest('hex');

function withEsbuild(source, file, platform) {
  return transformSync(source, {
    loader: file.endsWith('.ts') ? 'ts' : file.endsWith('.tsx') ? 'tsx' : 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
  });
}

/**
 * The app's own code goes through Babel, as it does for a phone. Of the 2,000 library files, only
 * those that need it do, since esbuild is many times faster. Both platforms share what they can.
 */
exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
  return {
    getCacheKey: (source, file) =>
      createHash('sha1')
        .update([SETTINGS, file, /EXPO_OS|use dom/.test(source) && platform, source].join())
        .digest('hex'),
    process(source, file, options) {
      const isPlainLibrary =
        file.includes('node_modules') && !FLOW_PACKAGES.test(file) && !NEEDS_BABEL.test(source);
      return isPlainLibrary
        ? withEsbuild(source, file, platform)
        : babel.process(source, file, options);
    },
  };
};
