import { bilingual } from './bilingual';

export const notes = bilingual({}, {});
