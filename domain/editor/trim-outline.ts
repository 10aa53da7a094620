import omit from 'lodash/omit';

import { boxOf } from '@/domain/geometry/box';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import { trimToNeighbours } from '@/domain/geometry/trim';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon } from '@/domain/schema/polygon';

import { withStep, type Editor } from './editor';
import { outlinesIn } from './snap';
import type { Tool } from './tool';

interface Trimming {
  readonly outline: Polygon;
  readonly standId?: string;
  readonly unsaved?: OutlinesById;
  withOutline(left: Polygon): Tool;
}

/** The step that takes from an outline what other stands cover. */
export function trimOutline(editor: Editor, trimming: Trimming, records: PlanRecords): Editor {
  const { outline, standId, unsaved, withOutline } = trimming;
  const others = omit(outlinesIn(boxOf(outline), records, unsaved), standId ?? []);
  const left = trimToNeighbours(outline, Object.values(others));
  return left
    ? withStep(editor, withOutline(left))
    : { ...editor, refusal: { type: 'notTrimmed', reason: 'nothingLeft' } };
}
