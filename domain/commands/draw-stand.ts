import { areaHa } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { polygonOf, withoutRepeats } from '@/domain/geometry/ring';
import { applyChanges } from '@/domain/records/apply-changes';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { Polygon } from '@/domain/schema/polygon';
import { isAction, propose, upsert, type Command } from './command';
import { followGround } from './follow-ground';

/** A new stand with the next free number, all of it productive forest. */
export function drawStand(drawn: Polygon): Command {
  return (records, { newId }) => {
    const standId = newId();
    const geometry = polygonOf(drawn.coordinates.map(withoutRepeats));
    // A faulty outline is to be refused for its fault, not for what follows from it.
    const isSound = !findOutlineFault(geometry);
    return propose('draw', [
      upsert('stand', standId, {
        planId: records.planId,
        number: nextStandNumber(records.all('stand')),
        geometry,
        status: 'unvisited',
      }),
      upsert('landUseArea', newId(), {
        standId,
        class: 'productiveForest',
        areaHa: isSound ? areaHa(geometry) : 0,
      }),
      ...(isSound ? followGround(records, { [standId]: geometry }) : []),
    ]);
  };
}

/** The command's action, with a new stand on each of the outlines as well. */
export function withDrawnStands<Stop extends { type: string }>(
  command: Command<Stop>,
  outlines: readonly Polygon[],
): Command<Stop> {
  return (records, environment) => {
    const outcome = command(records, environment);
    if (!isAction(outcome)) return outcome;
    const changes = [...outcome.changes];
    for (const outline of outlines) {
      const soFar = applyChanges(records, changes, environment.now());
      changes.push(...drawStand(outline)(soFar, environment).changes);
    }
    return { ...outcome, changes };
  };
}
