import { STAND_FIELDS } from '@/domain/schema/stand';

import { isAmbiguousNumber, parseTypedNumber } from './typed-number';

it.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 12, ', 12],
  [',5', 0.5],
  ['1 250', 1250],
  ['1\u00a0250,5', 1250.5],
  ['-1', -1],
  ['', null],
  ['  ', null],
  ['1,2,3', undefined],
  ['12 5', undefined],
  ['1e3', undefined],
  ['12 m', undefined],
  [',', undefined],
])('reads %j as %j', (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});

it.each([
  ['2,000', 'stemsPerHa', true],
  [' 12.500 ', 'stemsPerHa', true],
  ['1,000', 'volumeM3ha', true],
  ['2 000', 'stemsPerHa', false],
  ['2,00', 'stemsPerHa', false],
  ['0,500', 'volumeM3ha', false],
  ['12,500', 'meanHeightM', false],
])('takes %j in %s to be ambiguous: %s', (text, name, isAmbiguous) => {
  expect(isAmbiguousNumber(text, STAND_FIELDS[name])).toBe(isAmbiguous);
});
