import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { StandFilter } from '@/domain/stand-list/filter-stands';
import type { Share } from '@/domain/summary/divide';
import type { CategoryWork, Work } from '@/domain/summary/proposed-work';
import type { ClassRow, PlanSummary, Stock } from '@/domain/summary/summarise-plan';

import type { Format } from './create-format';
import { describeAgeClass, describeClass } from './describe-class';

/** A sentence under a figure, and the stands that it is about, if any. */
export interface SummaryNote {
  readonly text: string;
  readonly standIds: readonly string[];
}

export interface SummaryRow {
  /** The domain's value, such as 'pine' or 'S2', for a colour; null for "not recorded". */
  readonly key: string | number | null;
  readonly label: string;
  readonly cells: readonly string[];
  /** The first column's number, for a bar. */
  readonly size: number;
  readonly standIds: readonly string[];
  /** Which of the stands' treatments it counts. */
  readonly steps?: Partial<Pick<StandFilter, 'categories' | 'years'>>;
  /** A year's categories. */
  readonly parts?: readonly SummaryRow[];
}

export interface SummaryTable {
  readonly id: 'landUse' | 'species' | 'age' | 'cuttingClass' | 'goalClass' | 'work' | 'years';
  readonly title: string;
  readonly columns: readonly string[];
  readonly rows: readonly SummaryRow[];
  readonly totals: readonly string[];
  readonly notes: readonly SummaryNote[];
}

export interface WordedSummary {
  readonly figures: readonly { label: string; value: string; unit?: string }[];
  readonly notes: readonly SummaryNote[];
  readonly tables: readonly SummaryTable[];
}

const plain = (text: string): SummaryNote => ({ text, standIds: [] });

const about = (standIds: readonly string[], word: (count: number) => string): SummaryNote[] =>
  standIds.length > 0 ? [{ text: word(standIds.length), standIds }] : [];

