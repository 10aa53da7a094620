import type { NoteTemplate } from '@/domain/schema/note';
import { environment } from '@/services/environment';

import { storeSetting, useSettingsStore } from './SettingsStore';

const templatesExcept = (id: string): NoteTemplate[] =>
  useSettingsStore.getState().noteTemplates.filter((template) => template.id !== id);

export function saveTemplate(
  values: Omit<NoteTemplate, 'id'>,
  id = environment.newId(),
): Promise<void> {
  const templates = [...templatesExcept(id), { ...values, id }];
  return storeSetting(
    'noteTemplates',
    templates.sort((a, b) => a.title.localeCompare(b.title, 'sv')),
  );
}

export function deleteTemplate(id: string): Promise<void> {
  return storeSetting('noteTemplates', templatesExcept(id));
}
