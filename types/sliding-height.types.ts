export interface SlidingHeight {
  /** For a `SlidingView`. */
  readonly style: object;
  /** May be called from a gesture's worklet. */
  readonly jumpTo: (height: number) => void;
  readonly slideTo: (height: number) => void;
}
