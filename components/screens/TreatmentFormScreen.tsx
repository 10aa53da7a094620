import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import {
  askTreatmentQuestion,
  isTreatmentQuestion,
} from '@/components/Treatment/ask-treatment-question';
import { CategoryField } from '@/components/Treatment/CategoryField';
import { FollowUpFields, UsualChainButton } from '@/components/Treatment/FollowUpFields';
import { PlannedYearField } from '@/components/Treatment/PlannedYearField';
import { RemovalField } from '@/components/Treatment/RemovalField';
import { ShareFields } from '@/components/Treatment/ShareFields';
import { changedFields } from '@/domain/commands/command';
import {
  deleteTreatment,
  saveTreatment,
  type TreatmentInput,
} from '@/domain/commands/save-treatment';
import {
  initialTreatmentValues,
  treatmentFormSchema,
  type TreatmentFormValues,
} from '@/domain/forms/treatment-form';
import { shareTotal } from '@/domain/rules/treatment-rules';
import { shareHolders, type Shares } from '@/domain/rules/treatment-shares';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Stand } from '@/domain/schema/stand';
import { PRIORITIES, SEASONS, type Treatment } from '@/domain/schema/treatment';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useIsRemovedByMe } from '@/hooks/useIsRemovedByMe';
import { useChildren, useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { nameInStand } from '@/utils/describe-draft';

import { GoneScreen } from './GoneScreen';

interface Props {
  readonly stand: Stand;
  readonly treatment?: Treatment;
}

function TreatmentForm({ stand, treatment }: Props): ReactElement {
  const texts = useTexts();
  const { terms, treatments, common } = texts;
  const onStand = useChildren('treatment', stand.id);
  const isRemoved = useIsRemovedByMe('treatment', treatment?.id);
  const others = byUrgency(onStand.filter((other) => other.id !== treatment?.id));
  const { form, title, initial, problem, submit, save } = useDraftForm<TreatmentFormValues>({
    href: treatment ? `/treatment?id=${treatment.id}` : `/treatment?standId=${stand.id}`,
    title: (each) => nameInStand(each.terms.entities.treatment, stand, each),
    schema: treatmentFormSchema,
    initial: initialTreatmentValues(treatment, others),
    recordIds: onStand.map((each) => each.id),
    yielding: ['otherShares'],
  });

  const [isApart, setApart] = useState(
    () => form.getValues('areaSharePct') !== initial.areaSharePct,
  );
  const asksPlacement = !treatment && !isApart && shareTotal(shareHolders(others)) >= 100;

  async function saveOrAsk(input: TreatmentInput): Promise<void> {
    const outcome = await save(saveTreatment(input));
    if (!isTreatmentQuestion(outcome)) return;
    const agreed = await askTreatmentQuestion(outcome, input, texts);
    if (agreed) await saveOrAsk(agreed);
  }

  const onSave = submit(({ otherShares, ...values }) =>
    saveOrAsk({
      ...(treatment && !isRemoved
        ? { id: treatment.id, values: changedFields(initial, values) }
        : { values: { ...values, standId: stand.id } }),
      otherShares: changedFields(initial.otherShares ?? {}, otherShares) as Shares,
      placement: isApart ? 'apart' : undefined,
    }),
  );

  return (
    <FormScreen
      title={title}
      form={form}
      problem={problem}
      onSave={onSave}
      onDelete={
        treatment && !isRemoved
          ? () => save(deleteTreatment(treatment.id), common.deleted)
          : undefined
      }
    >
      {isRemoved && <Notice tone="warning" text={texts.drafts.treatmentRemoved} />}
      <Card>
        <CategoryField />
        <UsualChainButton />
        <ChoiceField
          name="season"
          label={terms.fields.season}
          choices={SEASONS.map((value) => ({ value, label: terms.seasons[value] }))}
        />
      </Card>
      <Card>
        <PlannedYearField />
        <ChoiceField
          name="priority"
          label={terms.fields.priority}
          choices={PRIORITIES.map((value) => ({ value, label: treatments.priorities[value] }))}
        />
      </Card>
      <Card>
        <ShareFields others={others} onApart={asksPlacement ? () => setApart(true) : undefined} />
        <RemovalField stand={stand} showsWood={!asksPlacement} />
      </Card>
      <FollowUpFields />
      <Card>
        <TextField name="comment" label={terms.fields.comment} multiline />
      </Card>
    </FormScreen>
  );
}

export function TreatmentFormScreen(): ReactElement {
  const { id, standId } = useLocalSearchParams<{ id?: string; standId?: string }>();
  const treatment = useRecordEvenIfDeleted('treatment', id);
  const stand = useRecordEvenIfDeleted('stand', treatment?.standId ?? standId);
  if (!stand) return <GoneScreen />;
  return <TreatmentForm key={id ?? standId} stand={stand} treatment={treatment} />;
}
