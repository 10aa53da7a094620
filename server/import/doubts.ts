import truncate from 'lodash/truncate';

import { upsert } from '@/domain/commands/command';
import type { Entry } from '@/domain/schema/entities';
import { LIMITS } from '@/domain/schema/limits';
import type { Note } from '@/domain/schema/note';

import { makeEntries, type ReadContext } from './reading';

/** Something that a planner should look at. It is stored as a note, which has no language setting. */
export interface Doubt {
  readonly en: string;
  readonly sv: string;
}

const withComma = (number: number | string): string => String(number).replace('.', ',');

export const DOUBTS = {
  overlap: (number: string, hectares: string): Doubt => ({
    en: `It overlaps stand ${number} by ${hectares} ha`,
    sv: `Den överlappar avdelning ${number} med ${withComma(hectares)} ha`,
  }),
  repairedOutline: (fromHa: string, toHa: string): Doubt => ({
    en: `A flaw in its outline was repaired, which changed its area from ${fromHa} to ${toHa} ha`,
    sv: `Ett fel i gränsen har lagats, vilket ändrade arealen från ${withComma(fromHa)} till ${withComma(toHa)} ha`,
  }),
  speciesTotal: (shares: string, total: number, scale: number): Doubt => ({
    en: `Its species (${shares}) total ${total}, not ${scale}, and were scaled to 100%`,
    sv: `Trädslagen (${shares}) ger summan ${withComma(total)}, inte ${scale}, och har räknats om till 100 %`,
  }),
  unreadSpecies: (cell: string): Doubt => ({
    en: `${cell} looks like a species, and is not in the mix`,
    sv: `${cell} ser ut som ett trädslag och ingår inte i trädslagsfördelningen`,
  }),
  totalVolume: (volume: number, perHa: number): Doubt => ({
    en: `Its volume, ${volume}, fits its basal area and height only as a total, or ${perHa} m³sk/ha`,
    sv: `Volymen ${volume} stämmer med grundyta och höjd bara som totalvolym, alltså ${perHa} m³sk/ha`,
  }),
  unknownClass: (cell: string): Doubt => ({
    en: `${cell} is not a known class, so the field is empty`,
    sv: `${cell} är ingen känd klass, så fältet är tomt`,
  }),
  unknownLandUse: (cell: string): Doubt => ({
    en: `${cell} is not a known land use, so the stand counts as productive forest for now`,
    sv: `${cell} är inget känt ägoslag, så avdelningen räknas tills vidare som produktiv skogsmark`,
  }),
  followUpTime: (step: string, year?: number): Doubt => ({
    en: `It is not clear how long after the first treatment "${step}"${year ? ` (${year})` : ''} is due, so it has the year of the step before`,
    sv: `Det framgår inte hur långt efter första åtgärden ”${step}”${year ? ` (${year})` : ''} ska göras, så den har samma år som steget före`,
  }),
  cutList: (column: string, kept: number): Doubt => ({
    en: `The file cut "${column}" short, as a Shapefile does. Whole records left: ${kept}`,
    sv: `Filen har kortat av ”${column}”, som en shapefil gör. Hela poster kvar: ${kept}`,
  }),
  cutText: (column: string): Doubt => ({
    en: `"${column}" is as long as a Shapefile allows, and may have lost its end`,
    sv: `”${column}” är så lång som en shapefil tillåter och kan ha förlorat sitt slut`,
  }),
  missingRows: (missing: number): Doubt => ({
    en: `The file lacks ${missing} of its land-use rows, treatments and notes. They are in the exported GeoPackage's tables`,
    sv: `Filen saknar ${missing} av dess ägoslag, åtgärder och anteckningar. De finns i tabellerna i den exporterade GeoPackage-filen`,
  }),
  reshaped: (fromHa: string, toHa: string): Doubt => ({
    en: `Its area has changed from ${fromHa} to ${toHa} ha since the export. Its land use was scaled to fit, and its completed work was not`,
    sv: `Arealen har ändrats från ${withComma(fromHa)} till ${withComma(toHa)} ha sedan exporten. Ägoslagen har räknats om, men inte utförda åtgärder`,
  }),
  noGround: (numbers: string): Doubt => ({
    en: `These stands have no outline of 1 m² or more, and were left out: ${numbers}`,
    sv: `Dessa avdelningar saknar gräns kring minst 1 m² och togs inte med: ${numbers}`,
  }),
};

/** The note that tells the planner why, in the app. */
export function reviewNote(
  target: Pick<Note, 'targetType' | 'targetId'>,
  doubts: readonly Doubt[],
  context: ReadContext,
): Entry[] {
  const textIn = (language: keyof Doubt): string =>
    truncate(doubts.map((doubt) => `${doubt[language]}.`).join(' '), {
      length: LIMITS.textLength / 3,
    });
  const text = `Granska efter import: ${textIn('sv')}\n\nReview after import: ${textIn('en')}`;
  const note = upsert('note', context.newId(), { ...target, text });
  return makeEntries([note], context);
}
