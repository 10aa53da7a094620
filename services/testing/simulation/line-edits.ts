import { drawStand } from '@/domain/commands/draw-stand';
import { addLine, deleteLine, editLine } from '@/domain/commands/edit-line';
import { lineThrough } from '@/domain/geometry/line';
import { clipToProperty } from '@/domain/geometry/property';
import { LINE_KINDS } from '@/domain/schema/plan-line';
import { at, square } from '@/domain/testing/fixtures';

/** Entries for `randomEdit`: lines drawn, changed and deleted, and a stand trimmed to a boundary. */
export function listLineEdits(records, { between, pick }) {
  const place = () => at(between(0, 300), between(0, 300));
  const course = () =>
    lineThrough(
      pick([[place(), place(), place()], square(0, 0, between(200, 280)).coordinates[0]]),
    );
  const trimmed = (outline) => clipToProperty(outline, records.all('planLine'))[0] ?? outline;
  return [
    [null, () => addLine({ kind: pick(['propertyBoundary', 'ditch']), geometry: course() })],
    [null, () => drawStand(trimmed(square(between(0, 200), 190)))],
    ['planLine', ({ id }) => editLine(id, { geometry: course() })],
    ['planLine', ({ id }) => pick([editLine(id, { kind: pick(LINE_KINDS) }), deleteLine(id)])],
  ];
}
