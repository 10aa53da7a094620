import { bilingual } from './bilingual';

export const stands = bilingual({}, {});
