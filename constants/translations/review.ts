import { bilingual } from './bilingual';

export const review = bilingual(
  {
    title: 'Review',
    flags: {
      attention: 'Needs attention',
      today: 'Changed today',
      thisWeek: 'This week',
      colleague: 'By a colleague',
    },
    moreFilters: 'More filters',
    table: 'Table',
    showOnMap: 'Show on map',
    previous: 'Previous stand',
    next: 'Next stand',
    place: (place: number, count: number) => `${place} of ${count} in the list`,
    notForest: 'Not productive forest',

    columns: { number: 'Stand', cuttingClass: 'Class', goalClass: 'Goal', changed: 'Changed' },
    sortBy: (column: string) => `Sort by ${column}`,
    sortedBy: (column: string, isDescending: boolean) =>
      `Sorted by ${column}, ${isDescending ? 'descending' : 'ascending'}`,
    unsort: 'Sort by number',

    missing: (what: string) => `Missing: ${what}`,
    check: (what: string) => `Check: ${what}`,
    proposal: 'treatment or “No action”',
    volumeFar: (volume: string, estimate: string) =>
      `The volume is ${volume}, but basal area and height give about ${estimate}`,
    overdue: (work: string) => `Overdue: ${work}`,
    cutInNO: 'A felling or thinning is proposed in NO',
    workWithoutForest: 'Forest work is proposed, but there is no productive forest',
    landUseOff: 'Land use does not add up to the area',
    numberRepeated: 'Another stand has the same number',
    brief: {
      volumeFar: 'volume',
      overdue: 'overdue treatment',
      cutInNO: 'felling in NO',
      workWithoutForest: 'treatment without forest',
      landUseOff: 'land use',
      numberRepeated: 'repeated number',
    },
  },
  {
    title: 'Granskning',
    flags: {
      attention: 'Att se över',
      today: 'Ändrade i\u00a0dag',
      thisWeek: 'Denna vecka',
      colleague: 'Av en kollega',
    },
    moreFilters: 'Fler filter',
    table: 'Tabell',
    showOnMap: 'Visa på kartan',
    previous: 'Föregående avdelning',
    next: 'Nästa avdelning',
    place: (place, count) => `${place} av ${count} i listan`,
    notForest: 'Ej produktiv skogsmark',

    columns: { number: 'Avd.', cuttingClass: 'Hkl', goalClass: 'Mål', changed: 'Ändrad' },
    sortBy: (column) => `Sortera efter ${column}`,
    sortedBy: (column, isDescending) =>
      `Sorterad efter ${column}, ${isDescending ? 'fallande' : 'stigande'}`,
    unsort: 'Sortera efter nummer',

    missing: (what) => `Saknas: ${what}`,
    check: (what) => `Kontrollera: ${what}`,
    proposal: 'åtgärd eller ”Ingen åtgärd”',
    volumeFar: (volume, estimate) =>
      `Virkesförrådet är ${volume}, men grundyta och höjd ger cirka ${estimate}`,
    overdue: (work) => `Försenad: ${work}`,
    cutInNO: 'Avverkning eller gallring är föreslagen i NO',
    workWithoutForest: 'Skogsbruksåtgärd är föreslagen, men produktiv skogsmark saknas',
    landUseOff: 'Ägoslagen stämmer inte med arealen',
    numberRepeated: 'En annan avdelning har samma nummer',
    brief: {
      volumeFar: 'virkesförråd',
      overdue: 'försenad åtgärd',
      cutInNO: 'avverkning i NO',
      workWithoutForest: 'åtgärd utan skogsmark',
      landUseOff: 'ägoslag',
      numberRepeated: 'upprepat nummer',
    },
  },
);
