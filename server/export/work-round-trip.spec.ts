import fc from 'fast-check';

import { undo } from '@/domain/commands/undo';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import { shareTotal } from '@/domain/rules/treatment-rules';
import { buildAction } from '@/domain/sync/build-action';
import { LocalView } from '@/domain/sync/local-view';
import { NOW, rowOfStands } from '@/domain/testing/fixtures';
import { seededRandom } from '@/server/demo/seeded-random';
import { importPlan } from '@/server/import/import-plan';
import { readGeoJson } from '@/server/import/read-geojson';
import { comparablePlan } from '@/server/testing/comparable-plan';
import { randomEdit } from '@/services/testing/simulation/planner';

import { exportGeoJson } from './export-geojson';

/** With an empty field the same as one left out, and no times. */
function treeOf(id, entries) {
  const records = new PlanRecords(id);
  const tidy = (key, value) => (key === 'updatedAt' ? undefined : (value ?? undefined));
  records.putAll(
    JSON.parse(
      JSON.stringify(
        entries.filter(({ record }) => !record.deleted),
        tidy,
      ),
    ),
  );
  return comparablePlan({ plan: { id }, records });
}

it('keeps both treatment rules, undoes, and exports an equal plan, after any edits', async () => {
  const reached = new Set();
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const random = seededRandom(seed);
    const environment = { newId: random.id, now: () => NOW };
    const { id, entries } = rowOfStands(2, random.id);
    let records = new PlanRecords(id);
    records.putAll(entries);

    /** The plan after a command that the device accepts. */
    function run(command, before) {
      const view = new LocalView(id);
      view.rebase(
        before.everyEntry().map((entry) => ({
          ...entry,
          record: { ...entry.record, version: 1 },
          foreignVersion: 0,
        })),
        [],
      );
      const proposed = command(view.records, environment);
      const { action } =
        proposed.type === 'action' ? buildAction(view, proposed, { seq: 1, environment }) : {};
      return action && { action, after: applyChanges(view.records, action.changes, NOW) };
    }

    for (let step = 0; step < 50; step++) {
      const chosen = randomEdit(records, random);
      const saved = chosen && run(chosen.command, records);
      if (!saved) continue;
      const { after: undone } = run(undo(saved.action), saved.after) ?? saved;
      expect(treeOf(id, undone.everyEntry())).toEqual(treeOf(id, records.everyEntry()));
      records = saved.after;
      reached.add(saved.action.kind);
      for (const stand of records.all('stand')) {
        const held = records.children('treatment', stand.id);
        expect(shareTotal(held)).toBeLessThanOrEqual(100);
        const noAction = held.find(({ category }) => category === 'noAction');
        if (noAction) expect([held.length, noAction.followUps ?? []]).toEqual([1, []]);
      }
    }
    const stands = records.all('stand');
    if (stands.length === 0) return;
    const again = await importPlan(readGeoJson(exportGeoJson({ plan: { id }, records, stands })));
    expect(treeOf(again.id, again.entries)).toEqual(treeOf(id, records.everyEntry()));
  });
  await fc.assert(property, { seed: 16, numRuns: 25, endOnFailure: true });
  expect([...reached]).toEqual(expect.arrayContaining(['splitOffWork', 'bringForward', 'merge']));
});
