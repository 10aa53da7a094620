import { randomUUID } from 'node:crypto';

import { noteTemplateSchema } from './note';

it.each(['title', 'body'])('refuses a template whose %s is only spaces', (field) => {
  const template = { id: randomUUID(), title: 'Wet', body: 'Wet ground', [field]: ' \n ' };
  expect(noteTemplateSchema.safeParse(template).error.issues).toMatchObject([{ path: [field] }]);
});
