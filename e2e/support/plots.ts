import { at } from '@/domain/testing/fixtures';

import { openRowPlan } from './row-plan';

export const gpsAt = (x, y, accuracy = 5) => ({
  longitude: at(x, y)[0],
  latitude: at(x, y)[1],
  accuracy,
});
export const field = (page, species) => page.getByLabel(`${species} (m²/ha)`);
export const group = (page, name) => page.getByRole('group', { name, exact: true });

export async function startPlot(server, planner, seed?) {
  const plan = await openRowPlan(server, planner, seed);
  await plan.tapFirstStand();
  await planner.page
    .getByRole('region')
    .getByRole('button', { name: /sample plot|provyta/ })
    .click();
  return plan;
}

export async function fillRows(page, ...values) {
  for (const [index, species] of ['Pine', 'Spruce', 'Birch'].entries()) {
    await field(page, species).fill(values[index]);
  }
}

/** A pine plot in the first stand, with only the fields that the first release had. */
export function seedPlot(standId, basalAreaM2, rest = {}) {
  const [lon, lat] = at(20, 20);
  const basalAreas = basalAreaM2 === null ? [] : [{ species: 'pine', basalAreaM2 }];
  const takenAt = new Date().toISOString();
  return {
    entity: 'samplePlot',
    payload: { standId, lon, lat, radiusM: 10, takenAt, basalAreas, ...rest },
  };
}
