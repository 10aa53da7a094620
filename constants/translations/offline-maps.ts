import { bilingual } from './bilingual';

export const offlineMaps = bilingual({}, {});
