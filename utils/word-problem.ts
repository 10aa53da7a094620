import findKey from 'lodash/findKey';
import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';

/** The field that opens each part of "ageYears: Too big; followUps.0.season: …". */
const FIELD_AT_FAULT = /(?:^|; )(?:payload\.)?(\w+)[\w.]*: /g;

/**
 * A failure's message in the user's language. It is read from the text, since released servers
 * and stored refusals have nothing else. One that is not known is quoted, so no cause is lost.
 */
export function wordProblem(message: string, { refusals, terms }: Texts): string {
  const fixed = findKey(FIXED_MESSAGES, (text) => text === message);
  if (fixed) return nameOf(refusals.fixed, fixed);
  if (/^(HTTP 413$|The request is larger)/.test(message)) return refusals.fixed.tooLarge;
  const names = uniq(Array.from(message.matchAll(FIELD_AT_FAULT), (match) => match[1]));
  if (names.length === 0 || !names.every((name) => Object.hasOwn(terms.fields, name)))
    return refusals.quoted(message);
  return refusals.badValues(names.map((name) => lowerFirst(nameOf(terms.fields, name))).join(', '));
}
