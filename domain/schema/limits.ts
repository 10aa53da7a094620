/** Sizes past which input is refused. All lie well above what real plans hold. */
export const LIMITS = {
  cornersPerStand: 10_000,
  changesPerRequest: 10_000,
  requestBytes: 16 * 1024 * 1024,
  labelLength: 200,
  textLength: 10_000,
  unknownFields: 20,
  unknownFieldLength: 2_000,
} as const;
