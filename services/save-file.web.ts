/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

/** Hands a file to the browser's downloads. */
export async function saveFile(
  name: string,
  type: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return true;
}
