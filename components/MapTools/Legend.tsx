import countBy from 'lodash/countBy';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useConflictedStandIds } from '@/hooks/useConflicts';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { changeSetting, useSettingsStore } from '@/store/SettingsStore';
import { colorKeyOf, colorOf, describeColorKey, PALETTES, type ColorBy } from '@/utils/stand-look';

import { LayerChips } from './LayerChips';
import { LineLegend } from './LineLegend';
import { MapPanel } from './MapPanel';
import { Swatch } from './Swatch';

/** Explains the colours that the plan uses, with how many stands have each. */
export function Legend({ onClose }: { readonly onClose: () => void }): ReactElement {
  const texts = useTexts();
  const { map, terms, common } = texts;
  const colorBy = useSettingsStore((settings) => settings.colorStandsBy);
  const counts = useRecords((records) =>
    countBy(records.all('stand'), (stand) => colorKeyOf(stand, colorBy, records)),
  );
  const conflicts = useConflictedStandIds().size;
  useBackButton(onClose);

  const labels = { ...terms.fields, treatment: terms.entities.treatment };
  const keys = union(Object.keys(PALETTES[colorBy]), Object.keys(counts));
  return (
    <MapPanel label={map.legend}>
      <View style={styles.header}>
        <View style={styles.choices}>
          <LayerChips />
          <Labelled label={map.colourBy}>
            <Chips
              label={map.colourBy}
              choices={(Object.keys(PALETTES) as ColorBy[]).map((value) => ({
                value,
                label: labels[value],
              }))}
              selected={[colorBy]}
              onPress={(value) => changeSetting('colorStandsBy', value)}
            />
          </Labelled>
        </View>
        <RoundButton look="grey" icon="close" label={common.close} onPress={onClose} />
      </View>
      <Inline>
        {keys
          .filter((key) => counts[key])
          .map((key) => (
            <Swatch key={key} color={colorOf(key, colorBy)} style={styles.entry}>
              {describeColorKey(key, texts)} <AppText variant="secondary">({counts[key]})</AppText>
            </Swatch>
          ))}
        {conflicts > 0 && (
          <Swatch dashed color={colors.destructive} style={styles.entry}>
            {map.inConflict} <AppText variant="secondary">({conflicts})</AppText>
          </Swatch>
        )}
        <LineLegend />
      </Inline>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  choices: { flex: 1, gap: spacing.tight },
  entry: { minWidth: '48%', maxWidth: '100%' },
});
