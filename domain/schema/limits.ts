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

export interface NumberRange {
  readonly min: number;
  readonly max: number;
  /** Most decimals allowed; any number of them when absent. */
  readonly decimals?: number;
}

/** Declared once, for the schemas and for the message beside a form's field. */
export const RANGES = {
  ageYears: { min: 0, max: 1000, decimals: 0 },
  meanHeightM: { min: 0, max: 60 },
  volumeM3ha: { min: 0, max: 2000, decimals: 0 },
  // Eight species at 80 each, so that every valid plot can be applied.
  standBasalAreaM2: { min: 0, max: 640 },
  meanDiameterCm: { min: 0, max: 200 },
  stemsPerHa: { min: 0, max: 200_000, decimals: 0 },
  percent: { min: 0, max: 100, decimals: 0 },
  areaHa: { min: 0, max: 1_000_000, decimals: 2 },
  plannedYear: { min: 1900, max: 2200, decimals: 0 },
  areaSharePct: { min: 1, max: 100, decimals: 0 },
  radiusM: { min: 0.5, max: 100 },
  plotBasalAreaM2: { min: 0, max: 80, decimals: 1 },
  rotationDeg: { min: 0, max: 359, decimals: 0 },
} as const satisfies Record<string, NumberRange>;
