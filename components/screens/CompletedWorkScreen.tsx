import { useLocalSearchParams } from 'expo-router';
import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { FieldGrid } from '@/components/Form/FieldGrid';
import { FormScreen } from '@/components/Form/FormScreen';
import { NumberField } from '@/components/Form/NumberField';
import { TableField } from '@/components/Form/TableField';
import { TextField } from '@/components/Form/TextField';
import { CategoryField } from '@/components/Treatment/CategoryField';
import { deleteCompletedWork, editCompletedWork } from '@/domain/commands/carry-out';
import { changedFields } from '@/domain/commands/command';
import { buildPastYearSpec } from '@/domain/forms/work-form';
import {
  completedTreatmentFieldsSchema,
  type CompletedTreatment,
} from '@/domain/schema/completed-treatment';
import type { Payload } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import { WORK_CATEGORIES } from '@/domain/schema/treatment';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { nameInStand } from '@/utils/describe-draft';

import { GoneScreen } from './GoneScreen';

interface Props {
  readonly stand: Stand;
  readonly record: CompletedTreatment;
}

function CompletedWorkForm({ stand, record }: Props): ReactElement {
  const { terms, work, common } = useTexts();
  const yearSpec = buildPastYearSpec(new Date().getFullYear());
  const schema = completedTreatmentFieldsSchema
    .omit({ standId: true, proposalKey: true, recordedAt: true })
    .extend({ year: yearSpec.schema });
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/completed-work?id=${record.id}`,
    title: (each) => nameInStand(each.work.title, stand, each),
    schema,
    initial: mapValues(schema.shape, (_, name) => (record as Payload)[name] ?? null) as object,
    recordIds: [record.id],
  });
  return (
    <FormScreen
      title={title}
      form={form}
      problem={problem}
      onSave={submit((values) =>
        save(editCompletedWork(record.id, changedFields(initial, values))),
      )}
      onDelete={() => save(deleteCompletedWork(record.id), common.deleted)}
    >
      <Notice tone="info" text={work.onlyTheRecord} />
      <Card>
        <FieldGrid>
          <NumberField name="year" label={work.year} spec={yearSpec} />
          <TableField name="areaHa" />
          <TableField name="removedM3" />
        </FieldGrid>
        <TextField name="comment" label={terms.fields.comment} multiline />
      </Card>
      <Card>
        <CategoryField offered={WORK_CATEGORIES} />
      </Card>
    </FormScreen>
  );
}

export function CompletedWorkScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecordEvenIfDeleted('completedTreatment', id);
  const stand = useRecordEvenIfDeleted('stand', record?.standId);
  if (!record || !stand) return <GoneScreen />;
  return <CompletedWorkForm key={id} stand={stand} record={record} />;
}
