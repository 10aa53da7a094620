import assert from 'node:assert/strict';

import differenceBy from 'lodash/differenceBy';

import { undo } from '@/domain/commands/undo';
import { cardsOf, holdsOtherWork } from '@/domain/sync/conflicts/cards';
import { previewCard, withPendingOnly } from '@/domain/sync/conflicts/preview';
import { isSweeping } from '@/domain/sync/conflicts/take-apart';
import { changesOf, isRefused } from '@/domain/sync/queued-action';
import { firstIdOf } from '@/domain/sync/restore/attempt-ids';
import { setPlanWanted } from '@/services/replica/held-plans';
import { queueCommand } from '@/services/replica/queue-command';
import { queueDecision, queueUndoChoice } from '@/services/replica/queue-decision';
import { Replica } from '@/services/replica/replica';
import { IDLE, SyncRunner } from '@/services/sync/sync-runner';
import { syncStateOf } from '@/services/sync/sync-state';

import { judgeAgreed, judgeKeepMine, judgeOnlyMyFields, judgeUseServer } from './card-judge';

export const fingerprint = (entries) =>
  entries
    .filter(({ record }) => !record.deleted)
    .map(({ record }) =>
      JSON.stringify(
        Object.entries(record)
          .filter(([, value]) => value !== undefined)
          .sort(([a], [b]) => (a < b ? -1 : 1)),
      ),
    )
    .sort();

/** One user on one device: the app's real queue and runner, with the referee told of each save. */
export async function simulatedDevice({ db, userId, planId, api, environment, referee }) {
  let replica, runner, status, isDeciding;
  const view = () => replica.view(planId);
  const copiesIn =
    ({ copy }) =>
    (entity, id) =>
      copy.getEvenIfDeleted(entity, id);

  const reported = new Set();
  function reportReconciled({ queue, views }) {
    for (const action of queue) {
      if (action.kind !== 'reconcile' || action.state !== 'pending' || action.origin) continue;
      if (!reported.has(action.id)) referee.saved(userId, action, copiesIn(views.get(planId)));
      reported.add(action.id);
    }
  }

  /** The runner itself tries held and undisputed work again, and drops what the server agrees with. */
  function watchHeldWork(opened) {
    let last = opened.queue;
    opened.subscribe(() => {
      const removed = differenceBy(last, opened.queue, 'id');
      const added = differenceBy(opened.queue, last, 'id');
      last = opened.queue;
      const isDropped = added.length === 0 && removed.length > 0 && removed.every(isRefused);
      if (isDropped && !isDeciding && !removed.some(({ origin }) => origin)) {
        judgeAgreed(removed, opened.views.get(planId).copy);
        removed.forEach((action) => referee.withdrawn(action));
      }
      const wasHeld = changesOf(removed).some(({ refusal }) => refusal?.reason === 'forbidden');
      // A recovery also replaces the queue, but with further attempts at the same actions.
      if (added.some(({ id }) => firstIdOf(id) !== id)) return;
      const isTakenApart =
        removed.filter(isRefused).some(isSweeping) && added.length > removed.length;
      if (!(isTakenApart || (wasHeld && added.length === removed.length))) return;
      added.forEach(({ id }) => reported.add(id));
      removed.forEach((action) => referee.withdrawn(action));
      added.forEach((action) => referee.saved(userId, action, copiesIn(opened.views.get(planId))));
    });
  }

  const device = {
    userId,
    view,
    queue: () => replica.queue,
    sent: () => replica.readSent(planId),
    problem: () => status.problem,
    cards: async () => cardsOf(await view(), replica.queue),
    sync: () => runner.syncNow(),
    kill: () => runner?.stop(),
    download: () => setPlanWanted(replica, planId, true),

    async restart() {
      device.kill();
      replica = await Replica.open(db, userId);
      status = IDLE;
      const opened = replica;
      opened.subscribe(() => reportReconciled(opened));
      watchHeldWork(opened);
      runner = new SyncRunner({
        replica,
        api,
        ...environment,
        onStatus: (next) => (status = next),
      });
    },

    /** Opens a form, and answers the function that saves it. */
    async open({ command, entity, id }) {
      const opened = await view();
      const seen = opened.seen(id ? [id] : []);
      const shown = id && copiesIn(opened)(entity, id);
      return async () => {
        const now = await view();
        const gone = id && !now.records.get(entity, id);
        // A form closes on a record that its own user has deleted or discarded.
        if (gone && now.foreignVersionOf(id) === seen[id]) return undefined;
        if (id && !now.records.getEvenIfDeleted(entity, id)) return undefined;
        const { action } = await queueCommand(replica, command, { planId, environment, seen });
        if (action)
          referee.saved(userId, action, (kind, each) =>
            each === id ? shown : copiesIn(now)(kind, each),
          );
        return action;
      };
    },

    undo: async (action) => (await device.open({ command: undo(action) }))(),

    /** Makes a choice, and agrees to whatever it asks. */
    async decide(card, choice) {
      const shown = await view();
      const [screen, base] = [shown.records, withPendingOnly(shown, replica.queue)];
      const preview =
        card.kind === 'conflict' && previewCard(card, shown, replica.queue, environment);
      const answer = (agreed) => {
        isDeciding = true;
        const decision = { card, choice, agreed };
        return queueDecision(replica, decision, environment).finally(() => (isDeciding = false));
      };
      let outcome = await answer();
      const agreed = outcome.question;
      if (agreed) outcome = await answer(agreed);
      if (outcome.type !== 'resolved') return outcome;
      if (choice === 'drop') {
        const named = card.kind === 'failed' || holdsOtherWork(card) ? changesOf(card.actions) : [];
        const namedIds = new Set(named.map(({ entityId }) => entityId));
        judgeUseServer({ namedIds, before: screen, after: shown.records, copy: shown.copy });
      } else if (choice !== 'retry') {
        const after = withPendingOnly(shown, replica.queue).records;
        judgeKeepMine({ preview, question: agreed, before: base.records, after });
      }
      judgeOnlyMyFields(outcome, agreed);
      if (outcome.added.some(({ id }) => reported.has(id))) return outcome;
      outcome.removed.forEach((action) => referee.withdrawn(action));
      const shownCopyOf = copiesIn(await view());
      outcome.added.forEach((action) => referee.saved(userId, action, shownCopyOf));
      return outcome;
    },

    async undoChoice(choice) {
      const outcome = await queueUndoChoice(replica, choice, environment);
      const shownCopyOf = copiesIn(await view());
      outcome.added?.forEach((action) => referee.saved(userId, action, shownCopyOf));
      return outcome;
    },

    async check() {
      const { queue } = replica;
      referee.checkHeld(userId, queue, await device.sent());
      const stored = await (await Replica.open(db, userId)).view(planId);
      assert.deepEqual(
        fingerprint((await view()).records.everyEntry()),
        fingerprint(stored.records.everyEntry()),
        '7: the screen is not what is stored',
      );
      const state = syncStateOf({
        queued: queue.length,
        refused: queue.filter(isRefused).length,
        connected: true,
        failure: status.problem?.failure,
        syncedAt: status.finishedAt,
      });
      assert(state !== 'synced' || queue.length === 0, '9: "Synced" with work left');
      assert.notEqual(status.problem?.failure, 'unauthorized', 'signed out by a fault');
      if (status.problem?.failure === 'storage') assert.equal(status.problem.detail, 'killed');
    },
  };
  await device.restart();
  return device;
}
