import mapValues from 'lodash/mapValues';

import { common } from './common';
import { conflicts } from './conflicts';
import { drafts } from './drafts';
import { forms } from './forms';
import { handover } from './handover';
import { history } from './history';
import { lines } from './lines';
import { location } from './location';
import { map } from './map';
import { notes } from './notes';
import { offlineMaps } from './offline-maps';
import { plans } from './plans';
import { plots } from './plots';
import { points } from './points';
import { privacy } from './privacy';
import { refusals } from './refusals';
import { restores } from './restores';
import { review } from './review';
import { settings } from './settings';
import { signIn } from './sign-in';
import { stands } from './stands';
import { summary } from './summary';
import { sync } from './sync';
import { terms } from './terms';
import { treatments } from './treatments';
import { walk } from './walk';
import { work } from './work';

const SECTIONS = {
  common,
  conflicts,
  drafts,
  forms,
  handover,
  history,
  lines,
  location,
  map,
  notes,
  offlineMaps,
  plans,
  plots,
  points,
  privacy,
  refusals,
  restores,
  review,
  settings,
  signIn,
  stands,
  summary,
  sync,
  terms,
  treatments,
  walk,
  work,
};

export type Language = 'en' | 'sv';

/** Each in its own words. */
export const LANGUAGES = [
  { value: 'sv', label: 'Svenska' },
  { value: 'en', label: 'English' },
] as const;

export type Texts = { readonly [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['en'] };

const textsIn = (language: Language): Texts => mapValues(SECTIONS, language) as Texts;

export const CATALOGUE: Record<Language, Texts> = { en: textsIn('en'), sv: textsIn('sv') };

/** For words that are stored, and may be shown after the language has changed. */
export function inEveryLanguage(word: (texts: Texts) => string): Record<Language, string> {
  return mapValues(CATALOGUE, (texts) => word(texts));
}
