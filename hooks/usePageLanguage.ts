/** Only a browser has a page whose language must be declared. */
export function usePageLanguage(): void {}
