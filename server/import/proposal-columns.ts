import type { TreatmentCategory } from '@/domain/schema/treatment';

const TREATMENT_NAMES = ['ÅTGÄRD', 'ÅTG', 'ÅTGÄRDSFÖRSLAG', 'FÖRSLAG'];
const TIME_NAMES = ['NÄR', 'TIDPUNKT', 'ÅTGÄRDSÅR', 'ANGELÄGENHET', 'PRIORITET', 'PRIO'];
const REMOVAL_NAMES = ['UTTAG', 'UTTAG_PROC', 'UTTAGSPROCENT'];

/** A Shapefile would cut the number off a long name, and make the three the same. */
const numbered = (names: readonly string[], number: number): string[] =>
  names.map((name) => `${name}${number}`).filter((name) => Buffer.byteLength(name) <= 10);
const first = (names: readonly string[]): string[] => [...names, ...numbered(names, 1)];

/** An old plan's proposals and description, and the column names that they go by. */
export const PROPOSAL_NAMES = {
  treatment: first(TREATMENT_NAMES),
  time: first(TIME_NAMES),
  removalPct: first(REMOVAL_NAMES),
  treatment2: numbered(TREATMENT_NAMES, 2),
  time2: numbered(TIME_NAMES, 2),
  removalPct2: numbered(REMOVAL_NAMES, 2),
  treatment3: numbered(TREATMENT_NAMES, 3),
  time3: numbered(TIME_NAMES, 3),
  removalPct3: numbered(REMOVAL_NAMES, 3),
  description: ['BESKRIVNING', 'BESKR', 'ANTECKNING', 'ANMÄRKNING', 'KOMMENTAR', 'FRITEXT'],
};
export type ProposalField = keyof typeof PROPOSAL_NAMES;

export const isProposalField = (field: string): field is ProposalField =>
  Object.hasOwn(PROPOSAL_NAMES, field);

// prettier-ignore
export const CATEGORY_NAMES: Record<TreatmentCategory, readonly string[]> = {
  noAction: ['Ingen åtgärd', 'Ingen', 'Orört', 'Fri utveckling', 'IÅ'],
  preCommercialThinning: ['Röjning', 'Ungskogsröjning', 'Lövröjning', 'Plantröjning', 'Röj'],
  thinning: ['Gallring', 'Förstagallring', 'Första gallring', 'Senare gallring', 'Sistagallring', 'Gall'],
  finalFelling: ['Föryngringsavverkning', 'Slutavverkning', 'Föryng avv', 'Kalavverkning', 'Avverkning', 'Slutavv'],
  regenerationCut: ['Föryngringshuggning', 'Fröträds-/skärmhuggning', 'Fröträdsställning', 'Skärmställning', 'Föryng avv, fröträd', 'Föryng avv, skärm'],
  soilScarification: ['Markberedning', 'Harvning', 'Högläggning'],
  planting: ['Plantering', 'Hjälpplantering', 'Återplantering'],
  cleaning: ['Hyggesrensning', 'Underröjning', 'Underväxtröjning', 'Förröjning', 'Rensning'],
  conservation: ['Naturvård', 'Naturvårdande skötsel', 'Naturvårdshuggning', 'Naturvårdsbränning', 'Naturvårdsåtgärd'],
  other: ['Övrigt', 'Annat', 'Annan åtgärd'],
};
