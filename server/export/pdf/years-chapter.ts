import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Content, TableCell } from 'pdfmake/interfaces';

import { colors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { listProposedSteps, type ProposedStep } from '@/domain/summary/proposed-work';
import { UNKNOWN } from '@/utils/create-format';
import type { WordedSummary } from '@/utils/word-summary';

import { measureRest, quietly, RULED, startChapter, type Printing } from './page';

const WIDTHS = [60, 190, 70, 44, 44, 56];
const right = (text: string): TableCell => ({ text, alignment: 'right' });

function writeStep(step: ProposedStep, { texts, format }: Printing): TableCell[] {
  const { stand, treatment, category, season, yearsAfter, year, areaHa, removedM3 } = step;
  const { terms, treatments } = texts;
  const isFollowUp = yearsAfter > 0 || category !== treatment.category;
  const after = year === null ? `, ${treatments.yearsLater(yearsAfter)}` : '';
  return [
    stand.number,
    nameOf(terms.categories, category) +
      (isFollowUp ? ` (${texts.handover.pdf.followUp}${after})` : ''),
    season === 'any' ? '' : nameOf(terms.seasons, season),
    right(String(treatment.priority)),
    right(format.number(areaHa, 2)),
    right(removedM3 === null ? UNKNOWN : format.count(removedM3)),
    { text: isFollowUp ? '' : (treatment.comment ?? ''), italics: true, marginLeft: 10 },
  ];
}

export function writeYearsChapter({ tables }: WordedSummary, printing: Printing): Content[] {
  const years = tables.find(({ id }) => id === 'years');
  if (!years) return [];
  const { terms, handover, summary } = printing.texts;
  const steps = groupBy(listProposedSteps(printing.listed), 'year');
  const sumRow = (label: string, cells: readonly string[]): TableCell[] =>
    [
      { text: label, colSpan: 4 },
      ...Array(3).fill({ text: '' }),
      ...cells.map(right),
      { text: '' },
    ].map((cell) => ({
      ...(cell as object),
      bold: true,
      fillColor: colors.page,
    })) as TableCell[];
  const head = [
    { text: terms.entities.stand },
    { text: terms.entities.treatment },
    { text: terms.fields.season },
    ...[terms.fields.priority, ...years.columns].map(right),
    { text: terms.fields.comment, marginLeft: 10 },
  ].map((cell) => ({ ...(cell as object), bold: true })) as TableCell[];
  const rows = years.rows.flatMap(({ key, label, cells }) => [
    sumRow(label, cells),
    ...sortBy(steps[String(key)], 'treatment.priority').map((step) => writeStep(step, printing)),
  ]);
  return [
    startChapter(handover.pdf.byYear),
    ...[summary.workBasis, ...years.notes.map(({ text }) => text)].map(quietly),
    {
      layout: RULED,
      fontSize: 8,
      marginTop: 6,
      table: {
        headerRows: 1,
        widths: [...WIDTHS, measureRest(WIDTHS)],
        body: [head, ...rows, sumRow(handover.pdf.total, years.totals)],
      },
    },
  ];
}
