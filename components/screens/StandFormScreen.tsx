import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { NumberField } from '@/components/Form/NumberField';
import { STAND_FIGURES } from '@/constants/stand-figures';
import { changedFields } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { standFieldsSchema, type Stand } from '@/domain/schema/stand';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

const schema = standFieldsSchema.omit({ planId: true, geometry: true }).partial();

function StandForm({
  stand,
  focus,
}: {
  readonly stand: Stand;
  readonly focus?: string;
}): ReactElement {
  const { terms } = useTexts();
  const title = terms.standNamed(stand.number);
  const { form, initial, problem, submit, save } = useDraftForm({
    href: `/stand?id=${stand.id}`,
    title,
    schema,
    initial: Object.fromEntries(STAND_FIGURES.map(({ field }) => [field, stand[field] ?? null])),
    recordIds: [stand.id],
  });
  const onSave = submit((values) => save(editStand(stand.id, changedFields(initial, values))));

  return (
    <FormScreen title={title} form={form} problem={problem} onSave={onSave}>
      <Card>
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
      </Card>
    </FormScreen>
  );
}

export function StandFormScreen(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  // Deleted too: a colleague's deletion must not take a half-filled form away.
  const stand = useRecords((records) => records.find('stand', id));
  return stand ? <StandForm key={id} stand={stand} focus={focus} /> : <GoneScreen />;
}
