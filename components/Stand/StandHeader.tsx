import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import { areaM2 } from '@/domain/geometry/area';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Stand } from '@/domain/schema/stand';
import { useConcerns } from '@/hooks/useConcerns';
import { useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { selectStand } from '@/store/SelectionStore';

import { AttentionCount } from './AttentionCount';
import { openStandForm } from './stand-links';
import { StandStepper } from './StandStepper';
import { UrgentTreatment } from './UrgentTreatment';

interface Props {
  readonly stand: Stand;
  /** Fills the header behind its words and buttons, and takes the taps on the words. */
  readonly handle?: ReactNode;
}

export function StandHeader({ stand, handle }: Props): ReactElement {
  const { terms, common, stands } = useTexts();
  const format = useFormat();
  const treatments = useChildren('treatment', stand.id);
  const landUse = useChildren('landUseArea', stand.id);
  const concerns = useConcerns(stand);
  return (
    <>
      <View style={styles.header}>
        {handle}
        <View style={styles.words}>
          <Inline style={styles.title}>
            <AppText
              variant="section"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.number}
            >
              {terms.standNamed(stand.number)}
            </AppText>
            <AppText maxFontSizeMultiplier={1.3}>{format.area(areaM2(stand.geometry))}</AppText>
            {handle && <AttentionCount count={concerns.length} />}
          </Inline>
          <UrgentTreatment ground={{ treatments: byUrgency(treatments), landUse }} />
        </View>
        <RoundButton
          look="grey"
          icon="create-outline"
          label={stands.edit}
          onPress={() => openStandForm(stand.id)}
        />
        <RoundButton
          look="grey"
          icon="close"
          label={common.close}
          onPress={() => selectStand(null)}
        />
      </View>
      <StandStepper standId={stand.id} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.gap,
    paddingTop: 12,
    paddingBottom: 4,
    backgroundColor: colors.card,
  },
  words: { flex: 1, paddingLeft: 2, pointerEvents: 'none' },
  title: { alignItems: 'baseline', columnGap: spacing.tight, rowGap: 0 },
  number: { flexShrink: 1 },
});
