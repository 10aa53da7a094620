/** How a request shares the server with others. */
export interface Pace {
  /** Called between steps of the work. The transaction stays open. */
  giveWay(): Promise<void> | void;
  /** Asked after each action. If true, the rest get no result and are left to a later call. */
  isTurnOver(): boolean;
}

export const UNHURRIED: Pace = { giveWay: () => undefined, isTurnOver: () => false };
