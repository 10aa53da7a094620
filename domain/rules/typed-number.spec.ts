import { parseTypedNumber } from './typed-number';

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
