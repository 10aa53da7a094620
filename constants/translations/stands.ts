import { bilingual } from './bilingual';
import { percent } from './percent';
import { standCount } from './stand-count';

export const stands = bilingual(
  {
    showDetail: 'Show all details',
    hideDetail: 'Show less',
    edit: 'Edit stand',
    noTreatment: 'No treatment proposed',
    moreTreatments: (count: number) => `+${count} more`,
    notRecorded: 'Not recorded',
    shortFigures: {
      siteIndex: 'Site',
      ageYears: 'Age',
      meanHeightM: 'Height',
      volumeM3ha: 'Volume',
      basalAreaM2: 'Basal',
      meanDiameterCm: 'Diam.',
    },

    delete: 'Delete stand',
    deleteTitle: (number: string) => `Delete stand ${number}?`,
    markersStay: 'Its markers stay on the map.',
    deletedWithIt: 'These are deleted with the stand:',
    deleted: (number: string) => `Stand ${number} deleted`,

    numberRepeated: (number: string) =>
      `Another stand is also numbered ${number}. You can still save.`,
    siteIndexExample: 'e.g. T24',
    editMix: 'Edit species mix',
    mixTotal: (total: number) => `Total ${percent.en(total)}`,
    mixUnknown: 'Leave all empty if the mix is unknown.',
    mixOff: (total: number) =>
      `The mix totals ${percent.en(total)}, which is ${Math.abs(100 - total)} too ${total < 100 ? 'little' : 'much'}.`,
    scaleMix: 'Scale to 100%',
    scaleMixTitle: 'Scale the species mix to 100%?',
    scaleAndSave: 'Scale and save',

    lone: {
      title: 'Only one stand has these figures',
      message: 'Do they hold for the whole merged stand? If not, leave them empty and measure it.',
      item: (figure: string, number: string) => `${figure} (stand ${number})`,
      spread: 'Use for the whole stand',
      clear: 'Leave empty',
    },

    editLandUse: 'Edit land use',
    addLandUse: 'Add land use',
    removeLandUse: (name: string) => `Remove ${name}`,
    landUseTotal: (total: string, area: string) => `Total ${total} of ${area}`,
    landUseOff: (total: string, area: string) =>
      `Land use totals ${total}, but the stand is ${area}.`,
    takeTheRest: (area: string) => `Give this row the rest, ${area}`,
    fixLandUse: 'Adjust to stand area',
    noForestLeft: {
      title: 'Clear what describes the forest?',
      message:
        'No productive forest is left in the stand. These no longer count, but would still be shown in lists and in the plan:',
      figures: 'Figures, classes and species mix',
      clear: 'Clear and save',
      keep: 'Keep and save',
    },

    list: 'Stand list',
    search: 'Search stands',
    showStands: (count: number) => `Show ${standCount.en(count)}`,
    noYear: 'No year',
    clearFilters: 'Clear filters',
    progress: (done: number, all: number) => `${done} of ${all} done`,
    standCount: 'Stands',
    totalArea: 'Total area',
    totalVolume: 'Total volume',
    productiveArea: (area: string) => `Volume and treatments count the productive forest, ${area}.`,
    volumeMissing: (count: number) =>
      `Volume is not recorded for ${count === 1 ? 'one stand' : `${count} stands`}.`,
    treated: (area: string) => `The treatments cover ${area}`,
    noStands: 'No stands yet',
    noStandsHint: 'Draw the first one on the map.',
    noMatch: 'No stand matches',
    noMatchHint: 'Change the search, or clear the filters.',
  },
  {
    shortFigures: {
      siteIndex: 'SI',
      ageYears: 'Ålder',
      meanHeightM: 'Höjd',
      volumeM3ha: 'Volym',
      basalAreaM2: 'Gy',
      meanDiameterCm: 'Diam.',
    },
    showDetail: 'Visa alla uppgifter',
    hideDetail: 'Visa mindre',
    edit: 'Ändra avdelning',
    noTreatment: 'Inget åtgärdsförslag',
    moreTreatments: (count) => `+${count} till`,
    notRecorded: 'Uppgift saknas',

    delete: 'Ta bort avdelning',
    deleteTitle: (number) => `Ta bort avdelning ${number}?`,
    markersStay: 'Dess markeringar ligger kvar på kartan.',
    deletedWithIt: 'Det här tas bort med avdelningen:',
    deleted: (number) => `Avdelning ${number} borttagen`,

    numberRepeated: (number) => `En annan avdelning har också nummer ${number}. Du kan spara ändå.`,
    siteIndexExample: 't.ex. T24',
    editMix: 'Ändra trädslagsfördelning',
    mixTotal: (total) => `Summa ${percent.sv(total)}`,
    mixUnknown: 'Lämna alla tomma om fördelningen är okänd.',
    mixOff: (total) =>
      `Summan är ${percent.sv(total)}, alltså ${Math.abs(100 - total)} för ${total < 100 ? 'lite' : 'mycket'}.`,
    scaleMix: 'Räkna om till 100 %',
    scaleMixTitle: 'Räkna om trädslagsfördelningen till 100 %?',
    scaleAndSave: 'Räkna om och spara',

    lone: {
      title: 'Bara en avdelning har de här uppgifterna',
      message: 'Gäller de hela den sammanslagna avdelningen? Lämna dem annars tomma och mät om.',
      item: (figure, number) => `${figure} (avdelning ${number})`,
      spread: 'Använd för hela avdelningen',
      clear: 'Lämna tomma',
    },

    editLandUse: 'Ändra ägoslag',
    addLandUse: 'Lägg till ägoslag',
    removeLandUse: (name) => `Ta bort ${name.toLowerCase()}`,
    landUseTotal: (total, area) => `Summa ${total} av ${area}`,
    landUseOff: (total, area) => `Ägoslagen är sammanlagt ${total}, men avdelningen är ${area}.`,
    takeTheRest: (area) => `Ge den här raden resten, ${area}`,
    fixLandUse: 'Justera till avdelningens areal',
    noForestLeft: {
      title: 'Tömma skogsuppgifterna?',
      message:
        'Avdelningen har ingen produktiv skogsmark kvar. Det här räknas inte längre, men skulle ändå synas i listor och i planen:',
      figures: 'Värden, klasser och trädslag',
      clear: 'Töm och spara',
      keep: 'Behåll och spara',
    },

    list: 'Avdelningslista',
    search: 'Sök avdelning',
    showStands: (count) => `Visa ${standCount.sv(count)}`,
    noYear: 'Utan år',
    clearFilters: 'Rensa filter',
    progress: (done, all) => `${done} av ${all} inventerade`,
    standCount: 'Avdelningar',
    totalArea: 'Total areal',
    totalVolume: 'Totalt virkesförråd',
    productiveArea: (area) => `Virkesförråd och åtgärder räknas på produktiv skogsmark, ${area}.`,
    volumeMissing: (count) =>
      `Virkesförråd saknas för ${count === 1 ? 'en avdelning' : `${count} avdelningar`}.`,
    treated: (area) => `Åtgärderna omfattar ${area}`,
    noStands: 'Inga avdelningar än',
    noStandsHint: 'Rita den första på kartan.',
    noMatch: 'Ingen avdelning passar',
    noMatchHint: 'Ändra sökningen eller rensa filtren.',
  },
);
