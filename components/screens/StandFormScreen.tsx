import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { FormScreen } from '@/components/Form/FormScreen';
import { NumberField } from '@/components/Form/NumberField';
import { TextField } from '@/components/Form/TextField';
import type { Choice } from '@/components/Input/Chips';
import { FieldGrid } from '@/components/Stand/Form/FieldGrid';
import { RepeatedNumberNotice } from '@/components/Stand/Form/RepeatedNumberNotice';
import { SpeciesMixFields } from '@/components/Stand/Form/SpeciesMixFields';
import { STAND_FIGURES } from '@/constants/stand-figures';
import { saveStandForm } from '@/domain/commands/edit-stand';
import { speciesMixOf } from '@/domain/rules/species-mix';
import { CUTTING_CLASSES, GOAL_CLASSES, type Stand } from '@/domain/schema/stand';
import {
  formValuesOf,
  needsScaling,
  sharesIn,
  standFormSchema,
  totalOf,
  type Percents,
  type StandFormValues,
} from '@/domain/schema/stand-form';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';

import { GoneScreen } from './GoneScreen';

interface Props {
  readonly stand: Stand;
  /** The field that gets the cursor. */
  readonly focus?: string;
}

/** The known codes, and the stand's own if it comes from a newer server. */
function codeChoices(codes: readonly string[], own?: string | null): Choice<string>[] {
  return [...new Set(own ? [...codes, own] : codes)].map((code) => ({ value: code, label: code }));
}

function StandForm({ stand, focus }: Props): ReactElement {
  const { terms, stands, forms } = useTexts();
  const title = terms.standNamed(stand.number);
  const { form, initial, problem, submit, save } = useDraftForm({
    href: `/stand?id=${stand.id}`,
    title,
    schema: standFormSchema,
    initial: formValuesOf(stand),
    recordIds: [stand.id],
  });

  const confirmScaling = (percents: Percents): Promise<boolean> =>
    ask({
      title: stands.scaleMixTitle,
      message: stands.mixOff(totalOf(percents)),
      items: speciesMixOf(sharesIn(percents)).map(
        ({ species, percent }) =>
          `${terms.species[species]} ${percents[species]} → ${percent}\u00a0%`,
      ),
      confirmLabel: stands.scaleAndSave,
      cancelLabel: forms.keepEditing,
    });

  const onSave = submit(async (values) => {
    if (needsScaling(values.percents) && !(await confirmScaling(values.percents))) return;
    await save(saveStandForm(stand.id, initial as StandFormValues, values));
  });

  return (
    <FormScreen title={title} form={form} problem={problem} onSave={onSave}>
      <Card>
        <FieldGrid>
          <TextField
            name="number"
            label={terms.fields.number}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={onSave}
          />
          <TextField
            name="siteIndex"
            label={terms.fields.siteIndex}
            placeholder={stands.siteIndexExample}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            autoFocus={focus === 'siteIndex'}
            onSubmitEditing={onSave}
          />
        </FieldGrid>
        <RepeatedNumberNotice standId={stand.id} />
        <FieldGrid>
          {STAND_FIGURES.map(({ field, range }) => (
            <NumberField
              key={field}
              name={field}
              label={terms.fields[field]}
              unit={terms.units[field]}
              range={range}
              autoFocus={field === focus}
              onSubmit={onSave}
            />
          ))}
        </FieldGrid>
        <ChoiceField
          optional
          name="cuttingClass"
          label={terms.fields.cuttingClass}
          choices={codeChoices(CUTTING_CLASSES, stand.cuttingClass)}
        />
        <ChoiceField
          optional
          name="goalClass"
          label={terms.fields.goalClass}
          choices={codeChoices(GOAL_CLASSES, stand.goalClass)}
        />
      </Card>
      <SpeciesMixFields autoFocus={focus === 'speciesMix'} onSubmit={onSave} />
    </FormScreen>
  );
}

export function StandFormScreen(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  // Deleted too: a colleague's deletion must not take a half-filled form away.
  const stand = useRecords((records) => records.getEvenIfDeleted('stand', id));
  return stand ? <StandForm key={id} stand={stand} focus={focus} /> : <GoneScreen />;
}
