import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { RefusalPill } from '@/components/Sync/RefusalPill';
import { Icon } from '@/components/Text/Icon';
import { treatmentIcons } from '@/constants/icons';
import { colors, radii, sizes, treatmentColors } from '@/constants/theme';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { TreatmentCategory } from '@/domain/schema/treatment';
import { useChildren } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { describeTreatment, nameTreatment } from '@/utils/describe-treatment';

function CategoryDisc({ category }: { readonly category: TreatmentCategory }): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: treatmentColors[category] ?? colors.mutedText }]}>
      <Icon
        name={treatmentIcons[category] ?? 'help'}
        size={sizes.smallIcon}
        color={colors.onDark}
      />
    </View>
  );
}

/** A stand's treatments, the most urgent first. */
export function TreatmentList({ standId }: { readonly standId: string }): ReactElement {
  const texts = useTexts();
  const treatments = byUrgency(useChildren('treatment', standId));
  return (
    <Group heading={texts.treatments.heading}>
      {treatments.map((treatment) => (
        <Row
          key={treatment.id}
          leading={<CategoryDisc category={treatment.category} />}
          label={nameTreatment(treatment, texts)}
          detail={[describeTreatment(treatment, texts), treatment.comment].join('\n').trim()}
          badge={<RefusalPill recordId={treatment.id} />}
          onPress={() => router.navigate(`/treatment?id=${treatment.id}`)}
        />
      ))}
      <Row
        icon="add-circle-outline"
        color={colors.accentText}
        label={texts.treatments.add}
        trailing={null}
        onPress={() => router.navigate(`/treatment?standId=${standId}`)}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 34,
    height: 34,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
