/** Lets the page start with no network after one visit. */
export function cacheAppShell(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
