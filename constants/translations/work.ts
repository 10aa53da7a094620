import { bilingual } from './bilingual';
import { standCount } from './stand-count';

const { en: stands, sv: avdelningar } = standCount;

/** Work carried out, and figures brought forward. */
export const work = bilingual(
  {
    carriedOut: 'Carried out',
    markCarriedOut: 'Record as carried out',
    title: 'Carried out',
    heading: 'Work carried out',
    add: 'Record other work',
    saved: 'Recorded as carried out',
    year: 'Done in',
    recentYears: 'Recent years',
    next: (chain: string) => `Proposed next: ${chain}`,
    beforeAndAfter: 'The stand before and after',
    planted: 'Species planted',
    choosePlanted: 'Choose at least one species',
    measuredAfter: (year: number) =>
      `The figures are dated ${year}. Were they measured after this work?`,
    keepFigures: 'Yes, keep them',
    changeFigures: 'No, change them',
    oldWood: (year: number) => `Worked out from the volume in ${year}, with no regard to growth.`,
    grownWood: (year: number) =>
      `The figures from ${year} are first brought up to the work’s year.`,
    backWood: 'Worked out from the volume in the work’s year, without the growth since.',
    onlyTheRecord: 'Changing or deleting this record leaves the stand’s figures as they are.',
    markedByBoth: (who: string) =>
      `${who} has also marked this as carried out. It is recorded once, whichever you choose.`,
    onlyPart: 'Only a part',
    whichPart: 'The part where the work was done',
    partBecomes: (number: string, area: string) => `This part (${area}) becomes stand ${number}.`,
    restKeeps: (number: string) => `Stand ${number} keeps the proposal.`,
    parts: {
      north: 'North part',
      northEast: 'North-east part',
      east: 'East part',
      southEast: 'South-east part',
      south: 'South part',
      southWest: 'South-west part',
      west: 'West part',
      northWest: 'North-west part',
    },
    figuresFrom: (year: number) => `Figures from ${year}`,
    bringUp: 'Bring up to this year',
    bringUpTitle: 'Bring up',
    broughtUp: (count: number) => `${stands(count)} brought up to this year`,
    broughtUpTo: (count: number, year: number) => `${stands(count)} brought up to ${year}`,
    changedMeanwhile: (numbers: string) =>
      `These stands were changed on the server meanwhile: ${numbers}. “Keep mine” brings up the figures that they have now.`,
    askGrowth: 'The growth is not recorded. Enter it, so that the volume can follow.',
    askHeight:
      'No height curve holds for this species and age. Enter this year’s height, or leave it empty.',
    estimated: 'These are estimates. The status stays as it is.',
    keptAsEarlier: (figures: string) =>
      `What cannot be worked out is emptied, and kept under Earlier figures: ${figures}`,
    movedToEarlier:
      'Diameter, stems and other figures that cannot be worked out move to Earlier figures',
    whichYearTitle: 'Which year is the new figure from?',
    othersFollow: (year: number) =>
      `The stand’s figures are from ${year}. If it is from this year, the others are brought up with it.`,
    cannotFollow: (year: number, names: string) =>
      `The stand’s figures are from ${year}, and ${names} cannot be brought up. To save figures from this year, enter that too.`,
    fromThisYear: 'From this year',
    fromYear: (year: number) => `From ${year}`,
    oldCount: (count: number) => `${stands(count)} here with figures from an earlier year.`,
    showOld: 'List only those',
    oldFigures: 'Figures from an earlier year',
    bringAllUp: 'Bring all up to this year',
    bringAllTitle: (count: number, year: number) => `Bring ${stands(count)} up to ${year}?`,
    bringAllMessage: (before: string, after: string) =>
      `Age, height, volume and basal area follow, and no status changes. Their volume goes from ${before} to ${after}.`,
    noneReady: 'None can be brought up from here',
    oneByOne: 'Open each stand, and it asks for what is missing.',
    skippedForGrowth: (count: number) => `Skipped, with no growth: ${stands(count)}`,
    withoutCurve: (count: number) =>
      `With no height curve, height and basal area move there too: ${stands(count)}`,
    skippedForYear: (count: number) => `Skipped, with no inventory year: ${stands(count)}`,
  },
  {
    carriedOut: 'Utförd',
    markCarriedOut: 'Registrera som utförd',
    title: 'Utförd åtgärd',
    heading: 'Utförda åtgärder',
    add: 'Registrera annan åtgärd',
    saved: 'Registrerad som utförd',
    year: 'Utförd år',
    recentYears: 'Senaste åren',
    next: (chain) => `Nytt förslag: ${chain}`,
    beforeAndAfter: 'Avdelningen före och efter',
    planted: 'Planterade trädslag',
    choosePlanted: 'Välj minst ett trädslag',
    measuredAfter: (year) => `Värdena är daterade ${year}. Mättes de efter åtgärden?`,
    keepFigures: 'Ja, behåll dem',
    changeFigures: 'Nej, ändra dem',
    oldWood: (year) => `Räknat på virkesförrådet ${year}, utan hänsyn till tillväxt.`,
    grownWood: (year) => `Värdena från ${year} räknas först fram till åtgärdens år.`,
    backWood: 'Räknat på virkesförrådet det år åtgärden utfördes, utan tillväxten därefter.',
    onlyTheRecord: 'Avdelningens värden påverkas inte om du ändrar eller tar bort den här posten.',
    markedByBoth: (who) =>
      `${who} har också markerat åtgärden som utförd. Den registreras en gång, vad du än väljer.`,
    onlyPart: 'Bara en del',
    whichPart: 'Delen där åtgärden är utförd',
    partBecomes: (number, area) => `Den här delen (${area}) blir avdelning ${number}.`,
    restKeeps: (number) => `Avdelning ${number} behåller förslaget.`,
    parts: {
      north: 'Norra delen',
      northEast: 'Nordöstra delen',
      east: 'Östra delen',
      southEast: 'Sydöstra delen',
      south: 'Södra delen',
      southWest: 'Sydvästra delen',
      west: 'Västra delen',
      northWest: 'Nordvästra delen',
    },
    figuresFrom: (year) => `Värden från ${year}`,
    bringUp: 'Räkna fram till i år',
    bringUpTitle: 'Räkna fram',
    broughtUp: (count) =>
      `${avdelningar(count)} ${count === 1 ? 'framräknad' : 'framräknade'} till i år`,
    broughtUpTo: (count, year) => `${avdelningar(count)} framräknade till ${year}`,
    changedMeanwhile: (numbers) =>
      `De här avdelningarna har ändrats på servern under tiden: ${numbers}. ”Behåll min” räknar fram de värden som de har nu.`,
    askGrowth: 'Tillväxten saknas. Ange den, så att virkesförrådet kan räknas fram.',
    askHeight:
      'Ingen höjdkurva gäller för trädslaget och åldern. Ange årets höjd, eller lämna tomt.',
    estimated: 'Värdena är skattade. Status ändras inte.',
    keptAsEarlier: (figures) =>
      `Det som inte går att räkna fram töms, och sparas under Äldre värden: ${figures}`,
    movedToEarlier:
      'Diameter, stamantal och annat som inte går att räkna fram flyttas till Äldre värden',
    whichYearTitle: 'Vilket år gäller det nya värdet?',
    othersFollow: (year) =>
      `Avdelningens värden är från ${year}. Gäller det i år räknas de andra fram.`,
    cannotFollow: (year, names) =>
      `Avdelningens värden är från ${year}, och ${names} kan inte räknas fram. Ange det också för att spara årets värden.`,
    fromThisYear: 'I år',
    fromYear: (year) => `År ${year}`,
    oldCount: (count) => `${avdelningar(count)} här har värden från ett tidigare år.`,
    showOld: 'Visa bara dem',
    oldFigures: 'Värden från ett tidigare år',
    bringAllUp: 'Räkna fram alla till i år',
    bringAllTitle: (count, year) => `Räkna fram ${avdelningar(count)} till ${year}?`,
    bringAllMessage: (before, after) =>
      `Ålder, höjd, virkesförråd och grundyta räknas fram, och ingen status ändras. Virkesförrådet går från ${before} till ${after}.`,
    noneReady: 'Ingen kan räknas fram härifrån',
    oneByOne: 'Öppna varje avdelning, så får du ange det som saknas.',
    skippedForGrowth: (count) => `Hoppas över, tillväxt saknas: ${avdelningar(count)}`,
    withoutCurve: (count) =>
      `Höjdkurva saknas, så även höjd och grundyta flyttas dit: ${avdelningar(count)}`,
    skippedForYear: (count) => `Hoppas över, inventeringsår saknas: ${avdelningar(count)}`,
  },
);
