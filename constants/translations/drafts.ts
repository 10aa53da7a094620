import { bilingual } from './bilingual';

/** Unsaved work that is found again. */
export const drafts = bilingual(
  {
    foundTitle: 'Continue your unsaved work?',
    foundMessage: 'You left this without saving. Starting anew discards it.',
    startAnew: 'Start anew',
    treatmentRemoved: 'You have removed this treatment. Saving adds it again.',
  },
  {
    foundTitle: 'Fortsätta med det osparade?',
    foundMessage: 'Du lämnade det här utan att spara. Börjar du om slängs det.',
    startAnew: 'Börja om',
    treatmentRemoved: 'Du har tagit bort den här åtgärden. Sparar du läggs den till igen.',
  },
);
