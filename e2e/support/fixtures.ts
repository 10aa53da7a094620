import { test as base, expect } from '@playwright/test';

import { DEMO_EMAILS, DEMO_PASSWORD } from '@/server/demo/demo-accounts';

import { plannerWithShortCuts, wipeDevice } from './device';
import { openSite } from './site';

export { expect };

/**
 * Every browser test gets a real server and an empty device of its own, and fails on a request
 * to any other origin.
 */
export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await openSite();
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  reuseContext: [true, { scope: 'worker', option: true }],

  /** Drawing, storing and showing tiles is a third of a test's cost, so most do without. */
  hasBaseMaps: [false, { option: true }],

  async server({ site, hasBaseMaps }, provide) {
    const server = await site.serveDemo({ hasBaseMaps });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ site }, provide) => provide(site.url),

  /** Holds a browser context to the app's own origin, and to no uncaught error. */
  async watch({ server }, provide) {
    const faults = [];
    await provide((context) => {
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== 'data:' && origin !== server.url)
          faults.push(`Request to ${request.url()}`);
      });
      return context;
    });
    expect(faults).toEqual([]);
  },

  context: ({ context, watch }, provide) => provide(watch(context)),

  async page({ page, site, permissions, geolocation }, provide) {
    await wipeDevice(page, site.url, { permissions, geolocation });
    await provide(page);
  },

  planner: async ({ page, server }, provide) => provide(await plannerWithShortCuts(page, server)),

  /** Opens one more device. */
  async newPlanner({ browser, server, watch }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(watch(await browser.newContext(options)));
      return plannerWithShortCuts(await contexts.at(-1).newPage(), server);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** The small demo plan, as a colleague sees it through the API. */
  async demo({ server }, provide) {
    const { api } = await server.signIn(DEMO_EMAILS[1], DEMO_PASSWORD);
    const plan = (await api.listPlans()).find(({ name }) => name === 'Lillmossen');
    const bundle = () => api.fetchBundle(plan.id);
    const stand = async (number) => (await bundle()).stands.find((each) => each.number === number);
    await provide({ api, plan, bundle, stand });
  },
});
