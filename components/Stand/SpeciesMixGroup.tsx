import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { SpeciesBar } from '@/components/Plot/SpeciesBar';
import { colors, spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';
import { useTexts } from '@/hooks/useTexts';

import { openStandForm } from './stand-links';

export function SpeciesMixGroup({ stand }: { readonly stand: Stand }): ReactElement {
  const { terms, stands } = useTexts();
  return (
    <Group heading={terms.fields.speciesMix}>
      {stand.speciesMix?.length ? (
        <View style={styles.bar}>
          <SpeciesBar mix={stand.speciesMix} />
        </View>
      ) : (
        <Row label={stands.notRecorded} color={colors.mutedText} />
      )}
      <ActionRow
        icon="create-outline"
        label={stands.editMix}
        onPress={() => openStandForm(stand.id, 'speciesMix')}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.card, paddingBottom: spacing.gap },
});
