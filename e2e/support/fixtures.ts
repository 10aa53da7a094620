import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { DEMO_EMAILS, DEMO_PASSWORD } from '@/server/demo/demo-accounts';
import { seedDemo } from '@/server/demo/seed-demo';
import { startTestServer } from '@/server/testing/test-server';

import { plannerOn } from './planner';

export { expect };

/** Every browser test gets a real server of its own, and fails on a request to any other origin. */
export const test = base.extend({
  async server({}, provide) {
    const server = await startTestServer({ webRoot: join(__dirname, '../../dist/web') });
    await seedDemo(server.db);
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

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

  planner: ({ page }, provide) => provide(plannerOn(page)),

  /** Opens one more device. */
  async newPlanner({ browser, watch }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(watch(await browser.newContext(options)));
      return plannerOn(await contexts.at(-1).newPage());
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
