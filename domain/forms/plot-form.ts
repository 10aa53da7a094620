import fromPairs from 'lodash/fromPairs';
import isNil from 'lodash/isNil';
import pick from 'lodash/pick';
import union from 'lodash/union';
import { z } from 'zod';

import { PLOT_MEASUREMENTS, type Plot } from '@/domain/plots/read-plot';
import type { Fix } from '@/domain/rules/gps-fix';
import type { Position } from '@/domain/schema/polygon';
import {
  BASAL_AREA_FIELDS,
  PLOT_FIELDS,
  samplePlotFieldsSchema,
  STEM_COUNT_FIELDS,
  type SamplePlot,
  type SamplePlotFields,
} from '@/domain/schema/sample-plot';
import type { Settings } from '@/domain/schema/settings';
import { SPECIES, SPECIES_FIELD, type Species } from '@/domain/schema/species';

/** Where the plot lies, and how that is known. */
export type Place = { readonly position: Position } & (
  | { readonly source: 'gps'; readonly accuracyM: number | null }
  | { readonly source: 'map' | 'saved' }
);

/** The two ways to count, named as the form's fields: basal areas, and stems within the radius. */
export const METHOD_SPECS = {
  counts: BASAL_AREA_FIELDS.basalAreaM2,
  stems: STEM_COUNT_FIELDS.stems,
};
export type Method = keyof typeof METHOD_SPECS;
export const METHODS = Object.keys(METHOD_SPECS) as Method[];

export const plotFormSchema = samplePlotFieldsSchema
  .omit({ lat: true, lon: true, basalAreas: true, stemCounts: true })
  .extend({
    /** Null while the stand follows the position. */
    standId: z.string().nullable(),
    place: z.custom<Place | null>(),
    /** The rows. */
    species: z.array(SPECIES_FIELD.schema),
    counts: z.record(z.string(), METHOD_SPECS.counts.schema.nullish()),
    stems: z.record(z.string(), METHOD_SPECS.stems.schema.nullish()),
  });
export type PlotFormValues = z.infer<typeof plotFormSchema>;

/** What "Save and next" hands on to the next plot. */
export type Carried = Pick<PlotFormValues, 'species' | 'radiusM' | 'relascopeFactor'> & {
  readonly methods: readonly Method[];
  /** Whether diameter, top height or age was taken, so that the next plot shows them. */
  readonly hasMore: boolean;
};

export const hasMoreMeasured = (values: PlotFormValues): boolean =>
  ![values.meanDiameterCm, values.topHeightM, values.ageYears].every(isNil);

const OPTIONAL = [...PLOT_MEASUREMENTS, 'relascopeFactor', 'siteIndexSpecies', 'note'] as const;
const BLANK_ROWS = fromPairs(SPECIES.map((species) => [species, null]));
const BLANK = fromPairs(OPTIONAL.map((name) => [name, null]));

export function placeOf({ position, accuracyM }: Fix): Place {
  return { source: 'gps', position, accuracyM };
}

export function newPlotValues(
  standId: string | undefined,
  settings: Settings,
  takenAt: string,
  carried?: Carried,
): PlotFormValues {
  return {
    ...BLANK,
    standId: standId ?? null,
    place: null,
    species: settings.defaultSpecies,
    counts: BLANK_ROWS,
    stems: BLANK_ROWS,
    relascopeFactor: settings.relascopeFactor,
    radiusM: settings.lastPlotRadiusM,
    takenAt,
    ...pick(carried, 'species', 'radiusM', 'relascopeFactor'),
  };
}

export function savedPlotValues(plot: SamplePlot): PlotFormValues {
  const counts = fromPairs(plot.basalAreas.map((row) => [row.species, row.basalAreaM2]));
  const stems = fromPairs(plot.stemCounts?.map((row) => [row.species, row.stems]));
  return {
    ...BLANK,
    ...pick(plot, OPTIONAL),
    standId: plot.standId,
    place: { source: 'saved', position: [plot.lon, plot.lat] },
    species: union(Object.keys(counts), Object.keys(stems)) as Species[],
    counts: { ...BLANK_ROWS, ...counts },
    stems: { ...BLANK_ROWS, ...stems },
    radiusM: plot.radiusM,
    takenAt: plot.takenAt,
  };
}

/** Whether any row holds something, valid or not. */
export function isUsed(values: PlotFormValues, method: Method): boolean {
  return values.species.some((species) => !isNil(values[method][species]));
}

export function hasEntries(values: PlotFormValues): boolean {
  const hasFigure = PLOT_MEASUREMENTS.some((name) => !isNil(values[name]));
  return hasFigure || METHODS.some((method) => isUsed(values, method));
}

/** The rows that hold a valid number. An empty row is a species that was not counted. */
function listCounted(values: PlotFormValues, method: Method): [Species, number][] {
  return values.species.flatMap((species): [Species, number][] => {
    const { data } = METHOD_SPECS[method].schema.safeParse(values[method][species]);
    return data === undefined ? [] : [[species, data]];
  });
}

/** What is valid so far, so that a half-typed number moves no estimate. */
function readMeasured(values: PlotFormValues): Omit<Plot, 'id' | 'lat'> {
  const stemCounts = listCounted(values, 'stems').map(([species, stems]) => ({ species, stems }));
  return {
    ...fromPairs(
      OPTIONAL.map((name) => [name, PLOT_FIELDS[name].schema.safeParse(values[name]).data ?? null]),
    ),
    radiusM: PLOT_FIELDS.radiusM.schema.safeParse(values.radiusM).data ?? NaN,
    takenAt: values.takenAt,
    basalAreas: listCounted(values, 'counts').map(([species, basalAreaM2]) => ({
      species,
      basalAreaM2,
    })),
    stemCounts: stemCounts.length > 0 ? stemCounts : null,
  };
}

export function plotFields(
  values: PlotFormValues,
  standId: string,
  place: Place,
): SamplePlotFields {
  const [lon, lat] = place.position;
  return { standId, lon, lat, ...readMeasured(values) };
}

/** The plot as it stands on the form. Stems say nothing while the radius is invalid. */
export function plotInHand(values: PlotFormValues, id: string, lat: number): Plot {
  const measured = readMeasured(values);
  return {
    id,
    lat,
    ...measured,
    ...(Number.isNaN(measured.radiusM) && { radiusM: 1, stemCounts: null }),
  };
}
