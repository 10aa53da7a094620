import isEmpty from 'lodash/isEmpty';
import sumBy from 'lodash/sumBy';

import { changedFields, type Environment } from '@/domain/commands/command';
import type { PlanRecords } from '@/domain/records/plan-records';
import { measureVolumeM3, readProductiveHa } from '@/domain/rules/productive-area';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, isRefused, type QueuedAction } from '@/domain/sync/queued-action';
import { cardsOf, standIdOf, type ConflictCard } from './cards';
import type { Comparison } from './compare';
import { findHeir, type Heir } from './heirs';
import { planKeepMine } from './keep-mine';

/** The plan's standing volume in whole m³sk after each choice. */
export interface Volumes {
  readonly mine: number;
  readonly server: number;
}

/** What a card shows. It comes from the same plan that "Keep mine" carries out. */
export interface CardPreview {
  readonly comparisons: readonly Comparison[];
  /** Absent when the choice makes no difference to it. */
  readonly volumes?: Volumes;
  /** Where the ground of a deleted stand that I worked on has gone. */
  readonly heir?: Heir;
}

export function measurePlanVolumeM3(records: PlanRecords): number {
  const volumeM3 = sumBy(records.all('stand'), (stand) => {
    const productiveHa = readProductiveHa(records, stand);
    return measureVolumeM3(stand, productiveHa) ?? 0;
  });
  return roundCleanly(volumeM3, 0);
}

export function compareVolumes(server: PlanRecords, mine: PlanRecords): Volumes | undefined {
  const volumes = { mine: measurePlanVolumeM3(mine), server: measurePlanVolumeM3(server) };
  return volumes.mine === volumes.server ? undefined : volumes;
}

/** The plan as the server will have it once the pending actions have arrived. */
export function withPendingOnly(view: LocalView, queue: readonly QueuedAction[]): LocalView {
  return view.withQueue(queue.filter((action) => !isRefused(action)));
}

export function previewCard(
  card: ConflictCard,
  view: LocalView,
  queue: readonly QueuedAction[],
  environment: Environment,
): CardPreview {
  const base = withPendingOnly(view, queue);
  const plan = planKeepMine(card, { view, base, cards: cardsOf(view, queue), environment });
  const { result } = plan;
  const comparisons = plan.comparisons.map((each) => {
    // A repair may write over a colleague's value too, and then says so itself.
    const after = result.get(each.entity, each.id);
    if (each.theirs !== 'kept' || isEmpty(each.serverBefore)) return each;
    const overruled = changedFields(after ?? {}, each.server as object);
    const kept = Object.entries(each.serverBefore).filter(([field]) => !(field in overruled));
    return { ...each, serverBefore: Object.fromEntries(kept) };
  });
  const standIds = new Set(
    changesOf(card.actions).flatMap((change) => standIdOf(change, view) ?? []),
  );
  const heir = [...standIds].map((id) => findHeir(view.copy, id)).find(Boolean);
  return { comparisons, volumes: compareVolumes(base.records, result), heir };
}
