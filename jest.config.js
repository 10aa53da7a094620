const moduleNameMapper = {
  '\\.css$': '<rootDir>/testing/empty.js',
  '^@/(.*)$': '<rootDir>/$1',
  '^node:sqlite$': '<rootDir>/testing/node-sqlite.js',
};
const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/(e2e|dist)/'];
const modulePathIgnorePatterns = ['<rootDir>/(bench|dist)/'];
// Each look-up of a global is slow in Jest's sandbox, and geometry makes millions.
const sandboxInjectedGlobals = ['Math', 'Number', 'Array', 'Object', 'Infinity'];

/** Screens and phone-only code: `.spec.tsx`, under each platform's preset. */
const phoneProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.spec.tsx'],
  sandboxInjectedGlobals,
  testPathIgnorePatterns,
  modulePathIgnorePatterns,
  moduleNameMapper,
  // One id gives both platforms one folder of transformed files.
  id: 'phone',
  transform: {
    '\\.[jt]sx?$': ['<rootDir>/testing/phone-transform.js', { platform }],
    '\\.mjs$': '<rootDir>/testing/esbuild-transform.js',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/phone-setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|kysely|clipper2-ts|rbush|quickselect|polylabel|tinyqueue|d3-|internmap|delaunator|robust-predicates))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Logic and the server: `.spec.ts`, on plain Node.
      displayName: 'node',
      testMatch: ['**/*.spec.ts'],
      sandboxInjectedGlobals,
      testPathIgnorePatterns,
      modulePathIgnorePatterns,
      moduleNameMapper,
      transform: { '\\.(ts|m?js)$': '<rootDir>/testing/esbuild-transform.js' },
      transformIgnorePatterns: ['/node_modules/(@?jest|expect|pretty-format|@babel|lodash)'],
    },
    phoneProject('ios'),
    ...(process.env.LONG_RUNS ? [phoneProject('android')] : []),
  ],
};
