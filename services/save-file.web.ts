/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

/** Hands a JSON file to the browser's downloads. */
export async function saveJsonFile(name: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return true;
}
