/** Makes up to 16 million ids that begin like `seed`, in rising order and the same each time. */
export function deriveIds(seed: string): () => string {
  let count = 0;
  return () => seed.slice(0, 30) + (count++).toString(16).padStart(6, '0');
}
