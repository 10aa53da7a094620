import { bilingual } from './bilingual';

export const points = bilingual({}, {});
