import { bilingual } from './bilingual';
import { standCount } from './stand-count';

const { en: stands, sv: avdelningar } = standCount;

export const summary = bilingual(
  {
    title: 'Plan summary',
    tapHint: 'Tap a row to list its stands.',
    total: 'Total',
    volumeBySpecies: 'Volume by species',
    meanVolume: 'Volume per hectare',
    growth: 'Growth',
    meanGrowth: 'Growth per hectare',
    perYear: 'm³/yr',
    setAside: 'Set aside, NS and NO',
    ageClass: 'Age class',
    bareLand: 'Bare land',
    ages: (from: number, to?: number) => (to ? `${from}–${to} years` : `${from}+ years`),
    workByCategory: 'Proposed treatments',
    workByYear: 'Treatments by year',
    noWork: 'No treatment is proposed.',
    goalClasses: {
      PG: 'Production',
      PF: 'Production, extra care',
      NS: 'Conservation, managed',
      NO: 'Conservation, untouched',
    },
    cuttingClasses: {
      K1: 'Bare, to be regenerated',
      K2: 'Bare, regeneration done',
      R1: 'Seedlings',
      R2: 'Young forest',
      G1: 'Thinning forest',
      G2: 'Older thinning forest',
      S1: 'May be felled',
      S2: 'Mature',
      S3: 'Mature, to be kept',
      E1: 'Residual forest',
      E2: 'Sparse forest',
      E3: 'Wooded pasture',
    },

    ofProductive: 'Of the productive forest.',
    inventoried: (years: string) => `The recorded inventory years are ${years}.`,
    inventoriedIn: (year: number) => `The recorded inventory year is ${year}.`,
    workBasis:
      'Follow-ups are included, so ground that is treated twice counts twice. Removal is from the recorded volume, with no growth added.',
    meanOver: (area: string) => `The mean is over the ${area} where it is recorded.`,
    lacks: (figure: string, count: number) => `${figure} is not recorded for ${stands(count)}.`,
    withoutLandUse: (count: number) =>
      `Land use is not recorded for ${stands(count)}, counted as productive forest.`,
    landUseOff: (count: number) => `Land use does not add up in ${stands(count)}.`,
    removalUnknown: (count: number) =>
      `Removal cannot be worked out for ${stands(count)}, so totals marked ≥ are too low. It needs a volume and a removal, and is not given after a final felling or more than ten years after the first step.`,
    withoutProposal: (count: number) =>
      `Neither a treatment nor “No action” is proposed for ${stands(count)}.`,
  },
  {
    title: 'Sammanställning',
    tapHint: 'Tryck på en rad för att se dess avdelningar.',
    total: 'Summa',
    volumeBySpecies: 'Virkesförråd per trädslag',
    meanVolume: 'Förråd per hektar',
    growth: 'Tillväxt',
    meanGrowth: 'Tillväxt per hektar',
    perYear: 'm³sk/år',
    setAside: 'Avsatt, NS och NO',
    ageClass: 'Åldersklass',
    bareLand: 'Kalmark',
    ages: (from, to) => (to ? `${from}–${to} år` : `${from}+ år`),
    workByCategory: 'Åtgärdsförslag',
    workByYear: 'Åtgärder per år',
    noWork: 'Ingen åtgärd är föreslagen.',
    goalClasses: {
      PG: 'Produktion, generell hänsyn',
      PF: 'Produktion, förstärkt hänsyn',
      NS: 'Naturvård, skötsel',
      NO: 'Naturvård, orört',
    },
    cuttingClasses: {
      K1: 'Obehandlad kalmark',
      K2: 'Behandlad kalmark',
      R1: 'Plantskog',
      R2: 'Ungskog',
      G1: 'Gallringsskog',
      G2: 'Äldre gallringsskog',
      S1: 'Kan föryngringsavverkas',
      S2: 'Mogen att avverka',
      S3: 'Mogen, bör inte avverkas',
      E1: 'Restskog',
      E2: 'Gles skog',
      E3: 'Hagmarksskog',
    },

    ofProductive: 'Av den produktiva skogsmarken.',
    inventoried: (years) => `Angivna inventeringsår är ${years}.`,
    inventoriedIn: (year) => `Angivet inventeringsår är ${year}.`,
    workBasis:
      'Följdåtgärder ingår, så mark som åtgärdas två gånger räknas två gånger. Uttaget räknas på angivet virkesförråd, utan tillväxt.',
    meanOver: (area) => `Medeltalet gäller de ${area} där uppgiften finns.`,
    lacks: (figure, count) => `${figure} saknas för ${avdelningar(count)}.`,
    withoutLandUse: (count) =>
      `Ägoslag saknas för ${avdelningar(count)}, som räknas som produktiv skogsmark.`,
    landUseOff: (count) => `Ägoslagen stämmer inte med arealen i ${avdelningar(count)}.`,
    removalUnknown: (count) =>
      `Uttaget går inte att beräkna för ${avdelningar(count)}, så summor med ≥ är för låga. Det kräver virkesförråd och uttag i procent, och anges inte efter föryngringsavverkning eller mer än tio år efter första steget.`,
    withoutProposal: (count) =>
      `Varken åtgärd eller ”Ingen åtgärd” är föreslagen för ${avdelningar(count)}.`,
  },
);
