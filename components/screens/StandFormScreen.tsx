import { useLocalSearchParams } from 'expo-router';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { FieldGrid } from '@/components/Form/FieldGrid';
import { FormScreen } from '@/components/Form/FormScreen';
import { TableField } from '@/components/Form/TableField';
import { TextField } from '@/components/Form/TextField';
import { RepeatedNumberNotice } from '@/components/Stand/Form/RepeatedNumberNotice';
import { SpeciesMixFields } from '@/components/Stand/Form/SpeciesMixFields';
import { VolumeNotice } from '@/components/Stand/Form/VolumeNotice';
import { nameOf } from '@/constants/translations/bilingual';
import { changedFields } from '@/domain/commands/command';
import { saveStandForm } from '@/domain/commands/edit-stand';
import {
  formValuesOf,
  mixIn,
  needsScaling,
  standFormSchema,
  totalOf,
  type Percents,
  type StandFormValues,
} from '@/domain/forms/stand-form';
import type { FieldSpec } from '@/domain/schema/field-spec';
import { STAND_FIELDS, STAND_FIGURES, type Stand, type StandFigure } from '@/domain/schema/stand';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { useInventoryCheck } from '@/hooks/useInventoryCheck';
import { useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';

import { GoneScreen } from './GoneScreen';

interface Props {
  readonly stand: Stand;
  /** The field that gets the cursor. */
  readonly focus?: string;
}

const listFigures = (kind: FieldSpec['kind']): StandFigure[] =>
  STAND_FIGURES.filter((name) => STAND_FIELDS[name].kind === kind);

const [CODES, FREE_TEXTS] = partition(
  listFigures('text'),
  (name) => STAND_FIELDS[name].shown === 'main',
);

function StandForm({ stand, focus }: Props): ReactElement {
  const { terms, stands, forms, common } = useTexts();
  const checkFigures = useFigureCheck();
  const checkInventory = useInventoryCheck(stand);
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/stand?id=${stand.id}`,
    title: (each) => each.terms.standNamed(stand.number),
    schema: standFormSchema,
    initial: formValuesOf(stand),
    recordIds: [stand.id],
  });

  const confirmScaling = (percents: Percents): Promise<boolean> =>
    ask({
      title: stands.scaleMixTitle,
      message: stands.mixOff(totalOf(percents)),
      items: mixIn(percents).map(
        ({ species, percent }) =>
          `${nameOf(terms.species, species)} ${percents[species]} → ${common.percent(percent)}`,
      ),
      confirmLabel: stands.scaleAndSave,
      cancelLabel: forms.keepEditing,
    });

  const onSave = submit(async (typed) => {
    const changed = changedFields(initial, typed);
    const values = (await checkFigures(changed)) && (await checkInventory(typed, changed));
    if (!values) return;
    if (needsScaling(values.percents) && !(await confirmScaling(values.percents))) return;
    await save(saveStandForm(stand.id, initial as StandFormValues, values));
  });

  const showInput = (name: StandFigure): ReactElement => (
    <TableField
      key={name}
      name={name}
      placeholder={name === 'siteIndex' ? stands.siteIndexExample : undefined}
      autoFocus={name === focus}
      onSubmit={onSave}
    />
  );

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
          {CODES.map(showInput)}
        </FieldGrid>
        <RepeatedNumberNotice standId={stand.id} />
        <FieldGrid>{listFigures('number').map(showInput)}</FieldGrid>
        <VolumeNotice stand={stand} />
        {listFigures('choice').map(showInput)}
        <FieldGrid>{FREE_TEXTS.map(showInput)}</FieldGrid>
      </Card>
      <SpeciesMixFields autoFocus={focus === 'speciesMix'} onSubmit={onSave} />
    </FormScreen>
  );
}

export function StandFormScreen(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const stand = useRecordEvenIfDeleted('stand', id);
  return stand ? <StandForm key={id} stand={stand} focus={focus} /> : <GoneScreen />;
}
