const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SHARED = ['constants', 'types', 'utils'];

/** Each folder, and the others that it may import. */
const LAYERS = {
  domain: [],
  constants: ['domain', ...SHARED],
  types: ['domain', ...SHARED],
  utils: ['domain', ...SHARED],
  services: ['domain', ...SHARED],
  store: ['domain', ...SHARED, 'services'],
  hooks: ['domain', ...SHARED, 'services', 'store'],
  components: ['domain', ...SHARED, 'store', 'hooks'],
  app: ['components', 'store', 'hooks'],
  server: ['domain', ...SHARED],
};
const REACT = ['react', 'react-dom', 'zustand'];
const BANNED_PACKAGES = {
  domain: [...REACT, 'react-native*', 'expo*', '@expo/*', 'node:*', 'leaflet', 'axios', 'kysely'],
  services: REACT,
  server: [...REACT, 'react-native*', 'expo*'],
};
const TESTS = ['**/*.spec.{ts,tsx}', '**/testing/**', 'e2e/**'];

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@/(?!(${[layer, ...allowed, 'assets'].join('|')})/)`,
            message: `${layer}/ may import only: ${allowed.join(', ') || 'itself'}.`,
          },
          { regex: '^\\.\\./', message: 'Import from the root, with @/.' },
          { regex: '^@turf/turf$', message: 'Import single Turf modules; the whole adds 1 MB.' },
          ...(BANNED_PACKAGES[layer] ?? []).map((name) => ({
            regex: `^${name.replace('*', '.*')}$`,
            message: `Not for ${layer}/.`,
          })),
        ],
      },
    ],
    ...(layer === 'domain' && {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'fetch'],
    }),
  },
}));

/** Whatever is tapped goes through `guardTap`, which these two files call. */
const tapGuardRules = {
  files: ['{app,components}/**/*.tsx'],
  ignores: [...TESTS, 'components/Button/Touchable.tsx', 'components/Feedback/DialogFrame.tsx'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: '^react-native(-paper|-gesture-handler)?$',
            importNamePattern: '^(Pressable|Touchable.*|.*Button|Switch|Chip|Dialog|Modal)$',
            message: 'Use Touchable or DialogFrame, which guard against second taps.',
          },
        ],
      },
    ],
  },
};

const PHONE_FOLDERS = Object.keys(LAYERS).filter((layer) => layer !== 'server');
const MAKES_ITERATOR =
  "[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!='Object']";
const ITERATOR_HELPER =
  '[callee.property.name=/^(map|flatMap|filter|find|some|every|reduce|forEach|take|drop|toArray)$/]';

/** Node and the compiler accept these, but Hermes, the phones' engine, does not have them. */
const hermesRules = {
  files: [`{${PHONE_FOLDERS}}/**/*.{ts,tsx}`],
  ignores: [...TESTS, '**/*.web.{ts,tsx}'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...[
        [undefined, 'toSorted', "lodash's sortBy"],
        ['Object', 'groupBy', "lodash's groupBy"],
        ['Map', 'groupBy', "lodash's groupBy"],
        ['Iterator', undefined, 'an array'],
        ['Intl', 'PluralRules', 'a text for each count'],
        ['crypto', 'randomUUID', 'environment.newId'],
      ].map(([object, property, instead]) => ({
        object,
        property,
        message: `Hermes lacks it. Use ${instead}.`,
      })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: `CallExpression${ITERATOR_HELPER}${MAKES_ITERATOR}`,
        message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
      },
    ],
  },
};

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/', '**/node_modules/'] },
  expo,
  {
    // The compiler checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'bench/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  // Playwright reads a fixture's needs from its first parameter, so that must be a pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['*.js', 'testing/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...layerRules,
  tapGuardRules,
  hermesRules,
]);
