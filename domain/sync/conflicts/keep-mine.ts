import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { Environment } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { compare } from './compare';
import { myChanges } from './my-changes';
import { partiesTo, repair, type RepairContext } from './repairs';
import { ResolutionDraft, type Consequence } from './resolution-draft';

/** Far more than any real clash needs; it only guards against two repairs undoing each other. */
const MAX_REPAIRS = 500;

export interface KeepMineOptions {
  readonly view: LocalView;
  /** The copy under the pending actions only. */
  readonly base: LocalView;
  readonly otherCards: readonly ConflictCard[];
  readonly yielding: RepairContext['yielding'];
  readonly environment: Environment;
}

export interface KeepMinePlan {
  readonly replaced: readonly QueuedAction[];
  readonly changes: readonly Change[];
  readonly consequences: readonly Consequence[];
}

function heirsIn(actions: readonly QueuedAction[]): Map<string, string> {
  const heirs = new Map<string, string>();
  for (const { kind, changes } of actions) {
    const stands = changes.filter((change) => kind === 'merge' && change.entity === 'stand');
    const [gone, kept] = ['delete', 'upsert'].map((op) => stands.find((each) => each.op === op));
    if (gone && kept) heirs.set(gone.entityId, kept.entityId);
  }
  return heirs;
}

/** Repairs the draft until it breaks no rule or no repair helps. Answers the records involved. */
function fit(
  draft: ResolutionDraft,
  context: Omit<RepairContext, 'draft' | 'result'>,
): Set<string> {
  const involved: string[] = [];
  for (let round = 0; round < MAX_REPAIRS; round++) {
    const result = draft.result();
    const violation = findViolation(draft.base, result);
    if (!violation) break;
    involved.push(...partiesTo(violation, result));
    const before = draft.changes;
    repair(violation, { ...context, draft, result });
    if (isEqual(draft.changes, before)) break;
  }
  return new Set([...involved, ...draft.changes.map((change) => change.entityId)]);
}

/**
 * One action that carries the actions' changes onto the server's present records, repaired to fit
 * the rules. A repair that involves another card's record takes that card along.
 */
export function planKeepMine(
  actions: readonly QueuedAction[],
  options: KeepMineOptions,
): KeepMinePlan {
  const { view, base, otherCards, yielding, environment } = options;
  const draft = new ResolutionDraft(base.records, myChanges(actions, view), environment.now());
  const involved = fit(draft, { yielding, environment, heirs: heirsIn(actions) });

  const joined = otherCards.find(
    (card) =>
      !card.waiting && changesOf(card.actions).some(({ entityId }) => involved.has(entityId)),
  );
  if (!joined)
    return { replaced: actions, changes: draft.changes, consequences: draft.consequences };

  const plan = planKeepMine(sortBy([...actions, ...joined.actions], 'seq'), {
    ...options,
    otherCards: otherCards.filter((card) => card !== joined),
  });
  const joins = compare(joined.actions, view).map((comparison): Consequence => ({
    type: 'join',
    entity: comparison.entity,
    id: comparison.id,
    comparison,
  }));
  return { ...plan, consequences: [...joins, ...plan.consequences] };
}
