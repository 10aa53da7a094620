import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { CATALOGUE, type Language, type Texts } from '@/constants/translations/catalogue';
import { readFlag, writeFlag } from '@/services/flags';

const languageOf = (code: string | null | undefined): Language => (code === 'sv' ? 'sv' : 'en');

export const useLanguageStore = create<{ readonly language: Language }>(() => ({
  language: languageOf(getLocales()[0]?.languageCode),
}));

/** For code outside components. */
export const currentTexts = (): Texts => CATALOGUE[useLanguageStore.getState().language];

export async function loadLanguage(): Promise<void> {
  const chosen = await readFlag('language');
  if (chosen) useLanguageStore.setState({ language: languageOf(chosen) });
}

export function chooseLanguage(language: Language): Promise<void> {
  useLanguageStore.setState({ language });
  return writeFlag('language', language);
}
