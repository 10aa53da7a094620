import isEmpty from 'lodash/isEmpty';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { Environment } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import type { Consequence } from '@/domain/sync/consequence';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { compare, type Comparison } from './compare';
import { fitMine, type Fitted } from './fit-mine';
import { sumActions, type Mine } from './my-changes';

export interface KeepMineOptions {
  readonly view: LocalView;
  /** The copy under the pending actions only. */
  readonly base: LocalView;
  /** The cards that it may take along. */
  readonly cards: readonly ConflictCard[];
  /** Whether the choice is "Adjust mine to fit". */
  readonly isFitting?: boolean;
  readonly environment: Environment;
}

export interface KeepMinePlan {
  readonly replaced: readonly QueuedAction[];
  /** The planner's own actions behind those. */
  readonly kept: readonly QueuedAction[];
  readonly yielding: Fitted['yielding'];
  readonly changes: readonly Change[];
  /** What the card shows. */
  readonly comparisons: readonly Comparison[];
  /** What the planner is asked about. */
  readonly consequences: readonly Consequence[];
  /** The plan after those changes. */
  readonly result: PlanRecords;
}

/** A card that breaks no rule does not ask whose side gives way, so an earlier answer stands. */
function wasFitted(actions: readonly QueuedAction[]): boolean {
  return (
    actions.some(({ kept, answer }) => kept && answer === 'mine') &&
    !changesOf(actions).some(({ refusal }) => refusal?.violation)
  );
}

function fitAsChosen(
  replaced: readonly QueuedAction[],
  mine: Mine,
  { base: { records }, isFitting, environment }: KeepMineOptions,
): Fitted {
  if (isFitting || wasFitted(replaced)) {
    const fitted = fitMine(mine, records, 'mine', environment);
    // An outline that is wholly covered cannot give way.
    if (isFitting || !findViolation(records, fitted.draft.result())) return fitted;
  }
  return fitMine(mine, records, 'theirs', environment);
}

function listLosses(comparisons: readonly Comparison[]): Consequence[] {
  return comparisons
    .filter(({ theirs, serverBefore }) => theirs === 'lost' && !isEmpty(serverBefore))
    .map(({ entity, id, server, serverBefore: from }) => ({
      type: 'loseTheirs',
      entity,
      id,
      from,
      to: pick(server, Object.keys(from)),
    }));
}

/**
 * One action that carries the card's changes onto the server's present records, repaired to fit
 * the rules. A repair that involves another card's record takes that card along.
 */
export function planKeepMine(
  card: ConflictCard,
  options: KeepMineOptions,
  joined: readonly QueuedAction[] = [],
): KeepMinePlan {
  const { view, base, cards } = options;
  const replaced = sortBy([...card.actions, ...joined], 'seq');
  const mine = sumActions(replaced, base.records);
  const { draft, yielding, involvedIds } = fitAsChosen(replaced, mine, options);
  const next = cards.find(
    ({ id, waiting, actions }) =>
      !waiting &&
      changesOf(actions).some(({ entityId }) => involvedIds.has(entityId)) &&
      !replaced.some((action) => action.id === id),
  );
  if (next) return planKeepMine(card, options, sortBy([...joined, ...next.actions], 'seq'));

  const joinedIds = new Set(
    sumActions(joined, base.records).changes.map(({ entityId }) => entityId),
  );
  const compared = compare(mine, view);
  const [joins, comparisons] = partition(compared, ({ id }) => joinedIds.has(id));
  const consequences = [
    ...joins.map((comparison): Consequence => ({
      type: 'join',
      ...pick(comparison, 'entity', 'id'),
      comparison,
    })),
    ...draft.consequences,
    ...listLosses(compared),
  ];
  const { changes } = draft;
  const result = draft.result();
  return { replaced, kept: mine.actions, yielding, changes, comparisons, consequences, result };
}
