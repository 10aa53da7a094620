import { innerPoint } from '@/domain/geometry/inner-point';
import { DEMO_EMAILS } from '@/server/demo/demo-accounts';

import { expect } from './fixtures';

/** Opens the demo plan with a poor GPS fix in stand 2. */
async function openDemoPlan({ planner, demo }) {
  const stand = await demo.stand('2');
  const [longitude, latitude] = innerPoint(stand.geometry);
  await planner.page.context().grantPermissions(['geolocation']);
  await planner.page.context().setGeolocation({ longitude, latitude, accuracy: 35 });
  await planner.start();
  return stand;
}

async function chooseFromList({ planner, texts }, stand) {
  await planner.tap(texts.stands.list);
  await planner.tap(new RegExp(`^${texts.terms.standNamed(stand.number)} `));
}

/** Opens an address, and waits for the screen's heading. */
async function visit(page, address) {
  await page.goto(address);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Walks through every screen and main state in the language of `texts`, with a `look` at each. */
export const TOURS = {
  async 'sign-in, plans and settings'({ planner, page, demo, texts, look }) {
    await visit(page, '/');
    await look('sign-in');
    await planner.signIn(DEMO_EMAILS[0], 'not the password');
    await expect(page.getByText(texts.signIn.wrong)).toBeVisible();
    await look('sign-in refused');
    await planner.signIn();
    await planner.tap(texts.common.tabs.map, 'tab');
    await look('map without a plan');
    await planner.tap(texts.common.tabs.plans, 'tab');
    await planner.openPlan(demo.plan.name);
    await planner.tap(texts.common.tabs.plans, 'tab');
    await look('plans');
    await planner.tap(texts.common.tabs.settings, 'tab');
    await look('settings');
    await planner.tap(texts.notes.addTemplate);
    await planner.tap(texts.common.save);
    await look('template with errors');
    for (const address of [
      'offline-maps',
      'privacy',
      'plan-notes',
      'stands',
      'summary',
      'history',
      'export',
      'stand?id=gone',
    ]) {
      await visit(page, `/${address}`);
      await look(address);
    }
  },

  async forms({ planner, page, demo, texts, look }) {
    const stand = await openDemoPlan({ planner, demo });
    const [lon, lat] = innerPoint(stand.geometry);
    async function lookAtForm(name, address) {
      await visit(page, address);
      await look(name);
    }
    async function lookAtErrors(name, badField?) {
      if (badField) await page.getByLabel(badField).first().fill('x');
      await planner.tap(texts.common.save);
      await expect(page.getByRole('alert').first()).toBeVisible();
      await look(`${name} with errors`);
    }

    await lookAtForm('marker', `/marker?lon=${lon}&lat=${lat}`);
    await lookAtForm('symbol', `/symbol?lon=${lon}&lat=${lat}`);
    await lookAtForm('note', `/note?targetType=stand&targetId=${stand.id}`);
    await lookAtErrors('note');
    await lookAtForm('treatment', `/treatment?standId=${stand.id}`);
    await lookAtErrors('treatment');
    await lookAtForm('work carried out', `/carry-out?standId=${stand.id}`);
    await lookAtForm('bring forward', `/bring-forward?id=${(await demo.stand('11')).id}`);
    await lookAtForm('land use', `/stand-land-use?id=${stand.id}`);
    await lookAtErrors('land use', /\(ha\)/);
    await lookAtForm('stand', `/stand?id=${stand.id}`);
    await lookAtErrors('stand', texts.terms.fields.meanHeightM);
    await planner.tap(texts.common.back);
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await look('question');

    await lookAtForm('plot', `/plot?standId=${(await demo.stand('3')).id}`);
    // The first fix may be too old for a plot by now.
    await page.context().setGeolocation({ longitude: lon, latitude: lat, accuracy: 35 });
    await expect(page.getByText(`GPS ${texts.plots.accuracy(35)}`)).toBeVisible();
    await planner.tap(texts.plots.countUp(texts.terms.species.pine));
    await planner.tap(texts.plots.apply);
    await look('apply plot');
    await page.getByRole('dialog').getByRole('button', { name: texts.common.cancel }).click();
    await lookAtErrors('plot', texts.terms.fields.radiusM);
  },

  async 'the map and its tools'({ planner, demo, texts, look }) {
    const stand = await openDemoPlan({ planner, demo });
    await look('map');
    await planner.tap(texts.map.planMenu);
    await look('plan menu');
    await planner.page.keyboard.press('Escape');
    await planner.tap(texts.map.legend);
    await look('legend');
    await planner.tap(texts.common.close);
    for (const tool of ['draw', 'marker', 'symbol', 'reshape', 'split', 'merge']) {
      if (tool === 'reshape') await chooseFromList({ planner, texts }, stand);
      await planner.startTool(texts.map.tools[tool]);
      await look(tool);
      await planner.tap(texts.common.cancel);
    }
  },

  async 'a stand and its conflict'({ planner, page, demo, texts, look }) {
    const stand = await openDemoPlan({ planner, demo });
    await planner.goOffline();
    await chooseFromList({ planner, texts }, stand);
    await look('resting sheet');
    await planner.tap(texts.stands.showDetail);
    await look('open sheet');
    await planner.tap(texts.terms.statuses.needsReview, 'radio');
    await expect(page.getByRole('button', { name: texts.common.undo })).toBeVisible();
    await look('toast');

    const change = { entity: 'stand', entityId: stand.id, baseVersion: stand.version };
    await demo.api.postChanges([{ ...change, op: 'upsert', payload: { status: 'inProgress' } }]);
    await planner.goOnline();
    await expect(page.getByText(texts.sync.standInConflict)).toBeVisible();
    await look('stand in conflict');
    await planner.tap(texts.sync.resolve);
    await look('sync with a conflict');

    await planner.tap(texts.common.tabs.map, 'tab');
    await page.setViewportSize({ width: 1400, height: 900 });
    await expect(page.getByRole('region', { name: texts.stands.list })).toBeVisible();
    await look('list and panel');
  },
};
