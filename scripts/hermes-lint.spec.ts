import { spawnSync } from 'node:child_process';

const MISSING = [
  '[2, 1].toSorted();',
  'Object.groupBy([1], String);',
  'Map.groupBy([1], String);',
  'new Set([1]).values().map(String);',
  "'a'.matchAll(/a/g).toArray();",
  'Iterator.from([1]);',
  'new Intl.PluralRules();',
  'crypto.randomUUID();',
];
const PRESENT = ['Object.values({}).map(String);', '[...new Set([1]).values()].map(String);'];

it('refuses in app code the functions that Hermes lacks', () => {
  const lines = [...MISSING, ...PRESENT];
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename=domain/a.ts', '-f=json'],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  const refusals = JSON.parse(stdout)[0].messages.filter(({ message }) => /Hermes/.test(message));
  expect(refusals.map(({ line }) => lines[line - 1])).toEqual(MISSING);
});
