import { at, environment, rowOfStands } from '@/domain/testing/fixtures';

import { movePoint } from './move-point';

const { records, standIds } = rowOfStands(2);
const payloadAfter = (entity, position) =>
  movePoint(entity, 'id', position)(records, environment).changes[0].payload;

it('gives a moved marker to the stand that it lands in, or to none', () => {
  expect(payloadAfter('marker', at(150, 50)).standId).toBe(standIds[1]);
  expect(payloadAfter('marker', at(150, 500)).standId).toBeNull();
});

it('moves a symbol and nothing else', () => {
  const [lon, lat] = at(150, 50);
  expect(payloadAfter('planSymbol', [lon, lat])).toEqual({ lon, lat });
});
