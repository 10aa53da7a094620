import { bilingual } from './bilingual';

export const treatments = bilingual({}, {});
