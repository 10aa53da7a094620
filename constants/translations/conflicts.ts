import { bilingual } from './bilingual';

export const conflicts = bilingual(
  {
    someoneElse: 'Someone else',
    causes: {
      stale: (who: string) => `${who} has changed this on the server.`,
      deleted: (who: string) => `${who} has deleted this on the server.`,
      merged: (who: string, gone: string, heir: string) =>
        `${who} has merged stand ${gone} into stand ${heir}.`,
      replaced: (who: string, gone: string, heir: string) =>
        `${who} has removed stand ${gone}. Stand ${heir} now holds most of its ground.`,
      overlap: (mine: string, theirs: string, by: string | undefined, area: string) =>
        `Yours, stand ${mine}, overlaps ${by ? `${by}’s` : 'the server’s'} stand ${theirs} by ${area}.`,
      forbidden: 'The plan was not assigned to you when this was sent.',
      unknown: 'It builds on work that the server no longer has.',
    },
    theirs: {
      kept: (changes: string) => `Changed on the server, and kept either way: ${changes}`,
      merged: (changes: string) =>
        `Changed on the server. Your merge now starts from this: ${changes}`,
      lost: (changes: string) => `Changed on the server, and lost if you keep yours: ${changes}`,
    },
    mergedAway: 'Merged',
    planVolume: 'The plan’s volume (m³sk)',
    consequences: {
      restore: (name: string) => `${name}: is restored, with what was deleted with it`,
      remove: (name: string) => `${name}: is removed`,
      review: (name: string) => `${name}: is marked for review, since other changes affect it`,
      move: (name: string, stand: string) => `${name}: moves to ${stand}`,
      staysIn: (name: string, stand: string) => `${name}: its ground stays in ${stand}`,
      renumber: (from: string, to: string) =>
        `Your new stand ${from} is now stand ${to}, since a colleague has used ${from}`,
      loseMine: (name: string, values: string) => `${name}: your ${values} cannot be kept`,
      loseTheirs: (name: string, changes: string) =>
        `${name}: a colleague’s change goes with it (${changes})`,
      join: (change: string) => `Your other change is kept too – ${change}`,
      volume: (from: string, to: string) => `The plan’s volume: ${from} → ${to} m³sk`,
    },
    confirmTitle: 'This also changes',
    droppedTitle: 'This work goes with it',
    discardTitle: 'Discard these changes?',
    chosen: {
      keepMine: 'Yours is kept',
      fitMine: 'Yours is adjusted and kept',
      drop: 'Yours is dropped',
    },
    cannotUndo: 'The choice cannot be undone, since this has been changed again.',
    reconciled: 'Your work crossed a colleague’s, and was adjusted:',
  },
  {
    someoneElse: 'Någon annan',
    causes: {
      stale: (who) => `${who} har ändrat detta på servern.`,
      deleted: (who) => `${who} har tagit bort detta på servern.`,
      merged: (who, gone, heir) =>
        `${who} har slagit ihop avdelning ${gone} med avdelning ${heir}.`,
      replaced: (who, gone, heir) =>
        `${who} har tagit bort avdelning ${gone}. Det mesta av marken hör nu till avdelning ${heir}.`,
      overlap: (mine, theirs, by, area) =>
        `Din avdelning ${mine} överlappar avdelning ${theirs} ${by ? `från ${by}` : 'på servern'} med ${area}.`,
      forbidden: 'Planen var inte tilldelad dig när detta skickades.',
      unknown: 'Det bygger på arbete som servern inte längre har.',
    },
    theirs: {
      kept: (changes) => `Ändrat på servern, och behålls vad du än väljer: ${changes}`,
      merged: (changes) => `Ändrat på servern. Din sammanslagning utgår nu från detta: ${changes}`,
      lost: (changes) => `Ändrat på servern, och försvinner om du behåller din: ${changes}`,
    },
    mergedAway: 'Hopslagen',
    planVolume: 'Planens virkesförråd (m³sk)',
    consequences: {
      restore: (name) => `${name}: återställs med det som togs bort samtidigt`,
      remove: (name) => `${name}: tas bort`,
      review: (name) => `${name}: markeras för granskning, eftersom andra ändringar påverkar den`,
      move: (name, stand) => `${name}: flyttas till ${stand}`,
      staysIn: (name, stand) => `${name}: marken hör även fortsatt till ${stand}`,
      renumber: (from, to) =>
        `Din nya avdelning ${from} har nu nummer ${to}, eftersom en kollega har använt ${from}`,
      loseMine: (name, values) => `${name}: ${values} kan inte behållas`,
      loseTheirs: (name, changes) => `${name}: en kollegas ändring försvinner också (${changes})`,
      join: (change) => `Din andra ändring behålls också – ${change}`,
      volume: (from, to) => `Planens virkesförråd: ${from} → ${to} m³sk`,
    },
    confirmTitle: 'Detta ändrar också',
    droppedTitle: 'Detta arbete försvinner också',
    discardTitle: 'Slänga dessa ändringar?',
    chosen: {
      keepMine: 'Din ändring behålls',
      fitMine: 'Din ändring anpassas',
      drop: 'Din ändring är slängd',
    },
    cannotUndo: 'Valet går inte att ångra, eftersom detta har ändrats igen.',
    reconciled: 'Ditt arbete korsade en kollegas och har anpassats:',
  },
);
