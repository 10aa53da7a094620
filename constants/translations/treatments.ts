import { bilingual } from './bilingual';
import { percent } from './percent';

export const treatments = bilingual(
  {
    heading: 'Treatments',
    add: 'Add treatment',
    chooseCategory: 'Choose a category',
    /** Marks where a long category name may break across lines. */
    withBreaks: (name: string) => name.replace('/', '/\u200b'),
    otherYear: 'Other year',
    priorities: { 1: '1 High', 2: '2 Normal', 3: '3 Low' },
    removeOthersTitle: 'Remove the other treatments?',
    removeNoActionTitle: 'Remove “No action”?',
    removeMessage: '“No action” cannot be combined with another treatment. Saving removes:',
    removeAndSave: 'Remove and save',
    wholeStand: '“No action” covers the whole stand.',
    commonShares: 'Common shares',
    otherShares: 'The stand’s other treatments',
    total: (totalPct: number) => `Together ${percent.en(totalPct)} of the stand`,
    tooMuch: (totalPct: number) =>
      `Together ${percent.en(totalPct)} of the stand. The limit is 100%, so lower a share.`,
    lowerTitle: 'Lower the shares to make room?',
    lowerMessage: (totalPct: number) =>
      `The stand’s treatments would cover ${percent.en(totalPct)} of it, and the limit is 100%. Saving sets:`,
    thisTreatment: 'This treatment',
    lowerAndSave: 'Lower and save',
  },
  {
    heading: 'Åtgärder',
    add: 'Lägg till åtgärd',
    chooseCategory: 'Välj en kategori',
    withBreaks: (name) => name.replace('/', '/\u200b').replace('savverk', 's\u00adavverk'),
    otherYear: 'Annat år',
    priorities: { 1: '1 Hög', 2: '2 Normal', 3: '3 Låg' },
    removeOthersTitle: 'Ta bort de andra åtgärderna?',
    removeNoActionTitle: 'Ta bort ”Ingen åtgärd”?',
    removeMessage: '”Ingen åtgärd” kan inte kombineras med en annan åtgärd. Detta tas bort:',
    removeAndSave: 'Ta bort och spara',
    wholeStand: '”Ingen åtgärd” gäller hela avdelningen.',
    commonShares: 'Vanliga andelar',
    otherShares: 'Avdelningens andra åtgärder',
    total: (totalPct) => `Tillsammans ${percent.sv(totalPct)} av avdelningen`,
    tooMuch: (totalPct) =>
      `Tillsammans ${percent.sv(totalPct)} av avdelningen. Högst 100 % tillåts, så sänk en andel.`,
    lowerTitle: 'Sänka andelarna för att göra plats?',
    lowerMessage: (totalPct) =>
      `Avdelningens åtgärder skulle täcka ${percent.sv(totalPct)} av den, och högst 100 % tillåts. Detta sparas:`,
    thisTreatment: 'Den här åtgärden',
    lowerAndSave: 'Sänk och spara',
  },
);
