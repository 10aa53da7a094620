import { bilingual } from './bilingual';

/** Roads, ditches, boundaries and the other lines. */
export const lines = bilingual(
  {
    course: 'Course',
    whichKind: 'What kind of line?',
    length: 'Length',
    enclosed: 'Area inside',
    changeCorners: 'Change corners',
    closed: 'Closed all the way round',
    outside: (area: string) => `${area} lies outside the property boundary.`,
  },
  {
    course: 'Sträckning',
    whichKind: 'Vilken typ av linje?',
    length: 'Längd',
    enclosed: 'Areal innanför',
    changeCorners: 'Ändra sträckning',
    closed: 'Sluten runt om',
    outside: (area) => `${area} ligger utanför fastighetsgränsen.`,
  },
);
