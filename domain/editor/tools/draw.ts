import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { drawStand } from '@/domain/commands/draw-stand';
import { outlinesById } from '@/domain/commands/move-ground';
import { freeCorners, reduceCorners } from '@/domain/editor/corners';
import { violationOf, withStep, type Editor } from '@/domain/editor/editor';
import {
  FEWEST_RING_CORNERS,
  pathsOfPolygon,
  polygonThrough,
  type Path,
} from '@/domain/editor/paths';
import { sketchPieces, type Sketch } from '@/domain/editor/sketch';
import type { AnyRemedy, Remedy, ToolModule } from '@/domain/editor/tool-module';
import {
  saveWithOffcuts,
  sketchWithOffcuts,
  trimOutline,
  type Trimmable,
} from '@/domain/editor/trim-outline';
import { areaM2 } from '@/domain/geometry/area';
import { cutOut } from '@/domain/geometry/cut-out';
import { untangle } from '@/domain/geometry/untangle';
import type { PlanRecords } from '@/domain/records/plan-records';
import { sumOverlapHa } from '@/domain/rules/violation';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

export interface DrawTool extends Trimmable {
  readonly kind: 'draw';
  /** The outline, then any holes that trimming made. */
  readonly paths: readonly Path[];
  /** A trimmed or repaired outline has no last corner to go on from. */
  readonly trimmed: boolean;
  /** Whether the stands under it give way to it. */
  readonly cutsOut?: boolean;
}

/** Overlaps are measured flat, and differ a little from a stand's own area. */
const COVERED_SHARE = 0.999;

const corners = freeCorners<DrawTool>({
  closes: () => true,
  paths: (tool) => tool.paths,
  withPaths: (tool, paths) => ({ ...tool, paths }),
  isGrowing: (tool) => !tool.trimmed,
});

const hasWork = ({ paths }: DrawTool): boolean => paths[0].length > 0;

function remedies({ tool, refusal }: Editor<DrawTool>): Remedy[] {
  if (refusal?.type === 'notTrimmed') return ['cutOut'];
  const violation = violationOf(refusal);
  if (violation?.rule === 'outline')
    return violation.fault === 'selfIntersection' ? ['repair'] : [];
  if (violation?.rule !== 'overlap') return [];
  const isCovered =
    sumOverlapHa(violation) * 10_000 >= COVERED_SHARE * areaM2(polygonThrough(tool.paths));
  return isCovered ? ['cutOut'] : ['trim', 'cutOut'];
}

function applyRemedy(editor: Editor<DrawTool>, remedy: AnyRemedy, records: PlanRecords): Editor {
  const { tool } = editor;
  const outline = polygonThrough(tool.paths);
  const withOutline = (next: Polygon): DrawTool => ({
    ...tool,
    paths: pathsOfPolygon(next),
    trimmed: true,
  });
  switch (remedy) {
    case 'trim':
    case 'trimToProperty':
      return trimOutline(editor, remedy, { outline, cutsOut: tool.cutsOut, withOutline }, records);
    case 'cutOut': {
      const cut = cutOut(outline, outlinesById(records.all('stand')));
      return cut?.type === 'notTaken'
        ? { ...editor, refusal: cut }
        : withStep(editor, { ...tool, cutsOut: true });
    }
    case 'repair': {
      const sound = untangle(outline);
      return sound
        ? withStep(editor, withOutline(sound))
        : { ...editor, refusal: { type: 'notRepaired', reason: 'tooTangled' } };
    }
  }
}

function sketchOutline({ paths, cutsOut }: DrawTool, stands: readonly Stand[]): Sketch {
  if (paths[0].length < FEWEST_RING_CORNERS) return { results: [], line: paths[0] };
  const outline = polygonThrough(paths);
  const cut = cutsOut && stands.length > 0 ? cutOut(outline, outlinesById(stands)) : undefined;
  if (cut?.type !== 'cut') return { results: [{ outline }] };
  return {
    results: [{ outline: cut.patch }, ...sketchPieces(cut.pieces)],
    sourceId: cut.giverId,
    line: cut.patch.coordinates[0],
  };
}

export const draw = {
  icon: 'pencil-outline',
  group: 'stands',
  corners,
  hasWork,
  start: (): DrawTool => ({ kind: 'draw', paths: [[]], trimmed: false }),
  standIds: () => [],
  remedies,
  reduce: (editor, event, records): Editor =>
    event.type === 'remedy'
      ? applyRemedy(editor, event.remedy, records)
      : reduceCorners(corners, editor, event, records),
  sketch: (tool, stands) => sketchWithOffcuts(tool, sketchOutline(tool, stands)),
  command(tool) {
    const save = tool.cutsOut ? cutOutStand : drawStand;
    return hasWork(tool) ? saveWithOffcuts(tool, save(polygonThrough(tool.paths))) : undefined;
  },
} as const satisfies ToolModule<DrawTool>;
