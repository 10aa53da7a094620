import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { Card } from '@/components/Card/Card';
import { FigureTile } from '@/components/Card/FigureTile';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { STAND_FIGURES } from '@/constants/stand-figures';
import { softShadow, spacing } from '@/constants/theme';
import { areaM2 } from '@/domain/geometry/area';
import type { Stand } from '@/domain/schema/stand';
import { selectStand } from '@/hooks/useSelection';
import { useFormat, useTexts } from '@/hooks/useTexts';

import { StatusRow } from './StatusRow';

export function StandSheet({ stand }: { readonly stand: Stand }): ReactElement {
  const { terms, common } = useTexts();
  const format = useFormat();
  return (
    <Card style={styles.sheet}>
      <View style={styles.header}>
        <AppText variant="title" role="heading">
          {terms.standNamed(stand.number)}
        </AppText>
        <AppText style={styles.area}>{format.area(areaM2(stand.geometry))}</AppText>
        <RoundButton
          look="grey"
          icon="close"
          label={common.close}
          onPress={() => selectStand(null)}
        />
      </View>
      <StatusRow stand={stand} />
      <Inline>
        {STAND_FIGURES.map(({ field }) => (
          <FigureTile
            key={field}
            label={terms.fields[field]}
            value={format.number(stand[field])}
            unit={terms.units[field]}
            onPress={() => router.push(`/stand?id=${stand.id}&focus=${field}`)}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    width: '100%',
    maxWidth: 440,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    ...softShadow,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  area: { flex: 1 },
});
