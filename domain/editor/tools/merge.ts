import { mergeStands } from '@/domain/commands/merge-stand';
import { withStep, type Editor } from '@/domain/editor/editor';
import type { Sketch } from '@/domain/editor/sketch';
import type { ToolModule } from '@/domain/editor/tool-module';
import { mergePolygons } from '@/domain/geometry/merge-polygons';

import { pickedStand } from './pick';

export interface MergeTool {
  readonly kind: 'merge';
  readonly standId: string;
  readonly otherId?: string;
  /** Whose number and treatments stay. */
  readonly keptId: string;
  /** Whether its figures stay too, instead of being averaged. */
  readonly keepsFigures?: boolean;
}

const startOn = (standId: string): MergeTool => ({ kind: 'merge', standId, keptId: standId });

export const merge = {
  icon: 'git-merge-outline',
  group: 'borders',
  start: (stand) => stand && startOn(stand.id),
  hasWork: () => false,
  standIds: ({ standId, otherId }) => (otherId ? [standId, otherId] : [standId]),
  withoutStand: ({ standId }) => startOn(standId),
  reduce(editor, event, records): Editor {
    const own = records.get('stand', editor.tool.standId);
    const other = pickedStand(event, records);
    if (!own || !other || other.id === own.id) return editor;
    return mergePolygons(own.geometry, other.geometry)
      ? withStep(editor, { ...startOn(own.id), otherId: other.id })
      : { ...editor, refusal: { type: 'notMerged', reason: 'noSharedBorder' } };
  },
  sketch({ standId, otherId, keptId }, stands): Sketch {
    const [own, other] = [standId, otherId].map((id) => stands.find((stand) => stand.id === id));
    const outline = own && other && mergePolygons(own.geometry, other.geometry);
    return { results: outline ? [{ standId: keptId, outline }] : [] };
  },
  command({ standId, otherId, keptId, keepsFigures }) {
    if (!otherId) return undefined;
    return mergeStands(
      keptId,
      keptId === standId ? otherId : standId,
      keepsFigures ? 'keep' : undefined,
    );
  },
} as const satisfies ToolModule<MergeTool>;
