/** Circles of 10, 25 and 100 m². */
export const STEM_PLOT_RADII_M = [1.78, 2.82, 5.64] as const;

/** Not rounded. */
export function toStemsPerHa(stems: number, radiusM: number): number {
  return (stems * 10_000) / (Math.PI * radiusM ** 2);
}
