import { areaHa } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { polygonOf, withoutRepeats } from '@/domain/geometry/ring';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { Polygon } from '@/domain/schema/polygon';
import { propose, upsert, type Command } from './command';

/** A new stand with the next free number, all of it productive forest. */
export function drawStand(drawn: Polygon): Command {
  return (records, { newId }) => {
    const standId = newId();
    const geometry = polygonOf(drawn.coordinates.map(withoutRepeats));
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
        // A faulty outline is to be refused for its fault, not for the area that follows from it.
        areaHa: findOutlineFault(geometry) ? 0 : areaHa(geometry),
      }),
    ]);
  };
}
