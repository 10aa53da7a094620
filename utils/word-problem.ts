import findKey from 'lodash/findKey';
import lowerFirst from 'lodash/lowerFirst';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { findFieldSpec } from '@/domain/schema/field-tables';
import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';

import { listShownFields, nameField } from './describe-field';

/** The field that opens each part of "ageYears: Too big; followUps.0.season: …". */
const FIELD_AT_FAULT = /(?:^|; )(?:payload\.)?([a-z]\w*)[\w.]*: /g;
const TOO_LARGE = /^HTTP 413$|^(The request|Change \d+) (is larger|holds more)/;
const KINDS: Record<keyof Texts['refusals']['kinds'], RegExp> = {
  blocked: /^(It builds on a change|Another change in its group)/,
  idTaken: /^(id is used twice|id was already used|entityId belongs to another)/,
  twoPlans: /^A group must stay within one plan/,
  unknownFields: /unknown field/,
  notAssigned: /assigned to you$/,
};

/**
 * A failure's message in the user's language. It is read from the text, since released servers
 * and stored refusals have nothing else. One that is not known is quoted, so no cause is lost.
 */
export function wordProblem(message: string, texts: Texts): string {
  const { refusals } = texts;
  const fixed = findKey(FIXED_MESSAGES, (text) => text === message);
  if (fixed) return nameOf(refusals.fixed, fixed);
  if (TOO_LARGE.test(message)) return refusals.fixed.tooLarge;
  const kind = findKey(KINDS, (pattern) => pattern.test(message));
  if (kind) return nameOf(refusals.kinds, kind);
  const status = /^HTTP (\d+)$/.exec(message);
  if (status) return refusals.status(status[1]);
  const fields = Array.from(message.matchAll(FIELD_AT_FAULT), (match) => match[1]);
  const names = listShownFields(fields).map((name) => lowerFirst(nameField(name, texts)));
  const isKnown = names.length > 0 && fields.every((name) => findFieldSpec(name));
  return isKnown ? refusals.badValues(names.join(', ')) : refusals.quoted(message);
}
