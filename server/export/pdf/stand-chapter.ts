import compact from 'lodash/compact';
import type { Content, TableCell } from 'pdfmake/interfaces';

import { colors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { byLatestWork } from '@/domain/rules/completed-work';
import { measureVolumeM3 } from '@/domain/rules/productive-area';
import { measureSteps } from '@/domain/rules/treatment-steps';
import { byLandUseClass } from '@/domain/schema/land-use';
import { STAND_FIELDS, STAND_FIGURES } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { listNotes } from '@/server/export/load-plan';
import { describeFigure, describeValue, nameField, nameUnit } from '@/utils/describe-field';
import { describeMix } from '@/utils/describe-species';
import { describeStep, describeWork } from '@/utils/describe-treatment';

import { measureRest, quietly, RULED, startChapter, type Printing } from './page';

// prettier-ignore
const IN_COLUMNS = ['ageYears', 'cuttingClass', 'siteIndex', 'goalClass', 'meanHeightM', 'meanDiameterCm', 'basalAreaM2', 'volumeM3ha'] as const;
const IN_WORDS = STAND_FIGURES.filter((name) => !IN_COLUMNS.some((each) => each === name));
const WIDTHS = [32, 30, 30, 24, 22, 24, 24, 25, 24, 26, 33, 32];

function writeTreatment(
  treatment: Treatment,
  listed: ListedStand,
  { texts, format }: Printing,
): Content[] {
  const { category, priority, comment } = treatment;
  const [first, ...later] = measureSteps(treatment, listed.stand, listed.productiveHa).map((step) =>
    describeStep(step, texts, format),
  );
  const words =
    category === 'noAction'
      ? nameOf(texts.terms.categories, category)
      : `${first} · ${texts.terms.fields.priority} ${priority}`;
  return compact<Content>([
    { text: words, bold: true },
    ...later.map((text) => ({ text, marginLeft: 8 })),
    comment ? { text: comment, italics: true, marginLeft: 8 } : undefined,
  ]);
}

function writeDescription(listed: ListedStand, printing: Printing): Content[] {
  const { stand, landUse, treatments } = listed;
  const { records, texts, format } = printing;
  const { terms, handover } = texts;
  const writeNotes = (parentId: string): Content[] =>
    listNotes(records, parentId).map((text) => ({ text, italics: true }));
  const facts = [
    stand.speciesMix?.length && describeMix(stand.speciesMix, texts),
    ...IN_WORDS.map(
      (name) =>
        (stand[name] ?? '') !== '' &&
        `${nameField(name, texts)} ${describeFigure(name, stand[name], texts, format)}`,
    ),
    ...byLandUseClass(landUse)
      .filter((row) => row.class !== 'productiveForest' && row.areaHa > 0)
      .map((row) => `${nameOf(terms.landUse, row.class)} ${format.hectares(row.areaHa)}`),
  ];
  return [
    ...(facts.some(Boolean)
      ? [{ text: compact(facts).join(' · '), color: colors.secondaryText }]
      : []),
    ...treatments.flatMap((treatment) => writeTreatment(treatment, listed, printing)),
    ...byLatestWork(records.children('completedTreatment', stand.id)).map((work) =>
      compact([
        `${handover.pdf.carriedOut}: ${nameOf(terms.categories, work.category)} ${work.year}`,
        describeWork(work, texts, format),
        work.comment,
      ]).join(' · '),
    ),
    ...writeNotes(stand.id),
    ...records
      .children('marker', stand.id)
      .flatMap(({ id, type, label }) => [
        compact([nameOf(terms.markerTypes, type), label]).join(': '),
        ...writeNotes(id),
      ]),
  ];
}

function writeRow(listed: ListedStand, printing: Printing): TableCell[] {
  const { stand, productiveHa } = listed;
  const { texts, format } = printing;
  const volumeM3 = productiveHa > 0 ? measureVolumeM3(stand, productiveHa) : undefined;
  const figures = [
    format.number(stand.areaHa, 2),
    format.number(productiveHa, 2),
    ...IN_COLUMNS.map((name) => describeValue(STAND_FIELDS[name], stand[name], texts, format)),
    format.count(volumeM3),
  ];
  return [
    { text: stand.number, bold: true },
    ...figures.map((text): TableCell => ({ text, alignment: 'right' })),
    { stack: writeDescription(listed, printing), marginLeft: 6 },
  ];
}

/** A row that is kept whole is cut off if it is higher than a page. This errs on the safe side. */
function fitsOnePage(row: readonly TableCell[]): boolean {
  const words = JSON.stringify(row.at(-1));
  return words.length / 50 + words.split(/\\n|"text"/).length < 45;
}

export function writeStandChapter(printing: Printing): Content[] {
  const { texts, listed } = printing;
  const { stands: title, standsBasis, standsRounding, columns } = texts.handover.pdf;
  const { ha, m3 } = texts.terms.units;
  const headings = [
    [columns.areaHa, ha],
    [columns.productiveHa, ha],
    ...IN_COLUMNS.map((name) => [columns[name], nameUnit(STAND_FIELDS[name], texts)]),
    [columns.volumeM3ha, m3],
  ].map(([name, unit]): TableCell => ({
    alignment: 'right',
    stack: [
      { text: name ?? '', bold: true },
      { text: unit ?? '', color: colors.mutedText },
    ],
  }));
  const head = [
    { text: columns.number, bold: true },
    ...headings,
    { text: columns.description, bold: true, marginLeft: 6 },
  ];
  const rows = listed.map((each) => writeRow(each, printing));
  return [
    startChapter(title),
    ...[standsBasis, standsRounding].map(quietly),
    {
      layout: RULED,
      fontSize: 7.5,
      marginTop: 6,
      table: {
        headerRows: 1,
        widths: [...WIDTHS, measureRest(WIDTHS)],
        dontBreakRows: rows.every(fitsOnePage),
        body: [head, ...rows],
      },
    },
  ];
}
