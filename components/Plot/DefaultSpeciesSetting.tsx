import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { AppText } from '@/components/Text/AppText';
import { speciesColors } from '@/constants/theme';
import { SPECIES, type Species } from '@/domain/schema/species';
import { useTexts } from '@/hooks/useTexts';
import { changeSetting, useSettingsStore } from '@/store/SettingsStore';

function toggle(species: Species): Promise<void> {
  const chosen = xor(useSettingsStore.getState().defaultSpecies, [species]);
  return changeSetting(
    'defaultSpecies',
    SPECIES.filter((each) => chosen.includes(each)),
  );
}

export function DefaultSpeciesSetting(): ReactElement {
  const { terms, plots } = useTexts();
  const chosen = useSettingsStore((settings) => settings.defaultSpecies);
  return (
    <Card>
      <Labelled label={plots.defaultSpecies}>
        <Chips
          multiple
          label={plots.defaultSpecies}
          choices={SPECIES.map((value) => ({
            value,
            label: terms.species[value],
            color: speciesColors[value],
          }))}
          selected={chosen}
          onPress={toggle}
        />
      </Labelled>
      <AppText variant="secondary">{plots.defaultSpeciesHelp}</AppText>
    </Card>
  );
}
