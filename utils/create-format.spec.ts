import { createFormat } from './create-format';

it.each([
  [true, 3_849, 7_250, '+0,35 ha'],
  [true, 97_540, 61_960, '−3,55 ha'],
  [true, 3_820, 3_790, undefined],
  [false, 3_820.4, 3_790.6, '−29 m²'],
])(
  'gives a change as the shown areas differ (hectares: %s, %d to %d)',
  (unitsHa, from, to, text) => {
    expect(createFormat('sv', unitsHa).areaChange(from, to)).toBe(text);
  },
);
