import { bilingual } from './bilingual';

export const estimates = bilingual(
  {
    more: 'Diameter, top height and age',
    totalAge: 'Total age',
    volume: 'Estimated volume',
    siteIndex: 'Estimated site index',
    estimate: 'estimate',
    assumedDiameter: (cm: string) => `With an assumed diameter of ${cm} cm.`,
    volumeGaps: {
      noBasalArea: () => 'It needs a basal area.',
      noHeight: () => 'It needs a mean height.',
      unknownSpecies: () => 'A species has no volume function.',
      heightM: (min: string, max: string) => `The functions hold for heights of ${min}–${max} m.`,
      diameterCm: (min: string, max: string) =>
        `The functions hold for diameters of ${min}–${max} cm.`,
      diameterPerHeight: (min: string, max: string) =>
        `The functions hold for ${min}–${max} cm of diameter per metre of height.`,
    },
    needsIndexFigures: 'It needs top height and total age.',
    needsIndexSpecies: 'Pick the species that was measured.',
    noCurve: (species: string) =>
      `${species} has no height curve. Pick another species if you measured one.`,
    ageRange: (species: string, min: number, max: number) =>
      `${species}: the curve holds for ages of ${min}–${max} years.`,
    unlikely: 'No site gives that height at that age. Check both.',
    topBelowMean: 'The top height is lower than the mean height.',
    borrowedFromPlots: (plots: string, height: string) =>
      `${plots}: no height, so the volume uses the other plots’ ${height}.`,
    borrowedFromStand: (height: string) =>
      `No height was measured, so the volume uses the stand’s ${height}.`,
    noVolume: (plots: string, why: string) => `${plots}: no volume can be estimated. ${why}`,
    otherIndexSpecies: (plots: string) =>
      `${plots}: left out of the site index, since it is for another species.`,
    mixByStems: 'by stems',
    agedSince: (year: number) => `not measured; counted from ${year}`,
    clearedSince: (year: number) => `not measured; cannot be counted from ${year}`,
    olderThanStand: (year: number) => `The stand’s figures are newer, from ${year}.`,
    disagrees: (volume: string, estimate: string) =>
      `The volume is ${volume}, but basal area, height and species mix give about ${estimate}.`,
    take: (estimate: string) => `Use ${estimate}`,
  },
  {
    more: 'Diameter, övre höjd och ålder',
    totalAge: 'Totalålder',
    volume: 'Skattat virkesförråd',
    siteIndex: 'Skattat ståndortsindex',
    estimate: 'skattning',
    assumedDiameter: (cm) => `Med en antagen diameter på ${cm} cm.`,
    volumeGaps: {
      noBasalArea: () => 'Grundyta behövs.',
      noHeight: () => 'Medelhöjd behövs.',
      unknownSpecies: () => 'Ett trädslag saknar volymfunktion.',
      heightM: (min, max) => `Funktionerna gäller för höjder på ${min}–${max} m.`,
      diameterCm: (min, max) => `Funktionerna gäller för diametrar på ${min}–${max} cm.`,
      diameterPerHeight: (min, max) =>
        `Funktionerna gäller för ${min}–${max} cm diameter per meter höjd.`,
    },
    needsIndexFigures: 'Övre höjd och totalålder behövs.',
    needsIndexSpecies: 'Välj det trädslag som mättes.',
    noCurve: (species) =>
      `${species} saknar höjdkurva. Välj ett annat trädslag om du har mätt ett.`,
    ageRange: (species, min, max) => `${species}: kurvan gäller för åldrar på ${min}–${max} år.`,
    unlikely: 'Ingen ståndort ger den höjden vid den åldern. Kontrollera båda.',
    topBelowMean: 'Övre höjden är lägre än medelhöjden.',
    borrowedFromPlots: (plots, height) =>
      `${plots}: höjd saknas, så volymen räknas med övriga provytors ${height}.`,
    borrowedFromStand: (height) =>
      `Ingen höjd har mätts, så volymen räknas med avdelningens ${height}.`,
    noVolume: (plots, why) => `${plots}: ingen volym kan skattas. ${why}`,
    otherIndexSpecies: (plots) =>
      `${plots}: ingår inte i ståndortsindex, som gäller ett annat trädslag.`,
    mixByStems: 'efter stamantal',
    agedSince: (year) => `inte mätt; räknad från ${year}`,
    clearedSince: (year) => `inte mätt; går inte att räkna från ${year}`,
    olderThanStand: (year) => `Avdelningens värden är nyare, från ${year}.`,
    disagrees: (volume, estimate) =>
      `Virkesförrådet är ${volume}, men grundyta, höjd och trädslag ger ungefär ${estimate}.`,
    take: (estimate) => `Använd ${estimate}`,
  },
);
