import { z } from 'zod';

import type { Fix } from '@/domain/rules/gps-fix';
import type { Position } from '@/domain/schema/polygon';
import {
  basalAreaSchema,
  samplePlotFieldsSchema,
  type BasalArea,
  type SamplePlot,
  type SamplePlotFields,
} from '@/domain/schema/sample-plot';
import type { Settings } from '@/domain/schema/settings';
import { SPECIES } from '@/domain/schema/species';

/** Where the plot lies, and how that is known. */
export type Place = { readonly position: Position } & (
  | { readonly source: 'gps'; readonly accuracyM: number | null }
  | { readonly source: 'map' | 'saved' }
);

const countSchema = basalAreaSchema.shape.basalAreaM2;

export const plotFormSchema = samplePlotFieldsSchema
  .pick({ radiusM: true, takenAt: true, note: true })
  .extend({
    /** Null while the stand follows the position. */
    standId: z.string().nullable(),
    place: z.custom<Place | null>(),
    /** The rows. */
    species: z.array(basalAreaSchema.shape.species),
    counts: z.record(z.string(), countSchema.nullable()),
  });
export type PlotFormValues = z.infer<typeof plotFormSchema>;

export function placeOf({ position, accuracyM }: Fix): Place {
  return { source: 'gps', position, accuracyM };
}

function countsOf(rows: readonly BasalArea[]): PlotFormValues['counts'] {
  return Object.fromEntries([
    ...SPECIES.map((species) => [species, null]),
    ...rows.map((row) => [row.species, row.basalAreaM2]),
  ]);
}

export function newPlotValues(standId: string | undefined, settings: Settings): PlotFormValues {
  return {
    standId: standId ?? null,
    place: null,
    species: settings.defaultSpecies,
    counts: countsOf([]),
    radiusM: settings.lastPlotRadiusM,
    takenAt: new Date().toISOString(),
    note: null,
  };
}

export function savedPlotValues(plot: SamplePlot): PlotFormValues {
  return {
    standId: plot.standId,
    place: { source: 'saved', position: [plot.lon, plot.lat] },
    species: plot.basalAreas.map((row) => row.species),
    counts: countsOf(plot.basalAreas),
    radiusM: plot.radiusM,
    takenAt: plot.takenAt,
    note: plot.note ?? null,
  };
}

/** The rows that hold a valid basal area. An empty row is a species that was not counted. */
export function countedRows({ species, counts }: PlotFormValues): BasalArea[] {
  return species.flatMap((each) => {
    const { data } = countSchema.safeParse(counts[each]);
    return data === undefined ? [] : [{ species: each, basalAreaM2: data }];
  });
}

export function plotFields(
  values: PlotFormValues,
  standId: string,
  place: Place,
): SamplePlotFields {
  const { radiusM, takenAt, note } = values;
  const [lon, lat] = place.position;
  return { standId, lon, lat, radiusM, takenAt, note, basalAreas: countedRows(values) };
}
