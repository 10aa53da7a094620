import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { deleteStand } from '@/domain/commands/delete-stand';
import { drawStand, withDrawnStands } from '@/domain/commands/draw-stand';
import { addNote, deleteNote, editNote } from '@/domain/commands/edit-note';
import {
  addMarker,
  addSymbol,
  deleteMarker,
  deleteSymbol,
  editMarker,
  editSymbol,
} from '@/domain/commands/edit-point';
import { editStand, setStandStatus } from '@/domain/commands/edit-stand';
import { fixLandUse } from '@/domain/commands/fix-land-use';
import { mergeStands } from '@/domain/commands/merge-stand';
import { movePoint } from '@/domain/commands/move-point';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { deletePlot, savePlot } from '@/domain/commands/save-plot';
import { deleteTreatment } from '@/domain/commands/save-treatment';
import { splitStand } from '@/domain/commands/split-stand';
import { boxOf } from '@/domain/geometry/box';
import { findFreePieces } from '@/domain/geometry/trim';
import { proposeFigures } from '@/domain/plots/propose-figures';
import { STAND_STATUSES } from '@/domain/schema/stand';
import { SEASONS } from '@/domain/schema/treatment';
import { at, NOW, square, treatment } from '@/domain/testing/fixtures';
import { saveAgreeing } from '@/domain/testing/work-commands';

import { listLineEdits } from './line-edits';
import { listWorkEdits } from './work-edits';

/** A random edit of what is on screen: its command, and the record that its form would show. */
export function randomEdit(records, { between, pick }) {
  const whole = (min, max) => Math.floor(between(min, max + 1));
  const any = (entity) => pick(records.all(entity).sort((a, b) => (a.id < b.id ? -1 : 1)));
  const place = () => at(between(0, 300), between(0, 200));
  const category = () => pick(['noAction', 'thinning', 'thinning', 'planting']);
  const areaSharePct = () => pick([20, 40, 60, 100]);
  const text = () => `Text ${whole(0, 999)}`;
  const note = (targetType, targetId) => addNote({ targetType, targetId }, { text: text() });

  function reshape({ id, geometry }) {
    const ring = geometry.coordinates[0].slice(0, -1);
    const moved = whole(0, ring.length - 1);
    ring[moved] = [ring[moved][0] + between(-4e-4, 4e-4), ring[moved][1] + between(-4e-4, 4e-4)];
    return reshapeStands({ [id]: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } });
  }
  function split({ id, geometry }) {
    const [west, south, east, north] = boxOf(geometry);
    const across = (from, to) => west + (east - west) * between(from, to);
    const [first, second] = [across(0.3, 0.5), across(0.6, 0.8)];
    const [below, above] = [south - 1e-4, north + 1e-4];
    // prettier-ignore
    return splitStand(id, [[first, below], [first, above], [second, above], [second, below]].slice(0, pick([2, 4])));
  }
  function redraw({ id, geometry }) {
    const [ring] = geometry.coordinates;
    const [from, to] = ring.slice(whole(0, ring.length - 2));
    const bend = from.map((value, axis) => (value + to[axis]) / 2 + between(-4e-4, 4e-4));
    return redrawBorder(id, [from, bend, to]);
  }
  function trimInPieces() {
    const stands = records.all('stand').map(({ geometry }) => geometry);
    const outline = square(between(0, 150), between(-40, -10), 150);
    const [largest = outline, ...rest] = findFreePieces(outline, stands);
    return withDrawnStands(drawStand(largest), rest);
  }
  function plot({ id: standId, geometry }) {
    const [lon, lat] = geometry.coordinates[0][0];
    const basalAreaM2 = whole(1, 40);
    const values = {
      standId,
      lon,
      lat,
      radiusM: 10,
      takenAt: NOW,
      basalAreas: [{ species: 'pine', basalAreaM2 }],
      relascopeFactor: pick([null, 1, 2]),
      stemCounts: pick([null, [{ species: 'birch', stems: whole(0, 30) }]]),
      meanHeightM: pick([null, whole(4, 30)]),
      meanDiameterCm: pick([null, whole(10, 30)]),
      topHeightM: pick([null, whole(10, 30)]),
      ageYears: pick([null, whole(20, 120)]),
      siteIndexSpecies: pick([null, 'spruce']),
    };
    const apply = proposeFigures(records.get('stand', standId), [{ id: '', ...values }]).chosen;
    return savePlot({ values, apply: pick([apply, undefined]) });
  }
  const treat = ({ id }) =>
    saveAgreeing({ values: treatment(id, { category: category(), areaSharePct: areaSharePct() }) });

  const [entity, commandFor] = pick([
    ['stand', ({ id }) => editStand(id, { ageYears: whole(1, 200) })],
    ['stand', ({ id }) => editStand(id, { meanHeightM: pick([null, whole(1, 30)]) })],
    ['stand', ({ id }) => editStand(id, { volumeM3ha: whole(0, 500) })],
    ['stand', ({ id }) => setStandStatus(id, pick(STAND_STATUSES))],
    ['stand', ({ id }) => deleteStand(id)],
    ['stand', ({ id }) => mergeStands(id, any('stand').id, pick(['spread', 'keep']))],
    ['stand', ({ id }) => fixLandUse(id)],
    ['stand', ({ id }) => note('stand', id)],
    ...[reshape, redraw, split, plot, treat, treat, treat].map((command) => ['stand', command]),
    [null, () => drawStand(square(whole(0, 4) * 50, pick([0, 100, 150]), pick([50, 100])))],
    [null, () => cutOutStand(square(between(0, 250), between(-20, 80), pick([30, 60])))],
    [null, trimInPieces],
    [null, () => addMarker(place(), { type: 'hazard' })],
    [null, () => addSymbol(place(), { symbolCode: 'cairn', rotationDeg: 0 })],
    [null, () => note('plan', records.planId)],
    [
      'treatment',
      ({ id }) =>
        saveAgreeing({
          id,
          values: pick([{ category: category() }, { areaSharePct: areaSharePct() }]),
        }),
    ],
    ['treatment', ({ id }) => saveAgreeing({ id, values: { season: pick(SEASONS) } })],
    ['treatment', ({ id }) => deleteTreatment(id)],
    [
      'samplePlot',
      ({ id }) =>
        pick([
          savePlot({
            id,
            values: pick([{ radiusM: whole(5, 20) }, { meanHeightM: whole(4, 30) }]),
          }),
          deletePlot(id),
        ]),
    ],
    [
      'marker',
      ({ id }) => pick([editMarker(id, { label: text() }), movePoint('marker', id, place())]),
    ],
    ['marker', ({ id }) => pick([note('marker', id), deleteMarker(id)])],
    [
      'planSymbol',
      ({ id }) => pick([editSymbol(id, { rotationDeg: whole(0, 359) }), deleteSymbol(id)]),
    ],
    ['note', ({ id }) => pick([editNote(id, { text: text() }), deleteNote(id)])],
    ...listLineEdits(records, { between, pick }),
    ...listWorkEdits(records, { between, pick }),
  ]);
  if (!entity) return { command: commandFor() };
  const record = any(entity);
  return record && { command: commandFor(record), entity, id: record.id };
}
