import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Row } from '@/components/Card/Row';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { FieldGrid } from '@/components/Form/FieldGrid';
import { NumberField } from '@/components/Form/NumberField';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, sizes, spacing } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { suggestFollowUp } from '@/domain/rules/join-chains';
import { removesWood, USUAL_CHAIN, type Step } from '@/domain/rules/treatment-steps';
import {
  FOLLOW_UP_FIELDS,
  MOST_FOLLOW_UPS,
  SEASONS,
  WORK_CATEGORIES,
  type FollowUp,
} from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';
import { nameStep } from '@/utils/describe-treatment';

import { CategoryDisc } from './CategoryDisc';
import { CategoryField } from './CategoryField';

function useFollowUps(): [FollowUp[], (followUps: readonly FollowUp[]) => void] {
  const { setValue } = useFormContext();
  const followUps = useWatch({ name: 'followUps' });
  return [followUps, (next) => setValue('followUps', next, { shouldValidate: true })];
}

/** The steps may be half typed. */
function useNameOfStep(): (step: FollowUp) => string {
  const texts = useTexts();
  const plannedYear = useWatch({ name: 'plannedYear' });
  return (step) => {
    const yearsAfter = typeof step.yearsAfter === 'number' ? step.yearsAfter : 0;
    const year = typeof plannedYear === 'number' ? plannedYear + yearsAfter : null;
    return nameStep({ ...step, yearsAfter, year } as Step, texts);
  };
}

/** Right under the categories: the offer of the usual chain, and then what the chain holds. */
export function UsualChainButton(): ReactElement | null {
  const { treatments } = useTexts();
  const category = useWatch({ name: 'category' });
  const nameOfStep = useNameOfStep();
  const [followUps, setFollowUps] = useFollowUps();
  if (category === 'noAction') return null;
  if (followUps.length > 0) {
    const names = followUps.map((step) => `→ ${nameOfStep(step)}`);
    return <AppText variant="secondary">{names.join(' ')}</AppText>;
  }
  if (category !== 'finalFelling') return null;
  return (
    <Button
      tone="tinted"
      icon="add"
      label={treatments.addUsualChain}
      onPress={() => setFollowUps(USUAL_CHAIN)}
    />
  );
}

function StepFields({ index, step }: { index: number; step: FollowUp }): ReactElement {
  const { terms, treatments } = useTexts();
  const path = `followUps.${index}.`;
  return (
    <>
      <FieldGrid>
        <NumberField
          name={`${path}yearsAfter`}
          label={treatments.yearsAfter}
          spec={FOLLOW_UP_FIELDS.yearsAfter}
        />
        {removesWood(step.category) ? (
          <NumberField
            name={`${path}removalPct`}
            label={terms.fields.removalPct}
            spec={FOLLOW_UP_FIELDS.removalPct}
          />
        ) : null}
      </FieldGrid>
      <CategoryField path={path} offered={WORK_CATEGORIES} />
      <ChoiceField
        name={`${path}season`}
        label={terms.fields.season}
        choices={SEASONS.map((value) => ({ value, label: terms.seasons[value] }))}
      />
    </>
  );
}

/** One line for each later step, which opens into its fields. */
export function FollowUpFields(): ReactElement | null {
  const { terms, treatments } = useTexts();
  const category = useWatch({ name: 'category' });
  const nameOfStep = useNameOfStep();
  const [followUps, setFollowUps] = useFollowUps();
  const errors = useFormState().errors.followUps as unknown[] | undefined;
  const [openIndex, setOpenIndex] = useState<number>();
  if (!category || category === 'noAction') return null;

  function add(): void {
    setFollowUps([...followUps, suggestFollowUp(category, followUps)]);
    setOpenIndex(followUps.length);
  }
  function remove(index: number): void {
    setOpenIndex(undefined);
    setFollowUps(followUps.filter((_, each) => each !== index));
  }

  return (
    <Card>
      <AppText variant="card" role="heading">
        {terms.fields.followUps}
      </AppText>
      <AppText variant="secondary">{treatments.followUpsHint}</AppText>
      {followUps.map((step, index) => {
        const isOpen = index === openIndex || !!errors?.[index];
        return (
          <View key={index} style={styles.step}>
            <Row
              leading={<CategoryDisc category={step.category} />}
              label={nameOfStep(step)}
              detail={step.season === 'any' ? undefined : nameOf(terms.seasons, step.season)}
              trailing={
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />
              }
              onPress={() => setOpenIndex(isOpen ? undefined : index)}
            />
            {isOpen && <StepFields index={index} step={step} />}
            {isOpen && (
              <Button
                tone="dangerText"
                label={treatments.removeFollowUp}
                onPress={() => remove(index)}
              />
            )}
          </View>
        );
      })}
      {followUps.length < MOST_FOLLOW_UPS && (
        <Button tone="tinted" icon="add" label={treatments.addFollowUp} onPress={add} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.gap, borderTopWidth: 1, borderTopColor: colors.divider },
});
