import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { Labelled } from '@/components/Input/Labelled';
import { Inline } from '@/components/Layout/Inline';
import { newNoteHref } from '@/components/Note/NoteList';
import { changedFields } from '@/domain/commands/command';
import { addNote, deleteNote, editNote } from '@/domain/commands/edit-note';
import {
  noteFieldsSchema,
  type Note,
  type NoteFields,
  type NoteTemplate,
} from '@/domain/schema/note';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord, useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';

import { useSettingsStore } from '@/store/SettingsStore';
import { GoneScreen } from './GoneScreen';

const schema = noteFieldsSchema.pick({ text: true, templateId: true });
const targetSchema = noteFieldsSchema.pick({ targetType: true, targetId: true });

interface Props {
  readonly href: string;
  readonly target: Pick<NoteFields, 'targetType' | 'targetId'>;
  readonly existing?: Note;
}

function NoteForm({ href, target, existing }: Props): ReactElement {
  const { terms, notes, common } = useTexts();
  const templates = useSettingsStore((settings) => settings.noteTemplates);
  const stand = useRecord('stand', target.targetId);
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href,
    title({ terms: { entities, standNamed }, notes: { newNote } }) {
      const owner = stand ? standNamed(stand.number) : entities[target.targetType];
      return `${existing ? entities.note : newNote} · ${owner}`;
    },
    schema,
    initial: { text: existing?.text ?? null, templateId: existing?.templateId ?? null },
    recordIds: existing ? [existing.id] : [],
  });
  const onSave = submit((values) =>
    save(
      existing ? editNote(existing.id, changedFields(initial, values)) : addNote(target, values),
    ),
  );

  /** Below what is already written, which must not be lost. */
  function insert({ id, body }: NoteTemplate): void {
    form.setValue('text', [form.getValues('text'), body].filter(Boolean).join('\n'), {
      shouldValidate: true,
    });
    form.setValue('templateId', form.getValues('templateId') ?? id);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      problem={problem}
      onSave={onSave}
      onDelete={existing && (() => save(deleteNote(existing.id), common.deleted))}
    >
      <Card>
        <TextField
          name="text"
          label={terms.fields.text}
          multiline
          numberOfLines={6}
          autoFocus={!existing && templates.length === 0}
        />
        {templates.length > 0 && (
          <Labelled label={notes.insertTemplate}>
            <Inline>
              {templates.map((template) => (
                <Button
                  key={template.id}
                  tone="tinted"
                  label={template.title}
                  onPress={() => insert(template)}
                />
              ))}
            </Inline>
          </Labelled>
        )}
      </Card>
    </FormScreen>
  );
}

export function NoteFormScreen(): ReactElement {
  const { id, ...params } = useLocalSearchParams<{ id?: string }>();
  const existing = useRecordEvenIfDeleted('note', id);
  const target = targetSchema.safeParse(existing ?? params).data;
  if (!target) return <GoneScreen />;
  const href = existing ? `/note?id=${existing.id}` : newNoteHref(target);
  return <NoteForm key={href} href={href} target={target} existing={existing} />;
}
