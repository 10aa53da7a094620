import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { noteTemplateSchema } from '@/domain/schema/note';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';
import { useSettingsStore } from '@/store/SettingsStore';
import { deleteTemplate, saveTemplate } from '@/store/template-actions';

const schema = noteTemplateSchema.omit({ id: true });

export function TemplateFormScreen(): ReactElement {
  const { notes, common } = useTexts();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const existing = useSettingsStore((settings) =>
    settings.noteTemplates.find((template) => template.id === id),
  );
  const { form, problem, submit, store } = useDraftForm({
    href: id ? `/template?id=${id}` : '/template',
    title: (texts) => texts.notes.template,
    schema,
    initial: { title: existing?.title ?? null, body: existing?.body ?? null },
    recordIds: [],
  });

  async function onDelete(templateId: string): Promise<void> {
    const question = {
      title: notes.deleteTemplateTitle,
      message: notes.deleteTemplateMessage,
      confirmLabel: common.delete,
      destructive: true,
    };
    if (await ask(question)) await store(() => deleteTemplate(templateId));
  }

  return (
    <FormScreen
      title={notes.template}
      form={form}
      problem={problem}
      onSave={submit((values) => store(() => saveTemplate(values, id)))}
      onDelete={existing && (() => onDelete(existing.id))}
    >
      <Card>
        <TextField name="title" label={notes.templateTitle} autoFocus={!existing} />
        <TextField name="body" label={notes.templateBody} multiline numberOfLines={6} />
      </Card>
    </FormScreen>
  );
}
