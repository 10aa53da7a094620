import deburr from 'lodash/deburr';

const folded = (text: string): string => deburr(text).toLowerCase();

/** Whether every typed word is somewhere in the texts. "orebro" finds "Örebro län". */
export function matchesSearch(search: string, ...texts: readonly string[]): boolean {
  const all = folded(texts.join(' '));
  return folded(search)
    .split(/\s+/)
    .every((word) => all.includes(word));
}
