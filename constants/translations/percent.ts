import { bilingual } from './bilingual';

/** Swedish sets the sign apart, with a space that never ends a line. */
export const percent = bilingual(
  (value: number) => `${value}%`,
  (value) => `${value}\u00a0%`,
);
