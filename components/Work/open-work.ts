import type { FieldValues } from 'react-hook-form';

import { splitOffPart, type SeenTreatment, type WorkedPart } from '@/domain/commands/carry-out';
import type { Editor } from '@/domain/editor/editor';
import { findLineFor } from '@/domain/editor/tools/work-part';
import type { Ground } from '@/domain/forms/work-form';
import { buildProposalKey } from '@/domain/rules/completed-work';
import { readProductiveHa } from '@/domain/rules/productive-area';
import type { Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';
import { currentRecords } from '@/hooks/useRecords';
import { useDraftStore } from '@/store/DraftStore';
import { editorDraftKey } from '@/store/EditorStore';

export type WorkParams = {
  standId: string;
  id?: string;
  category?: string;
  /** A point in the part, whose line the map's open tool holds. */
  part?: string;
};

/** With the category, an old draft is not taken for the step that the treatment has moved on to. */
export function buildWorkHref(standId: string, treatment?: Treatment): string {
  const proposal = treatment
    ? `&id=${treatment.id}&category=${encodeURIComponent(treatment.category)}`
    : '';
  return `/carry-out?standId=${standId}${proposal}`;
}

/** The plan as it was when the form opened, so that a sync cannot change the work under it. */
export interface OpenedWork {
  readonly href: string;
  readonly stand: Stand;
  readonly ground: Ground;
  readonly proposal?: SeenTreatment;
  readonly part?: WorkedPart;
  readonly typed?: FieldValues;
}

/** Undefined if the stand, the proposal or the part's line is gone. */
export function openWork({
  standId,
  id,
  category,
  part: point,
}: WorkParams): OpenedWork | undefined {
  const records = currentRecords();
  const stand = records.get('stand', standId);
  const treatment = id ? records.get('treatment', id) : undefined;
  if (!stand || treatment?.category !== category) return undefined;
  const href = buildWorkHref(standId, treatment);
  const proposal = treatment && { treatment, key: buildProposalKey(records, treatment) };
  const measure = (each: Stand, plan = records): Ground => ({
    stand: each,
    productiveHa: readProductiveHa(plan, each),
  });
  if (!point) return { href, stand, proposal, ground: measure(stand) };

  // The draft, since after a restart the map may not have taken the tool up yet.
  const draft = useDraftStore.getState().drafts[editorDraftKey(records.planId)];
  const drawn = findLineFor(href, (draft?.content as Editor | undefined)?.tool);
  if (!drawn) return undefined;
  const part = { line: drawn.line, at: point.split(',').map(Number) as Position };
  let count = 0;
  const divided = splitOffPart(records, stand, part, () => `preview ${count++}`);
  if ('type' in divided) return undefined;
  const ground = measure(divided.part, divided.records);
  return {
    href: `${href}&part=${point}`,
    stand,
    proposal,
    ground,
    part,
    typed: drawn.form?.values,
  };
}
