import { createFixClock } from './fix-clock';

/** The age in seconds that each reading gets, from its [true time, true arrival] in seconds. */
function agesOf(readings, clockErrorS) {
  const toDeviceTime = createFixClock();
  return readings.map(([takenS, arrivedS]) => {
    const nowMs = (arrivedS + clockErrorS) * 1000;
    return (nowMs - toDeviceTime(takenS * 1000, nowMs)) / 1000;
  });
}

it.each([0, 15, 3600, -15])('finds the true ages on a clock that is %i s off', (clockErrorS) => {
  const ages = agesOf(
    [
      [100, 100],
      [101, 101],
      [102, 102],
      [103, 160],
      [104, 160],
      [161, 161],
    ],
    clockErrorS,
  );
  expect(ages.slice(1)).toEqual([0, 0, 57, 56, 0]);
});

it('leaves a remembered reading old, however often it comes', () => {
  expect(
    agesOf(
      [
        [40, 100],
        [40, 101],
        [40, 102],
        [103, 103],
      ],
      0,
    ),
  ).toEqual([60, 61, 62, 0]);
});

it('dates no reading in the future, where it would stay fresh too long', () => {
  expect(agesOf([[100, 100]], -600)).toEqual([0]);
});
