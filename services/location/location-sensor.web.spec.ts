import { isFresh } from '@/domain/rules/gps-fix';

import { createLocationSensor } from './location-sensor.web';

function browser() {
  const device = { state: 'prompt', asked: 0, answer: {}, permission: 'asking', fix: null };
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: {
      permissions: { query: async () => device },
      geolocation: {
        getCurrentPosition(reply) {
          device.asked += 1;
          reply(device.answer);
        },
      },
    },
  });
  return { device, sensor: createLocationSensor((news) => Object.assign(device, news)) };
}

const reading = (ageMs) => ({
  coords: { longitude: 15, latitude: 60, accuracy: 2 },
  timestamp: Date.now() - ageMs,
});

it('leaves an old reading old, until the browser confirms that it still holds', async () => {
  const { device, sensor } = browser();
  device.answer = reading(60_000);
  await sensor.refresh();
  expect(isFresh(device.fix, Date.now())).toBe(false);
  await sensor.refresh();
  expect(isFresh(device.fix, Date.now())).toBe(true);
});

it('asks no more after a refusal, and picks up a permission that is granted later', async () => {
  const { device, sensor } = browser();
  device.answer = { code: 1, PERMISSION_DENIED: 1 };
  await sensor.refresh();
  await sensor.refresh();
  expect(device).toMatchObject({ permission: 'denied', asked: 1 });

  Object.assign(device, { state: 'granted', answer: reading(0) });
  await sensor.refresh();
  expect(device).toMatchObject({ permission: 'granted', fix: { position: [15, 60] } });
});
