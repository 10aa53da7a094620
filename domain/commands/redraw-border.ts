import { redrawStretch, type RedrawRefusal } from '@/domain/geometry/redraw';
import type { Position } from '@/domain/schema/polygon';

import { propose, type Command, type RuleRefusal } from './command';
import { moveGround, outlinesById } from './move-ground';
import { standGone } from './stand-gone';

export function redrawBorder(
  standId: string,
  line: readonly Position[],
): Command<RedrawRefusal | RuleRefusal> {
  return (records, environment) => {
    if (!records.get('stand', standId)) return standGone(standId);
    const redrawn = redrawStretch(standId, line, outlinesById(records.all('stand')));
    if (redrawn.type !== 'redrawn') return redrawn;
    return propose('reshape', moveGround(records, redrawn.pieces, environment));
  };
}
