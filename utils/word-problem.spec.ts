import { CATALOGUE } from '@/constants/translations/catalogue';
import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';
import { parsePayload } from '@/domain/schema/payload';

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
  ['id is used twice in one group', 'Tekniskt meddelande: ”id is used twice in one group”.'],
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
