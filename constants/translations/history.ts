import { bilingual } from './bilingual';

export const history = bilingual(
  {
    title: 'History',
    titleFor: (subject: string) => `History: ${subject}`,
    you: 'You',
    synced: (when: string) => `Synced ${when}`,
    lastChanged: (who: string, when: string) => `Last changed ${when} by ${who}`,
    lastChangedByYou: (when: string) => `Last changed ${when} by you`,
    unchanged: 'No changes are recorded',
    states: { pending: 'Not synced', conflict: 'Conflict', failed: 'Failed' },
    sides: ['After', 'Before'],
    outlines: 'The outline before and after',
    older: 'Show older',
    empty: 'Nothing has been changed',
    emptyHint: 'Changes show here with who made them, and when.',
    ownOnly:
      'The server’s history could not be fetched. These are the changes made on this device in the last 90 days.',
    olderFailed: 'Older changes could not be fetched.',
    takeBack: 'Take back',
    takenBack: 'Taken back',
    alreadyBack: 'The values are already as they were before this.',
    laterWorkTitle: 'Later work stands in the way',
    laterWorkMessage: 'Taking this back also does the following.',
    builtOn: (name: string) =>
      `${name} has been redrawn or deleted since. Take that change back first.`,
  },
  {
    title: 'Historik',
    titleFor: (subject) => `Historik: ${subject}`,
    you: 'Du',
    synced: (when) => `Synkad ${when}`,
    lastChanged: (who, when) => `Senast ändrad ${when} av ${who}`,
    lastChangedByYou: (when) => `Senast ändrad ${when} av dig`,
    unchanged: 'Inga ändringar är registrerade',
    states: { pending: 'Inte synkad', conflict: 'Konflikt', failed: 'Misslyckades' },
    sides: ['Efter', 'Före'],
    outlines: 'Gränsen före och efter',
    older: 'Visa äldre',
    empty: 'Inget har ändrats',
    emptyHint: 'Här visas ändringar, vem som gjorde dem och när.',
    ownOnly:
      'Serverns historik gick inte att hämta. Här är de ändringar som gjorts på den här enheten de senaste 90 dagarna.',
    olderFailed: 'Äldre ändringar gick inte att hämta.',
    takeBack: 'Ta tillbaka',
    takenBack: 'Ändringen är tillbakatagen',
    alreadyBack: 'Värdena är redan som de var före ändringen.',
    laterWorkTitle: 'Senare arbete står i vägen',
    laterWorkMessage: 'Tar du tillbaka ändringen händer också detta.',
    builtOn: (name) =>
      `${name} har ritats om eller tagits bort sedan dess. Ta tillbaka den ändringen först.`,
  },
);
