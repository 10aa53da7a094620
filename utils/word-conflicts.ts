import lowerFirst from 'lodash/lowerFirst';

import type { Side } from '@/domain/schema/api-level';
import type { ConflictCard } from '@/domain/sync/conflicts/cards';
import type { Comparison } from '@/domain/sync/conflicts/compare';
import type { CardPreview } from '@/domain/sync/conflicts/preview';
import type { Question } from '@/domain/sync/conflicts/resolve';
import { isRestOfSweep } from '@/domain/sync/conflicts/take-apart';
import { findSameWork } from '@/domain/sync/conflicts/work-once';
import type { Consequence } from '@/domain/sync/consequence';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf } from '@/domain/sync/queued-action';

import { UNKNOWN } from './create-format';
import { listShownFields, nameField } from './describe-field';
import { wordOverlapArea, wordViolation } from './describe-refusal';
import { recordName, wordDifferences, wordValue, type Wording } from './word-changes';
import { wordProblem } from './word-problem';

/** Who last changed the server's copy of what the card disputes. */
function findColleague({ actions }: ConflictCard, view: LocalView): string | undefined {
  const disputed = changesOf(actions).flatMap(({ entity, entityId, refusal }) => {
    const above = view.records
      .ancestors(entity, entityId)
      .map((each) => view.copy.getEvenIfDeleted(each.entity, each.record.id));
    const own =
      refusal?.reason === 'stale' ? view.copy.getEvenIfDeleted(entity, entityId) : undefined;
    return [...above.filter((record) => record?.deleted), own];
  });
  return disputed.find((record) => record?.updatedBy)?.updatedBy ?? undefined;
}

/** A restored server's lost records are at version 0. */
function buildsOnLostWork({ actions }: ConflictCard, view: LocalView): boolean {
  const myOwn = new Set(
    changesOf(actions).flatMap(({ entityId, before }) => (before ? [] : entityId)),
  );
  return changesOf(actions).some(({ entity, entityId }) =>
    [{ entity, record: { id: entityId } }, ...view.records.ancestors(entity, entityId)].some(
      (each) =>
        !myOwn.has(each.record.id) &&
        view.copy.getEvenIfDeleted(each.entity, each.record.id)?.version === 0,
    ),
  );
}

/** Why a card that waits for a choice is there. */
export function wordConflict(
  card: ConflictCard,
  { comparisons, heir }: CardPreview,
  view: LocalView,
  { texts, format }: Wording,
): string {
  const { causes, someoneElse } = texts.conflicts;
  const who = findColleague(card, view) ?? someoneElse;
  if (isRestOfSweep(card)) {
    const numbers = changesOf(card.actions).map(
      ({ entityId }) => view.records.getEvenIfDeleted('stand', entityId)?.number ?? UNKNOWN,
    );
    return texts.work.changedMeanwhile(numbers.join(', '));
  }
  if (heir) {
    const word = heir.isMerged ? causes.merged : causes.replaced;
    return word(heir.gone.updatedBy ?? someoneElse, heir.gone.number, heir.stand.number);
  }
  if (card.actions.some(({ origin }) => origin)) {
    if (buildsOnLostWork(card, view)) return texts.restores.lacking;
    if (card.cause?.reason === 'stale') return texts.restores.clash;
  }
  const [sameWork] = findSameWork(card.actions, view.copy).values();
  if (sameWork) return texts.work.markedByBoth(sameWork.updatedBy ?? someoneElse);
  if (!card.cause) return causes.unknown;
  const { violation, reason, message } = card.cause;
  if (violation?.rule === 'overlap') {
    const mine = view.records.getEvenIfDeleted('stand', violation.entityId)?.number ?? UNKNOWN;
    const by = view.copy.get('stand', violation.otherId)?.updatedBy ?? undefined;
    return causes.overlap(
      mine,
      violation.otherNumber,
      by,
      wordOverlapArea(violation.overlapHa, format),
    );
  }
  if (violation?.rule === 'parentMissing' && who !== someoneElse) return causes.deleted(who);
  if (violation) return wordViolation(violation, texts, format);
  if (reason !== 'stale') return texts.sync.refusedAs(wordProblem(message, texts));
  return (comparisons.some((each) => each.deletedOnServer) ? causes.deleted : causes.stale)(who);
}

export function wordFailure(
  { cause }: ConflictCard,
  { texts, format }: Wording,
  olderSide?: Side,
): string {
  if (!cause) return texts.conflicts.causes.unknown;
  if (cause.reason === 'forbidden') return texts.conflicts.causes.forbidden;
  // The app checks with the server's own schemas, so the two disagree only across releases.
  if (olderSide && ['invalid', 'rule'].includes(cause.reason))
    return texts.sync.mustUpdate[olderSide];
  if (cause.violation) return wordViolation(cause.violation, texts, format);
  return texts.sync.refusedAs(wordProblem(cause.message, texts));
}

function wordMine({ mine, server, fields }: Comparison, wording: Wording): string {
  const { verbs } = wording.texts.sync;
  if (mine && server) return wordDifferences(fields, [server, mine], wording);
  return mine ? verbs.added : verbs.deleted;
}

export function wordConsequence(consequence: Consequence, wording: Wording): string {
  const { consequences: words } = wording.texts.conflicts;
  const name = recordName(consequence.entity, consequence.id, wording);
  switch (consequence.type) {
    case 'restore':
    case 'remove':
    case 'review':
      return words[consequence.type](name);
    case 'move':
    case 'staysIn':
      return words[consequence.type](name, recordName('stand', consequence.standId, wording));
    case 'renumber':
      return words.renumber(consequence.from, consequence.to);
    case 'set':
    case 'loseTheirs': {
      const { type, from, to } = consequence;
      const changes = wordDifferences(Object.keys({ ...from, ...to }), [from, to], wording);
      return type === 'set' ? `${name}: ${changes}` : words.loseTheirs(name, changes);
    }
    case 'loseMine': {
      const { values } = consequence;
      const worded = listShownFields(Object.keys(values)).map(
        (field) =>
          `${lowerFirst(nameField(field, wording.texts))} ${wordValue(field, values, wording)}`,
      );
      return words.loseMine(name, worded.join(', '));
    }
    case 'join':
      return words.join(`${name}: ${wordMine(consequence.comparison, wording)}`);
  }
}

export function wordQuestion({ consequences, volumes }: Question, wording: Wording): string[] {
  const { texts, format } = wording;
  const lines = consequences.map((consequence) => wordConsequence(consequence, wording));
  if (!volumes) return lines;
  const [from, to] = [volumes.server, volumes.mine].map(format.count);
  return [...lines, texts.conflicts.consequences.volume(from, to)];
}
