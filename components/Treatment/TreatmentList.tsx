import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Pill } from '@/components/Card/Pill';
import { Row } from '@/components/Card/Row';
import { Inline } from '@/components/Layout/Inline';
import { RefusalPill } from '@/components/Sync/RefusalPill';
import { AppText } from '@/components/Text/AppText';
import { buildWorkHref } from '@/components/Work/open-work';
import { colors, spacing } from '@/constants/theme';
import { isOverdue, measureSteps } from '@/domain/rules/treatment-steps';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';
import { useProductiveHa } from '@/hooks/useProductiveHa';
import { useChildren, useRecord } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import {
  describeAmounts,
  describeStep,
  describeTreatment,
  nameTreatment,
} from '@/utils/describe-treatment';

import { CategoryDisc } from './CategoryDisc';

interface Props {
  readonly stand: Stand;
  readonly treatment: Treatment;
}

function TreatmentRow({ stand, treatment }: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const [first, ...later] = measureSteps(treatment, stand, useProductiveHa(stand));
  const isWork = treatment.category !== 'noAction';
  const lines = [
    describeTreatment(treatment, texts),
    isWork && describeAmounts(first, texts, format),
    treatment.comment,
  ];
  return (
    <>
      <Row
        leading={<CategoryDisc category={treatment.category} />}
        label={nameTreatment(treatment, texts)}
        detail={lines.filter(Boolean).join('\n')}
        badge={
          <Inline>
            {isOverdue(treatment, new Date().getFullYear()) && (
              <Pill label={texts.treatments.overdue} color={colors.warning} />
            )}
            <RefusalPill recordId={treatment.id} />
          </Inline>
        }
        onPress={() => router.navigate(`/treatment?id=${treatment.id}`)}
      />
      {isWork && (
        <View style={styles.below}>
          {later.map((step, index) => (
            <AppText key={index} variant="secondary">
              → {describeStep(step, texts, format)}
            </AppText>
          ))}
          <Button
            tone="tinted"
            label={texts.work.markCarriedOut}
            onPress={() => router.navigate(buildWorkHref(stand.id, treatment))}
          />
        </View>
      )}
    </>
  );
}

/** A stand's treatments, the most urgent first, each with its later steps. */
export function TreatmentList({ standId }: { readonly standId: string }): ReactElement | null {
  const texts = useTexts();
  const stand = useRecord('stand', standId);
  const treatments = byUrgency(useChildren('treatment', standId));
  if (!stand) return null;
  return (
    <Group heading={texts.treatments.heading}>
      {treatments.map((treatment) => (
        <TreatmentRow key={treatment.id} stand={stand} treatment={treatment} />
      ))}
      <ActionRow
        label={texts.treatments.add}
        onPress={() => router.navigate(`/treatment?standId=${standId}`)}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  // In line with the row's words.
  below: { gap: 4, marginLeft: 46, paddingBottom: spacing.gap },
});
