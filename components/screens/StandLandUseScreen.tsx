import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { FormScreen } from '@/components/Form/FormScreen';
import { LandUseRowFields } from '@/components/Stand/Form/LandUseRowFields';
import { saveLandUse } from '@/domain/commands/edit-stand';
import {
  fittingAreaHa,
  landUseFormSchema,
  newRowBeside,
  rowsOf,
  totalHaOf,
  type LandUseRow,
} from '@/domain/forms/land-use-form';
import { landUseMismatch } from '@/domain/rules/land-use';
import type { Stand } from '@/domain/schema/stand';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useForestCheck } from '@/hooks/useForestCheck';
import { useChildren, useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { nameInStand } from '@/utils/describe-draft';

import { GoneScreen } from './GoneScreen';

function LandUseForm({ stand }: { readonly stand: Stand }): ReactElement {
  const { stands } = useTexts();
  const format = useFormat();
  const stored = useChildren('landUseArea', stand.id);
  const checkForest = useForestCheck(stand);
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/stand-land-use?id=${stand.id}`,
    title: (texts) => nameInStand(texts.terms.entities.landUseArea, stand, texts),
    schema: landUseFormSchema,
    initial: { rows: rowsOf(stored) },
    recordIds: stored.map((row) => row.id),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const rows: LandUseRow[] = useWatch({ control: form.control, name: 'rows' });
  const onSave = submit(async (values) => {
    const loss = await checkForest(values.rows);
    if (loss) await save(saveLandUse(stand.id, initial.rows as LandUseRow[], values.rows, loss));
  });

  const areas = [format.hectares(totalHaOf(rows)), format.hectares(stand.areaHa)] as const;
  const addsUp = landUseMismatch(stand, [{ areaHa: totalHaOf(rows) }]) === undefined;
  return (
    <FormScreen title={title} form={form} problem={problem} onSave={onSave}>
      {fields.map(({ id }, index) => (
        <LandUseRowFields
          key={id}
          index={index}
          landUseClass={rows[index]?.class ?? ''}
          fittingHa={addsUp ? undefined : fittingAreaHa(stand, rows, index)}
          onFit={(areaHa) =>
            form.setValue(`rows.${index}.areaHa`, areaHa, { shouldValidate: true })
          }
          onRemove={() => remove(index)}
        />
      ))}
      {addsUp ? (
        <Notice tone="info" text={stands.landUseTotal(...areas)} />
      ) : (
        <Notice tone="warning" text={stands.landUseOff(...areas)} />
      )}
      <Button
        tone="tinted"
        icon="add"
        label={stands.addLandUse}
        onPress={() =>
          append(newRowBeside(stand, rows), { focusName: `rows.${rows.length}.areaHa` })
        }
      />
    </FormScreen>
  );
}

export function StandLandUseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stand = useRecordEvenIfDeleted('stand', id);
  return stand ? <LandUseForm key={id} stand={stand} /> : <GoneScreen />;
}
