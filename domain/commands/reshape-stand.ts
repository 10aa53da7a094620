import { areaHa } from '@/domain/geometry/area';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import type { Change } from '@/domain/records/apply-changes';
import { productiveRowTaking } from '@/domain/rules/land-use';
import { propose, upsert, type Command, type RuleRefusal } from './command';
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
      const row = productiveRowTaking(rows, areaHa(geometry) - stand.areaHa);
      if (row) changes.push(upsert('landUseArea', row.id, { areaHa: row.areaHa }));
    }
    return propose('reshape', changes);
  };
}