/** The summary as the screen and the printed plan both show it. Areas are always hectares. */
export function wordSummary(plan: PlanSummary, texts: Texts, format: Format): WordedSummary {
  const { summary, stands, terms } = texts;
  const { fields, units } = terms;
  const ha = (areaHa: number): string => format.number(areaHa, 2);
  /** A total that leaves out what is unknown must not read as the whole. */
  const atLeast = (total: number | null, lacking: readonly string[]): string =>
    (total !== null && lacking.length > 0 ? '≥' : '') + format.count(total);
  const wordTotal = ({ total, lacking }: Stock): string => atLeast(total, lacking);
  const lacks = (figure: string, standIds: readonly string[] = []): SummaryNote[] =>
    about(standIds, (count) => summary.lacks(figure, count));
  const unrecorded = <Key>(rows: readonly Share<Key>[]): readonly string[] | undefined =>
    rows.find(({ key }) => key === null)?.standIds;
  const totalPct = <Key>(rows: readonly Share<Key>[]): string =>
    format.number(sumBy(rows, 'pct'), 1);

  function wordShare<Key extends string | number>(
    { key, amount, pct, standIds }: Share<Key>,
    name: (key: Key) => string,
    wordAmount: (amount: number) => string,
  ): SummaryRow {
    const label = key === null ? stands.notRecorded : name(key);
    return {
      key,
      label,
      standIds,
      size: amount,
      cells: [wordAmount(amount), format.number(pct, 1)],
    };
  }

  function wordClasses<Key extends string | number>(
    id: SummaryTable['id'],
    [title, figure = title]: string[],
    rows: readonly ClassRow<Key>[],
    name: (key: Key, texts: Texts) => string,
  ): SummaryTable {
    const volumeCells = (stock: Stock): string[] => [wordTotal(stock), format.count(stock.perHa)];
    return {
      id,
      title,
      columns: [units.ha, units.percent, units.m3, units.m3PerHa],
      rows: rows.map((row) => {
        const share = wordShare(row, (key) => name(key, texts), ha);
        return { ...share, cells: [...share.cells, ...volumeCells(row.volume)] };
      }),
      totals: [ha(plan.productiveHa), totalPct(rows), ...volumeCells(plan.volume)],
      notes: [
        plain(summary.ofProductive),
        ...lacks(figure, unrecorded(rows)),
        ...lacks(fields.volumeM3ha, plan.volume.lacking),
      ],
    };
  }

  const wordStockGap = (figure: string, { lacking, knownHa }: Stock): SummaryNote[] =>
    about(lacking, (count) =>
      compact([
        summary.lacks(figure, count),
        knownHa > 0 && summary.meanOver(format.hectares(knownHa)),
      ]).join(' '),
    );

  const wordWork = (work: Work): Pick<SummaryRow, 'cells' | 'size' | 'standIds'> => ({
    cells: [ha(work.areaHa), atLeast(work.removedM3, work.lacking)],
    size: work.areaHa,
    standIds: work.standIds,
  });
  const wordCategory = (work: CategoryWork, years: (number | null)[] = []): SummaryRow => ({
    ...wordWork(work),
    key: work.category,
    label: nameOf(terms.categories, work.category),
    steps: { categories: [work.category], years },
  });
  const workTable = {
    columns: [units.ha, `${fields.removalPct}, ${units.m3}`],
    totals: wordWork(plan.work).cells,
  };
  const hasWork = plan.work.standIds.length > 0;
  const removalGap = about(plan.work.lacking, summary.removalUnknown);
  const [firstYear, ...laterYears] = plan.inventoryYears;
  const inventoried =
    laterYears.length > 0
      ? summary.inventoried(`${firstYear}–${laterYears.at(-1)}`)
      : firstYear && summary.inventoriedIn(firstYear);
  const hasGoalClasses = plan.goalClasses.some(({ key, amount }) => key && amount > 0);

  return {
    figures: [
      { label: stands.standCount, value: format.count(plan.standCount) },
      { label: stands.totalArea, value: ha(plan.areaHa), unit: units.ha },
      { label: terms.landUse.productiveForest, value: ha(plan.productiveHa), unit: units.ha },
      {
        label: summary.setAside,
        value: format.number(hasGoalClasses ? plan.setAside.pct : null, 1),
        unit: units.percent,
      },
      { label: stands.totalVolume, value: wordTotal(plan.volume), unit: units.m3 },
      { label: summary.meanVolume, value: format.count(plan.volume.perHa), unit: units.m3PerHa },
      { label: summary.growth, value: wordTotal(plan.growth), unit: summary.perYear },
      {
        label: summary.meanGrowth,
        value: format.number(plan.growth.perHa, 1),
        unit: units.m3PerHaYear,
      },
    ],
    notes: [
      ...(inventoried ? [plain(inventoried)] : []),
      ...wordStockGap(fields.volumeM3ha, plan.volume),
      ...wordStockGap(fields.growthM3ha, plan.growth),
      ...lacks(fields.goalClass, unrecorded(plan.goalClasses)),
    ],
    tables: compact([
      {
        id: 'landUse',
        title: fields.class,
        columns: [units.ha, units.percent],
        rows: plan.landUse.map((row) => wordShare(row, (key) => nameOf(terms.landUse, key), ha)),
        totals: [ha(sumBy(plan.landUse, 'amount')), totalPct(plan.landUse)],
        notes: [
          ...about(plan.withoutLandUse, summary.withoutLandUse),
          ...about(plan.landUseOff, summary.landUseOff),
        ],
      },
      {
        id: 'species',
        title: summary.volumeBySpecies,
        columns: [units.m3, units.percent],
        rows: plan.species.map((row) =>
          wordShare(row, (key) => nameOf(terms.species, key), format.count),
        ),
        totals: [wordTotal(plan.volume), totalPct(plan.species)],
        notes: [
          ...lacks(fields.speciesMix, unrecorded(plan.species)),
          ...lacks(fields.volumeM3ha, plan.volume.lacking),
        ],
      },
      wordClasses('age', [summary.ageClass, fields.ageYears], plan.ageClasses, describeAgeClass),
      wordClasses('cuttingClass', [fields.cuttingClass], plan.cuttingClasses, describeClass),
      wordClasses('goalClass', [fields.goalClass], plan.goalClasses, describeClass),
      {
        ...workTable,
        id: 'work',
        title: summary.workByCategory,
        rows: plan.work.byCategory.map((work) => wordCategory(work)),
        notes: [
          plain(hasWork ? summary.workBasis : summary.noWork),
          ...removalGap,
          ...about(plan.withoutProposal, summary.withoutProposal),
        ],
      },
      hasWork && {
        ...workTable,
        id: 'years',
        title: summary.workByYear,
        rows: plan.work.byYear.map(({ year, byCategory, ...work }) => ({
          ...wordWork(work),
          key: year,
          label: String(year ?? stands.noYear),
          steps: { years: [year] },
          parts: byCategory.map((each) => wordCategory(each, [year])),
        })),
        notes: removalGap,
      },
    ]),
  };
}
