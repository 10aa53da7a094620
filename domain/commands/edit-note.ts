import type { NoteFields } from '@/domain/schema/note';

import { propose, remove, upsert, type Command } from './command';

export type NoteValues = Pick<NoteFields, 'text' | 'templateId'>;

export function addNote(
  target: Pick<NoteFields, 'targetType' | 'targetId'>,
  values: NoteValues,
): Command {
  return (_records, { newId, now }) =>
    propose('edit', [upsert('note', newId(), { ...target, ...values, createdAt: now() })]);
}

export function editNote(noteId: string, values: Partial<NoteValues>): Command {
  return () => propose('edit', [upsert('note', noteId, values)]);
}

export function deleteNote(noteId: string): Command {
  return () => propose('delete', [remove('note', noteId)]);
}
