import { polygon } from './fixtures';

/** Around the fixtures' origin, with every second corner drawn in. Radii are in metres. */
export const star = (corners, outer = 500, inner = 30) =>
  polygon(
    Array.from({ length: corners }, (_, n) => {
      const [angle, radius] = [(2 * Math.PI * n) / corners, n % 2 ? inner : outer];
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }),
  );
