import { bilingual } from './bilingual';

export const standCount = bilingual(
  (count: number): string => `${count} ${count === 1 ? 'stand' : 'stands'}`,
  (count) => `${count} ${count === 1 ? 'avdelning' : 'avdelningar'}`,
);
