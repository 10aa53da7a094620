import type { ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { spacing } from '@/constants/theme';
import { LANGUAGES } from '@/constants/translations/catalogue';
import { useLanguage, useTexts } from '@/hooks/useTexts';
import { chooseLanguage } from '@/store/LanguageStore';
import { changeSetting, useSettingsStore } from '@/store/SettingsStore';

export function DisplaySettings(): ReactElement {
  const texts = useTexts().settings;
  const language = useLanguage();
  const unitsHa = useSettingsStore((settings) => settings.unitsHa);
  const units = [
    { value: true, label: texts.hectares },
    { value: false, label: texts.squareMetres },
  ];
  return (
    <Group heading={texts.display}>
      <Labelled label={texts.units} style={padded}>
        <Chips
          label={texts.units}
          choices={units}
          selected={[unitsHa]}
          onPress={(value) => changeSetting('unitsHa', value)}
        />
      </Labelled>
      <Labelled label={texts.language} style={padded}>
        <Chips
          label={texts.language}
          choices={LANGUAGES}
          selected={[language]}
          onPress={chooseLanguage}
        />
      </Labelled>
    </Group>
  );
}

const padded = { paddingVertical: spacing.gap };
