import { useMemo } from 'react';

import { CATALOGUE, type Language, type Texts } from '@/constants/translations/catalogue';
import { useLanguageStore } from '@/store/LanguageStore';
import { useSettingsStore } from '@/store/SettingsStore';
import { createFormat, type Format } from '@/utils/create-format';

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function useTexts(): Texts {
  return CATALOGUE[useLanguage()];
}

export function useFormat(): Format {
  const language = useLanguage();
  const unitsHa = useSettingsStore((settings) => settings.unitsHa);
  return useMemo(() => createFormat(language, unitsHa), [language, unitsHa]);
}
