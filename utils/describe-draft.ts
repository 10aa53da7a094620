import type { Language } from '@/constants/translations/catalogue';
import type { Draft } from '@/types/draft.types';

import type { Format } from './create-format';

/** "Sample plot · Stand 13 · 14:05", with the date too if that was not today. */
export function describeDraft(
  { title, changedAt }: Pick<Draft, 'title' | 'changedAt'>,
  language: Language,
  format: Format,
): string {
  const name = typeof title === 'string' ? title : title[language];
  if (!changedAt) return name;
  const when = new Set([format.moment(changedAt), format.time(changedAt)]);
  return `${name} · ${[...when].join(' ')}`;
}
