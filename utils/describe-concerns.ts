import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { Concern } from '@/domain/rules/needs-attention';

import type { Format } from './create-format';
import { describeFigure } from './describe-field';

function describeMissing(concerns: readonly Concern[], proposal: string, texts: Texts): string {
  const names = concerns
    .filter((concern) => concern.type === 'missing')
    .map(({ what }) => (what === 'proposal' ? proposal : lowerFirst(texts.terms.fields[what])));
  return names.length > 0 ? texts.review.missing(names.join(', ')) : '';
}

/** One line for all that is missing, then one for each other concern. */
export function describeConcerns(
  concerns: readonly Concern[],
  texts: Texts,
  format: Format,
): string[] {
  const { review, terms } = texts;
  const volume = (value: number): string => describeFigure('volumeM3ha', value, texts, format);
  const lines = concerns.map((concern) => {
    if (concern.type === 'missing') return '';
    if (concern.type === 'volumeFar')
      return review.volumeFar(volume(concern.volumeM3ha), volume(concern.estimate));
    if (concern.type !== 'overdue') return review[concern.type];
    const { category, plannedYear } = concern.treatment;
    return review.overdue(`${lowerFirst(nameOf(terms.categories, category))} ${plannedYear}`);
  });
  return uniq(compact([describeMissing(concerns, review.proposal, texts), ...lines]));
}

/** For a list's row or a toast; empty if there is none. */
export function describeConcernsBriefly(concerns: readonly Concern[], texts: Texts): string {
  const { review, terms } = texts;
  const others = uniq(
    compact(concerns.map(({ type }) => type !== 'missing' && review.brief[type])),
  );
  return compact([
    describeMissing(concerns, lowerFirst(terms.entities.treatment), texts),
    others.length > 0 && review.check(others.join(', ')),
  ]).join('. ');
}
