import { useEffect } from 'react';

import { useLanguage } from './useTexts';

/** Screen readers choose their voice by the page's language. */
export function usePageLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
