import { bilingual } from './bilingual';

export const location = bilingual({}, {});
