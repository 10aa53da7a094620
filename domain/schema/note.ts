import { z } from 'zod';

import { idSchema, labelSchema, textSchema, timestampSchema, type RecordMeta } from './common';

export const NOTE_TARGETS = ['plan', 'stand', 'marker'] as const;

export const noteFieldsSchema = z.object({
  targetType: z.enum(NOTE_TARGETS),
  targetId: idSchema,
  text: textSchema.trim().min(1),
  templateId: idSchema.nullish(),
  createdAt: timestampSchema.optional(),
});
export type NoteFields = z.infer<typeof noteFieldsSchema>;
export type Note = NoteFields & RecordMeta & { createdAt: string };

export const noteTemplateSchema = z.object({
  id: idSchema,
  title: labelSchema.min(1),
  body: textSchema.min(1),
});
export type NoteTemplate = z.infer<typeof noteTemplateSchema>;
