import mapValues from 'lodash/mapValues';

import type { OutlinesById } from '@/domain/geometry/shared-border';

import { propose, type Command, type RuleRefusal } from './command';
import { moveGround } from './move-ground';
import { standGone } from './stand-gone';

/** New outlines for a stand and the neighbours that followed it, as one action. */
export function reshapeStands(outlines: OutlinesById): Command<RuleRefusal> {
  return (records, environment) => {
    const goneId = Object.keys(outlines).find((id) => !records.get('stand', id));
    if (goneId) return standGone(goneId);
    const pieces = mapValues(outlines, (outline) => [outline]);
    return propose('reshape', moveGround(records, pieces, environment));
  };
}
