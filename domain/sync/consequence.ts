import type { Entity, Payload } from '@/domain/schema/entities';

import type { Comparison } from './conflicts/compare';

/** Something that happens to a record beyond what its planner did, and that they are told of. */
export type Consequence = { readonly entity: Entity; readonly id: string } & (
  | { readonly type: 'restore' | 'remove' | 'review' }
  | { readonly type: 'move' | 'staysIn'; readonly standId: string }
  | { readonly type: 'renumber'; readonly from: string; readonly to: string }
  | { readonly type: 'set'; readonly from: Payload; readonly to: Payload }
  /** Values of mine that have no stand left to go on. */
  | { readonly type: 'loseMine'; readonly values: Payload }
  /** A colleague's change to a record that I delete. */
  | { readonly type: 'loseTheirs'; readonly from: Payload; readonly to: Payload }
  /** My change on another card, which this choice keeps too. */
  | { readonly type: 'join'; readonly comparison: Comparison }
);
