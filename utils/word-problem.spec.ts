import { randomUUID } from 'node:crypto';

import { CATALOGUE } from '@/constants/translations/catalogue';
import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';
import { parsePayload } from '@/domain/schema/payload';
import { NOW, rowOfStands } from '@/domain/testing/fixtures';
import { createStandIn } from '@/services/api/stand-in';

import { createFormat } from './create-format';
import { wordFailure } from './word-conflicts';

const wording = { texts: CATALOGUE.sv, format: createFormat('sv', true) };
const problemOf = (entity, payload) => parsePayload(entity, payload, {}).problem;

it.each([
  [
    problemOf('stand', { ageYears: -1, volumeM3ha: 'x' }),
    'Otillåtet värde för ålder, virkesförråd.',
  ],
  [problemOf('treatment', { season: 'monsoon' }), 'Otillåtet värde för årstid.'],
  [problemOf('treatment', { followUps: [{}] }), 'Otillåtet värde för följdåtgärder.'],
  [FIXED_MESSAGES.tooLarge, 'Ändringen är för stor för att skickas.'],
  ['HTTP 413', 'Ändringen är för stor för att skickas.'],
  ['Change 3 holds more than 100 keys', 'Ändringen är för stor för att skickas.'],
  ['HTTP 502', 'Felkod 502.'],
  [problemOf('marker', { lat: 99, lon: 999 }), 'Otillåtet värde för position.'],
  ['quota: used up', 'Tekniskt meddelande: ”quota: used up”.'],
])('words the refusal "%s" in Swedish', (message, expected) => {
  const card = { cause: { reason: 'invalid', message } };
  expect(wordFailure(card, wording)).toBe(`Servern godtog inte detta. ${expected}`);
});

it('words a broken rule on a failed card', () => {
  const violation = { rule: 'outline', fault: 'tooFewCorners' };
  expect(wordFailure({ cause: { reason: 'rule', message: 'English', violation } }, wording)).toBe(
    'En avdelning behöver minst 3 brytpunkter.',
  );
});

it('words every refusal that the sync rules give without English', async () => {
  const plans = [rowOfStands(), rowOfStands()];
  const [[first, second], [foreign]] = plans.map(({ standIds }) => standIds);
  const change = (entityId, more) => ({
    id: randomUUID(),
    entity: 'stand',
    entityId,
    op: 'upsert',
    baseVersion: 1,
    payload: { ageYears: 50 },
    ...more,
  });
  const twice = change(first, { groupId: 'twice' });
  const results = await createStandIn(plans, () => NOW).postChanges([
    twice,
    twice,
    change(first, { groupId: 'two plans' }),
    change(foreign, { groupId: 'two plans' }),
    change(second, { after: [randomUUID()] }),
    change(second, { entity: 'note' }),
    change(second, { payload: { novelty: [[[1]]] } }),
    change(second, { payload: { speciesMix: [{ species: 'pine', percent: 5 }] } }),
  ]);
  const reasons = results.map((cause) => wordFailure({ cause }, wording).split('. ')[1]);
  const { blocked, idTaken, twoPlans, unknownFields } = CATALOGUE.sv.refusals.kinds;
  expect(reasons).toEqual([
    ...[blocked, idTaken, blocked, twoPlans, blocked, idTaken, unknownFields],
    'Otillåtet värde för trädslagsfördelning.',
  ]);
});
