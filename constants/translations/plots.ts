import { bilingual } from './bilingual';

export const plots = bilingual({}, {});
