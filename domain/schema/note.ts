import { z } from 'zod';

import { idSchema, labelSchema, textSchema, timestampSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';

const NOTE_TARGETS = ['plan', 'stand', 'marker'] as const;

export const NOTE_FIELDS = {
  targetType: field.plain('hidden', z.enum(NOTE_TARGETS)),
  targetId: field.link,
  text: field.text(textSchema.trim().min(1)),
  templateId: field.plain('hidden', idSchema.nullish()),
  createdAt: field.plain('hidden', timestampSchema.optional()),
} satisfies FieldTable;

export const noteFieldsSchema = buildSchema(NOTE_FIELDS);
export type NoteFields = z.infer<typeof noteFieldsSchema>;
export type Note = NoteFields & RecordMeta & { createdAt: string };

export const noteTemplateSchema = z.object({
  id: idSchema,
  title: labelSchema.min(1),
  body: textSchema.trim().min(1),
});
export type NoteTemplate = z.infer<typeof noteTemplateSchema>;
