import inRange from 'lodash/inRange';
import sumBy from 'lodash/sumBy';

import { upsert } from '@/domain/commands/command';
import { areaHa } from '@/domain/geometry/area';
import { insideOnTheLeft, polygonOf } from '@/domain/geometry/ring';

import { DOUBTS, type Doubt } from './doubts';
import type { Ground } from './outlines';
import type { Row } from './read-cells';
import { readProposal } from './read-proposal';
import { makeEntries, type ReadContext, type Reading } from './reading';
import { readMix, type SpeciesScale } from './species-shares';

export interface RowContext extends ReadContext {
  readonly speciesScale: SpeciesScale;
  readonly takeFreeNumber: () => string;
}

/** A forest's volume is about half its basal area times its height. */
function doubtsAboutVolume({ values }: Row, outlines: Ground['outlines']): Doubt[] {
  const { volumeM3ha: volume, basalAreaM2, meanHeightM } = values;
  if (!volume || !basalAreaM2 || !meanHeightM) return [];
  const formOf = (perHa: number): number => perHa / (basalAreaM2 * meanHeightM);
  if (inRange(formOf(volume), 0.25, 1)) return [];
  const perHa = volume / sumBy(outlines, areaHa);
  return inRange(formOf(perHa), 0.4, 0.6) ? [DOUBTS.totalVolume(volume, Math.round(perHa))] : [];
}

/** The stands of one row in a GIS table, one per part, each with its land use, proposal and note. */
export function readStandRow(row: Row, { outlines }: Ground, context: RowContext): Reading {
  if (row.problems.length > 0) return { problems: row.problems };
  const { planId, newId, speciesScale, takeFreeNumber } = context;
  const { landUse = 'productiveForest', number = takeFreeNumber(), ...fields } = row.values;
  const { mix, doubts } = readMix(row, speciesScale);
  const { treatment, doubts: proposalDoubts } = readProposal(row);
  const { description: text } = row.proposal;
  const changes = outlines.flatMap((part) => {
    // GeoJSON prefers its rings this way round, and a Shapefile the other.
    const geometry = polygonOf(insideOnTheLeft(part));
    const standId = newId();
    return [
      upsert('stand', standId, {
        status: 'unvisited',
        ...fields,
        number,
        planId,
        geometry,
        speciesMix: mix,
      }),
      upsert('landUseArea', newId(), { standId, class: landUse, areaHa: areaHa(geometry) }),
      ...(treatment ? [upsert('treatment', newId(), { standId, ...treatment })] : []),
      ...(text ? [upsert('note', newId(), { targetType: 'stand', targetId: standId, text })] : []),
    ];
  });
  return {
    entries: makeEntries(changes, context),
    doubts: [...row.doubts, ...doubts, ...proposalDoubts, ...doubtsAboutVolume(row, outlines)],
    remarks: [
      ...(row.values.number ? [] : [`It has no number, and became stand ${number}`]),
      ...(outlines.length > 1 ? [`Its ${outlines.length} parts became a stand each`] : []),
    ],
  };
}
