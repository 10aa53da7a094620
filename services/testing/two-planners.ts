import { randomUUID } from 'node:crypto';

import { cardsOf } from '@/domain/sync/conflicts/cards';
import { environment, rowOfStands } from '@/domain/testing/fixtures';
import { queueDecision } from '@/services/replica/queue-decision';

import { apiOver } from './simulation/network';
import { simulatedServer } from './simulation/server';
import { failingFile } from './sqlite-file';
import { testDevice } from './test-device';

/** The id of the stand that a save made. */
export const createdBy = ({ action }) =>
  action.changes.find((each) => each.entity === 'stand' && !each.before).entityId;

/** Two devices on one plan of three stands. Set a device's `link` to meddle with its requests. */
export async function twoPlanners() {
  const plan = rowOfStands();
  const server = await simulatedServer(plan);

  async function addDevice() {
    const tokens = await server.addUser(randomUUID());
    const file = failingFile();
    const settings = { link: undefined };
    const api = apiOver((request) => {
      const deliver = (dies) => server.handle(request, dies);
      return settings.link ? settings.link(deliver, request) : deliver();
    }, tokens);
    const device = await testDevice({ api, planId: plan.id, userId: tokens.userId, file });
    const cards = async () => cardsOf(await device.view(), device.replica.queue);
    return Object.assign(device, {
      api,
      file,
      cards,
      userId: tokens.userId,
      useLink: (link) => (settings.link = link),
      async runAndSync(...commands) {
        for (const command of commands)
          expect(await device.run(command)).toMatchObject({ type: 'saved' });
        await device.sync();
      },
      /** Makes a choice on a card, says yes if it asks, and answers what it asked about. */
      async decide(choice, index = 0) {
        const decision = { card: (await cards())[index], choice };
        const { question: agreed } = await queueDecision(device.replica, decision, environment);
        if (agreed) await queueDecision(device.replica, { ...decision, agreed }, environment);
        return agreed?.consequences ?? [];
      },
      /** The same, and then a sync. */
      async choose(choice, index) {
        const consequences = await device.decide(choice, index);
        await device.sync();
        return consequences;
      },
    });
  }

  const [me, colleague] = [await addDevice(), await addDevice()];
  const bundle = () => colleague.api.fetchBundle(plan.id);
  const stand = async (id) => (await bundle()).stands.find((each) => each.id === id);
  return { plan, server, me, colleague, addDevice, bundle, stand };
}
