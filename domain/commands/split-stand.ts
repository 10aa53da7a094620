import { splitPolygon, type SplitRefusal } from '@/domain/geometry/split-polygon';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { Position } from '@/domain/schema/polygon';

import { splitBelongings } from './belongings';
import { copy, propose, upsert, type Command, type RuleRefusal } from './command';
import { standGone } from './stand-gone';

/** The larger part keeps id and number. The other gets the next free number and the same values. */
export function splitStand(
  standId: string,
  line: readonly Position[],
): Command<SplitRefusal | RuleRefusal> {
  return (records, { newId }) => {
    const stand = records.get('stand', standId);
    if (!stand) return standGone(standId);
    const split = splitPolygon(stand.geometry, line);
    if (split.type === 'notSplit') return split;

    const [larger, smaller] = split.parts;
    const parts = [
      { id: standId, geometry: larger },
      { id: newId(), geometry: smaller },
    ];
    return propose('split', [
      upsert('stand', standId, { geometry: larger }),
      copy('stand', stand, parts[1].id, {
        number: nextStandNumber(records.all('stand')),
        geometry: smaller,
        status: stand.status === 'needsReview' ? stand.status : 'inProgress',
      }),
      ...splitBelongings({ records, stand, parts, newId }),
    ]);
  };
}
