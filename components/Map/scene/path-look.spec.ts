import { colors } from '@/constants/theme';

import { shapeLook } from './path-look';

it('draws a plot’s black ring white on a photo, where grey would vanish in the forest', () => {
  const ring = { kind: 'circle', color: colors.text };
  expect(shapeLook(ring).stroke).toBe(colors.text);
  expect(shapeLook(ring, true)).toMatchObject({
    stroke: '#FFFFFF',
    casing: { stroke: colors.text },
  });
});
