import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import { DATED_FIGURES, forecastFigures } from '@/domain/rules/figures-this-year';
import { readProductiveHa } from '@/domain/rules/productive-area';
import type { Stand } from '@/domain/schema/stand';
import { markForReview } from '@/domain/sync/crossed-work';
import { changesOf, firstValues, lastValues, type QueuedAction } from '@/domain/sync/queued-action';
import type { ResolutionDraft } from './resolution-draft';

/**
 * My age, height and volume describe the inventory year that I saw. Under a later one, set by a
 * colleague, they would pass for that year's, so they are brought forward to it.
 */
export function fitFiguresToYear(draft: ResolutionDraft, actions: readonly QueuedAction[]): void {
  const result = draft.result();
  const changesById = groupBy(changesOf(actions), 'entityId');
  for (const { entity, entityId, payload } of draft.changes) {
    const stand = entity === 'stand' && result.get(entity, entityId);
    const changes = changesById[entityId] ?? [];
    const typed = lastValues(changes);
    const names = DATED_FIGURES.filter(
      (name) => typeof typed[name] === 'number' && typed[name] === payload?.[name],
    );
    if (!stand || names.length === 0) continue;
    const seen: Stand = { ...stand, ...firstValues(changes, 'serverBefore'), ...typed };
    const [myYear, year] = [seen.inventoryYear, stand.inventoryYear];
    if (!myYear || !year || myYear === year) continue;

    const productiveHa = readProductiveHa(result, stand);
    const { figures } = forecastFigures(seen, productiveHa, year, pick(stand, 'growthM3ha'));
    if (myYear < year && names.every((name) => typeof figures[name] === 'number'))
      draft.set(entity, stand, pick(figures, names));
    else draft.adjust(markForReview(stand));
  }
}
