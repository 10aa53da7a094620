import { areaM2 } from '@/domain/geometry/area';
import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { at, environment, NOW, rowOfStands } from '@/domain/testing/fixtures';

import { newEditor } from '@/domain/editor/editor';
import { reduceEditor, withoutDeletedStands } from '@/domain/editor/reduce';
import { commandOf, newTool, pathsOf, sketchOf } from '@/domain/editor/tool';

export const aim = (x, y, reachM = 5) => ({ position: at(x, y), reachM });

/** A tool open on three one-hectare squares in a row. Stands are named by their index. */
export function open(kind, standIndex, firstOutline) {
  const { records, standIds } = rowOfStands(3);
  if (firstOutline)
    records.put('stand', { ...records.get('stand', standIds[0]), geometry: firstOutline });
  const session = {
    standIds,
    editor: newEditor(newTool({ kind, standId: standIds[standIndex] }, records)),
    send(type, rest) {
      session.editor = reduceEditor(session.editor, { type, ...rest }, records);
    },
    tap: (...places) => places.forEach((place) => session.send('tapMap', { aim: aim(...place) })),
    hold: (index, ring = 0) => ({
      kind: 'handle',
      corner: { ring, index },
      position: session.paths()[ring][index],
    }),
    drag: (index, to) => session.send('dropHandle', { hold: session.hold(index), aim: aim(...to) }),
    remove(index, ring) {
      session.send('tapHandle', { hold: session.hold(index, ring) });
      session.send('removeCorner');
    },
    paths: () => pathsOf(session.editor.tool),
    areas: () =>
      sketchOf(session.editor.tool, records.all('stand')).results.map(({ outline }) =>
        rounded(outline),
      ),
    deleteStand(index) {
      records.put('stand', { ...records.get('stand', standIds[index]), deleted: true });
      session.editor = withoutDeletedStands(session.editor, records);
    },
    /** The plan's stands if the rules let the work through; else the editor gets the refusal. */
    save() {
      const outcome = commandOf(session.editor.tool)(records, environment);
      if (outcome.type !== 'action') return session.send('refused', { refusal: outcome });
      const after = applyChanges(records, outcome.changes, NOW);
      const violation = findViolation(records, after);
      if (violation) return session.send('refused', { refusal: { type: 'violation', violation } });
      return Object.fromEntries(
        after.all('stand').map(({ number, geometry }) => [number, rounded(geometry)]),
      );
    },
  };
  return session;
}

export const rounded = (outline) => Math.round(areaM2(outline) / 10) * 10;
