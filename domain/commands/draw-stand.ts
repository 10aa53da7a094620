import { areaHa } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { polygonOf, withoutRepeats } from '@/domain/geometry/ring';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { Polygon } from '@/domain/schema/polygon';
import { propose, upsert, type Command } from './command';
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
