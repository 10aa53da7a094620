/** Sizes past which input is refused. All lie well above what real plans hold. */
export const LIMITS = {
  cornersPerStand: 10_000,
  /** A closed line's first corner counts twice. */
  cornersPerLine: 10_000,
  /** Of a stand or a line, from west to east, and from south to north. */
  standWidthKm: 50,
  /** Of all the outlines that one action sets. */
  cornersPerAction: 50_000,
  /** Pairs of edges compared to find one action's overlaps. */
  overlapSteps: 2_000_000,
  changesPerRequest: 10_000,
  requestBytes: 16 * 1024 * 1024,
  /** JSON values and keys, counted before a request is parsed. A corner is three values. */
  valuesPerRequest: 2_000_000,
  valuesPerChange: 100_000,
  keysPerRequest: 500_000,
  keysPerChange: 10_000,
  /** Of the records in an answer, and of those in it that repeat an earlier one. */
  answerBytes: 16 * 1024 * 1024,
  repeatedBytes: 4 * 1024 * 1024,
  labelLength: 200,
  textLength: 10_000,
  unknownFields: 20,
  unknownFieldLength: 2_000,
} as const;
