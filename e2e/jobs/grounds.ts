import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { localPlaneAt } from '@/domain/geometry/local-plane';
import { at, square } from '@/domain/testing/fixtures';

// A ground gives a stand for each part of the job, the places to tap in metres, and the hectares
// that those taps enclose. The plot's volume differs, since the functions change at 60° N.

/** Two rows of one-hectare stands. */
const makeSquares = () => ({
  features: Array.from({ length: 9 }, (_, index) => ({
    properties: {
      ...{ number: `${index + 1}`, pine: 100, spruce: 0 },
      ...(index === 0 ? { ageYears: 80, volumeM3ha: 350 } : { ageYears: 40, volumeM3ha: 90 + index }),
    },
    geometry: square((index % 5) * 100, Math.floor(index / 5) * 100),
  })),
  toPosition: ([x, y]) => at(x, y),
  numbers: { felled: 1, markedTwice: 2, thinned: 3, measured: 5, kept: 6, merged: 7, split: 8, edited: 9 },
  fellingLine: [[60, 3], [60, 97]],
  inFelled: [80, 50],
  border: [[303, 25], [260, 25], [260, 75], [303, 75]],
  patch: [[215, 25], [245, 25], [245, 75], [215, 75]],
  inPatch: [230, 50],
  ditch: [[225, 40], [235, 60]],
  splitLine: [[280, 90], [280, 210]],
  hectares: { felled: 0.4, thinned: 0.65, patch: 0.15 },
  plotM3ha: 187,
}); // prettier-ignore

/** 225 real stands. The redrawn border passes two neighbours. */
const readEstate = (folder) => ({
  features: JSON.parse(readFileSync(join(folder, 'estate/estate.geojson'), 'utf8')).features,
  toPosition: localPlaneAt([14.16, 58.36]).toDegrees,
  numbers: { felled: 166, markedTwice: 135, thinned: 3, measured: 122, kept: 188, merged: 187, split: 176, edited: 65 },
  fellingLine: [[2510, -955], [2510, -1075]],
  inFelled: [2570, -990],
  border: [[494, 783], [484, 837], [544, 846], [588, 825]],
  patch: [[513, 896], [559, 904], [567, 865], [521, 865]],
  inPatch: [540, 880],
  ditch: [[413, 846], [459, 823]],
  splitLine: [[2500, -1500], [2500, -1200]],
  hectares: { felled: 1.16, thinned: 1.7, patch: 0.16 },
  plotM3ha: 181,
}); // prettier-ignore

/** `npm run check:data` names the folder with the real estate. */
export const chooseGround = () =>
  process.env.REAL_DATA ? readEstate(process.env.REAL_DATA) : makeSquares();
