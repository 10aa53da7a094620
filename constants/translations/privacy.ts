import { bilingual } from './bilingual';

export const privacy = bilingual({}, {});
