/** No tile is larger, so every range that a device asks for holds at least one whole tile. */
export const MAX_TILE_BYTES = 1_000_000;

const SIGNATURES = {
  'image/png': /^\x89PNG/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/webp': /^RIFF[^]{4}WEBP/,
};

/** `head` is the image's first 12 bytes, one character each. */
export function imageTypeOf(head: string): string | undefined {
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(head))?.[0];
}

export function dataUrlOf(base64: string): string {
  return `data:${imageTypeOf(atob(base64.slice(0, 16)))};base64,${base64}`;
}
