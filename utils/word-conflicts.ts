import type { Side } from '@/domain/schema/api-level';
import type { ConflictCard } from '@/domain/sync/conflicts/cards';
import type { Comparison } from '@/domain/sync/conflicts/compare';
import type { Consequence } from '@/domain/sync/conflicts/resolution-draft';

import { wordViolation } from './describe-refusal';
import { recordName, wordDifferences, type Wording } from './word-changes';

export function wordCause(
  { cause, kind }: ConflictCard,
  comparisons: readonly Comparison[],
  { texts, format }: Wording,
  olderSide?: Side,
): string {
  const { causes, refusedAs, mustUpdate } = texts.sync;
  if (!cause) return causes.unknown;
  if (cause.reason === 'forbidden') return causes.forbidden;
  // The app checks with the server's own schemas, so the two disagree only across releases.
  if (kind === 'failed' && olderSide && ['invalid', 'rule'].includes(cause.reason))
    return mustUpdate[olderSide];
  if (kind === 'failed') return refusedAs(cause.message);
  if (cause.violation) return wordViolation(cause.violation, texts, format);
  if (cause.reason !== 'stale') return refusedAs(cause.message);
  return comparisons.some((each) => each.deletedOnServer) ? causes.deleted : causes.stale;
}

function wordMine({ mine, server, fields }: Comparison, wording: Wording): string {
  const { verbs } = wording.texts.sync;
  if (mine && server) return wordDifferences(fields, [server, mine], wording);
  return mine ? verbs.added : verbs.deleted;
}

export function wordConsequence(consequence: Consequence, wording: Wording): string {
  const { consequences: words } = wording.texts.sync;
  const name = recordName(consequence.entity, consequence.id, wording);
  const changed = (field: string, from: number, to: number): string =>
    `${name}: ${wordDifferences([field], [{ [field]: from }, { [field]: to }], wording)}`;
  switch (consequence.type) {
    case 'restore':
    case 'remove':
      return words[consequence.type](name);
    case 'move':
      return words.move(name, recordName('stand', consequence.standId, wording));
    case 'lowerShare':
      return changed('areaSharePct', consequence.fromPct, consequence.toPct);
    case 'trim':
      return changed('areaHa', consequence.fromHa, consequence.toHa);
    case 'join':
      return words.join(`${name}: ${wordMine(consequence.comparison, wording)}`);
  }
}
