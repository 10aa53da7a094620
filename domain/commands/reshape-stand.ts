import { areaHa } from '@/domain/geometry/area';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import type { Change } from '@/domain/records/apply-changes';
import { resizedHa } from '@/domain/rules/land-use';
import { propose, upsert, type Command, type RuleRefusal } from './command';
import { followGround } from './follow-ground';
import { resizeRows } from './land-use-changes';
import { standGone } from './stand-gone';

/** New outlines for a stand and the neighbours that followed it, as one action. */
export function reshapeStands(outlines: OutlinesById): Command<RuleRefusal> {
  return (records) => {
    const changes: Change[] = [];
    for (const [standId, geometry] of Object.entries(outlines)) {
      const stand = records.get('stand', standId);
      if (!stand) return standGone(standId);
      changes.push(upsert('stand', standId, { geometry }));

      const rows = records.children('landUseArea', standId);
      changes.push(...resizeRows(rows, resizedHa(rows, areaHa(geometry) - stand.areaHa)));
    }
    return propose('reshape', [...changes, ...followGround(records, outlines)]);
  };
}
