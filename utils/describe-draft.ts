import type { Language, Texts } from '@/constants/translations/catalogue';
import type { Stand } from '@/domain/schema/stand';
import type { Draft } from '@/types/draft.types';

import type { Format } from './create-format';

/** "Sample plot · Stand 13", or the name alone without a stand. */
export function nameInStand(name: string, stand: Stand | undefined, { terms }: Texts): string {
  return stand ? `${name} · ${terms.standNamed(stand.number)}` : name;
}

/** "Sample plot · Stand 13 · 14:05", with the date too if that was not today. */
export function describeDraft(
  { title, changedAt }: Pick<Draft, 'title' | 'changedAt'>,
  language: Language,
  format: Format,
): string {
  const name = typeof title === 'string' ? title : title[language];
  return changedAt ? `${name} · ${format.lately(changedAt)}` : name;
}
