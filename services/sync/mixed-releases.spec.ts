import { sql } from 'kysely';
import omit from 'lodash/omit';

import { CATALOGUE } from '@/constants/translations/catalogue';
import { addSymbol } from '@/domain/commands/edit-point';
import { editStand } from '@/domain/commands/edit-stand';
import { olderSideOf } from '@/domain/schema/api-level';
import { at } from '@/domain/testing/fixtures';
import { twoPlanners } from '@/services/testing/two-planners';
import { wordFailure } from '@/utils/word-conflicts';

const cairn = addSymbol(at(50, 50), { symbolCode: 'cairn', rotationDeg: 0 });

/** A link on which each answer is passed through `change`. */
const answering = (change) => async (deliver, request) => {
  const { status, data } = await deliver();
  return { status, data: JSON.stringify(change(JSON.parse(data), request)) };
};

it.each([
  ['named the entities that it knew', `json_set(json, '$.cursor.entities', json('["stand"]'))`],
  ['was the first release', `json_remove(json, '$.cursor.entities')`],
])('fetches what an older app passed over, when that %s', async (_, olderPlan) => {
  const { me, colleague } = await twoPlanners();
  await colleague.runAndSync(cairn);
  await me.sync();
  await sql`delete from record where entity = 'planSymbol'`.execute(me.db);
  await sql`update plan set json = ${sql.raw(olderPlan)}`.execute(me.db);
  await me.restart();
  expect((await me.records()).all('planSymbol')).toEqual([]);

  await me.sync();
  expect((await me.records()).all('planSymbol')).toMatchObject([{ symbolCode: 'cairn' }]);
  const urls = [];
  me.useLink((deliver, { url }) => urls.push(url) && deliver());
  await me.sync();
  expect(urls).toEqual(['/plans']);
});

it('takes a list that the server leaves out as empty', async () => {
  const { me, colleague, plan } = await twoPlanners();
  await colleague.runAndSync(editStand(plan.standIds[0], { ageYears: 70 }));
  me.useLink(answering((body, { url }) => (url.endsWith('bundle') ? omit(body, 'symbols') : body)));
  await me.sync();
  expect(me.status.problem).toBeNull();
  expect((await me.records()).get('stand', plan.standIds[0]).ageYears).toBe(70);
});

it('keeps a change that an older server cannot take, and says to update the server', async () => {
  const { me, bundle } = await twoPlanners();
  me.useLink((deliver, request) => {
    request.data &&= request.data.replace('planSymbol', 'notYetKnown');
    const withoutLevel = (body, { url }) =>
      url === '/plans' ? body.map((plan) => omit(plan, 'apiLevel')) : body;
    return answering(withoutLevel)(deliver, request);
  });
  await me.runAndSync(cairn);
  const [card] = await me.cards();
  const olderSide = olderSideOf(me.replica.plans[0].plan);
  expect(wordFailure(card, { texts: CATALOGUE.en }, olderSide)).toMatch('update the server');

  me.useLink(undefined);
  await me.choose('retry');
  expect((await bundle()).symbols).toHaveLength(1);
});

it('keeps the queue when the server no longer serves this app', async () => {
  const { me } = await twoPlanners();
  const refusal = JSON.stringify({ error: 'appTooOld', message: 'Update the app' });
  me.useLink(async () => ({ status: 426, data: refusal }));
  await me.runAndSync(cairn);
  expect(me.status.problem.failure).toBe('appTooOld');
  expect(me.replica.queue).toMatchObject([{ state: 'pending' }]);
});

it('never gives an action the key of one that has left the queue', async () => {
  const { me } = await twoPlanners();
  const first = await me.run(cairn);
  await me.sync();
  const second = await me.run(cairn);
  await me.sync();
  await me.restart();
  const third = await me.run(cairn);
  expect([first, second, third].map(({ action }) => action.seq)).toEqual([1, 2, 3]);
});
