import type { ReactElement } from 'react';

import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { useLayerChoice } from '@/hooks/useBaseMap';
import { useTexts } from '@/hooks/useTexts';
import { changeSetting } from '@/store/SettingsStore';

/** Shows only when there is more than one base map to choose from. */
export function LayerChips(): ReactElement | null {
  const { baseMap } = useTexts().offlineMaps;
  const { names, chosen } = useLayerChoice();
  if (names.length < 2) return null;
  return (
    <Labelled label={baseMap}>
      <Chips
        label={baseMap}
        choices={names.map((name) => ({ value: name, label: name }))}
        selected={[chosen]}
        onPress={(name) => changeSetting('baseLayer', name)}
      />
    </Labelled>
  );
}
