import chunk from 'lodash/chunk';
import type { Content, TableCell } from 'pdfmake/interfaces';

import { colors } from '@/constants/theme';
import { listNotes } from '@/server/export/load-plan';
import type { SummaryTable, WordedSummary } from '@/utils/word-summary';

import { measureRest, PAGE_WIDTH, quietly, RULED, startChapter, type Printing } from './page';

const GAP = 30;
const HALF_WIDTH = (PAGE_WIDTH - GAP) / 2;
const BAR_WIDTH = 50;

export function writeTitlePage({ plan, records, texts, today }: Printing): Content[] {
  const { pdf } = texts.handover;
  const facts = [
    [pdf.property, plan.propertyDesignation],
    [pdf.owner, plan.ownerRef],
    [pdf.printed, today],
  ].filter(([, value]) => value);
  const notes = listNotes(records, plan.id);
  return [
    { text: pdf.title, fontSize: 20, color: colors.accentText, margin: [60, 120, 60, 6] },
    { text: plan.name, fontSize: 34, bold: true, margin: [60, 0, 60, 24] },
    ...facts.map(([label, value]): Content => ({
      fontSize: 13,
      margin: [60, 3],
      columns: [
        { text: label, width: 90, color: colors.mutedText },
        { text: value, width: 540 },
      ],
    })),
    ...(notes.length > 0 ? [startChapter(pdf.planNotes)] : []),
    ...notes.map((text): Content => ({ text, fontSize: 10, margin: [0, 0, 250, 8] })),
  ];
}

function writeTable({ title, columns, rows, totals, notes }: SummaryTable, total: string): Content {
  const largest = Math.max(...rows.map(({ size }) => size));
  const figures = (cells: readonly string[], bold = false): TableCell[] =>
    cells.map((text) => ({ text, bold, alignment: 'right' }));
  const bar = (size: number): TableCell =>
    size > 0
      ? {
          canvas: [
            {
              type: 'rect',
              x: 0,
              y: 2,
              w: (BAR_WIDTH * size) / largest,
              h: 6,
              color: colors.accent,
            },
          ],
        }
      : '';
  const widths = [BAR_WIDTH, ...columns.map(() => (columns.length > 2 ? 36 : 58))];
  return [
    {
      layout: RULED,
      marginBottom: 4,
      table: {
        headerRows: 1,
        widths: [measureRest(widths, HALF_WIDTH), ...widths],
        body: [
          [{ text: title, bold: true, fontSize: 10, colSpan: 2 }, '', ...figures(columns, true)],
          ...rows.map(({ label, size, cells }) => [label, bar(size), ...figures(cells)]),
          [{ text: total, bold: true }, '', ...figures(totals, true)],
        ],
      },
    },
    ...notes.map(({ text }) => quietly(text)),
  ];
}

export function writeSummaryChapter(
  { figures, notes, tables }: WordedSummary,
  { texts }: Printing,
): Content[] {
  // Treatments by year have a chapter of their own.
  const pairs = chunk(
    tables.filter(({ id }) => id !== 'years'),
    2,
  );
  return [
    startChapter(texts.summary.title),
    ...chunk(figures, 4).map((row): Content => ({
      marginBottom: 10,
      columns: row.map(({ label, value, unit }) => [
        { text: label, color: colors.mutedText },
        { text: [{ text: value, fontSize: 16, bold: true }, unit ? ` ${unit}` : ''] },
      ]),
    })),
    ...notes.map(({ text }) => quietly(text)),
    quietly(texts.handover.pdf.summaryRounding),
    ...pairs.map((pair): Content => ({
      unbreakable: true,
      marginTop: 16,
      columnGap: GAP,
      columns: pair.map((table) => ({
        width: HALF_WIDTH,
        stack: [writeTable(table, texts.handover.pdf.total)],
      })),
    })),
  ];
}
