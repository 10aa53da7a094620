import type { OutlineFault } from '@/domain/geometry/outline-fault';
import type { Entity, ParentRef } from '@/domain/schema/entities';
import { LIMITS } from '@/domain/schema/limits';
import type { Position } from '@/domain/schema/polygon';

/** A broken rule. `entityId` is the record whose change broke it. */
export type Violation = { readonly entityId: string } & (
  | { readonly rule: 'outline'; readonly fault: OutlineFault; readonly at?: Position }
  | {
      readonly rule: 'overlap';
      readonly otherId: string;
      readonly otherNumber: string;
      readonly overlapHa: number;
      /** The other stands that it has come to overlap, by however little. */
      readonly further?: readonly { readonly number: string; readonly overlapHa: number }[];
      readonly at: Position;
    }
  | { readonly rule: 'outsideSweden' }
  | { readonly rule: 'noAction'; readonly standId: string; readonly otherIds: string[] }
  | { readonly rule: 'noActionFollowed' }
  | { readonly rule: 'recordedTwice'; readonly otherId: string }
  | { readonly rule: 'shareTotal'; readonly standId: string; readonly totalPct: number }
  | { readonly rule: 'parentMissing'; readonly parent: ParentRef }
  | { readonly rule: 'childrenRemain'; readonly children: { entity: Entity; id: string }[] }
);

export function sumOverlapHa({
  overlapHa,
  further = [],
}: Extract<Violation, { rule: 'overlap' }>): number {
  return further.reduce((sum, other) => sum + other.overlapHa, overlapHa);
}

const OUTLINE_MESSAGES: Record<OutlineFault, string> = {
  tooFewCorners: 'The outline needs at least 3 corners',
  tooManyCorners: `The outline has more than ${LIMITS.cornersPerStand} corners`,
  notClosed: 'A ring does not end where it starts',
  selfIntersection: 'The outline crosses or touches itself',
  holeOutside: 'A hole lies outside the outline or inside another hole',
  tooSmall: 'The outline covers less than 1 m²',
  tooWide: `The outline is more than ${LIMITS.standWidthKm} km across`,
  tooIntricate: `The outlines are too intricate to check together; one group may set ${LIMITS.cornersPerAction} corners and compare ${LIMITS.overlapSteps} pairs of edges`,
  outsideSweden: 'The outline is not within Sweden',
};

/** English wording for the API and the operator's commands. */
export function describeViolation(violation: Violation): string {
  switch (violation.rule) {
    case 'outline': {
      const place = violation.at?.map((degrees) => degrees.toFixed(6)).join(', ');
      return OUTLINE_MESSAGES[violation.fault] + (place ? ` (at ${place})` : '');
    }
    case 'overlap':
      return `The outline overlaps stand ${violation.otherNumber} by ${violation.overlapHa.toFixed(3)} ha; the limit is 0.01 ha`;
    case 'outsideSweden':
      return 'The position is not within Sweden';
    case 'noAction':
      return '"No action" cannot stand beside another treatment';
    case 'noActionFollowed':
      return '"No action" cannot have follow-ups';
    case 'recordedTwice':
      return 'The stand holds a record of this work already';
    case 'shareTotal':
      return `The stand's treatments would cover ${violation.totalPct}%; the limit is 100%`;
    case 'parentMissing':
      return `Its ${violation.parent.entity} is deleted or is not in this plan`;
    case 'childrenRemain':
      return `It still holds ${violation.children.length} records that were not deleted with it`;
  }
}
