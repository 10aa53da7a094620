import { bilingual } from './bilingual';

export const notes = bilingual(
  {
    heading: 'Notes',
    add: 'Add note',
    newNote: 'New note',
    insertTemplate: 'Insert a template',
    templates: 'Note templates',
    template: 'Note template',
    addTemplate: 'Add template',
    templateTitle: 'Title',
    templateBody: 'Text',
    deleteTemplateTitle: 'Delete the template?',
    deleteTemplateMessage: 'Notes that were started from it stay as they are.',
  },
  {
    heading: 'Anteckningar',
    add: 'Lägg till anteckning',
    newNote: 'Ny anteckning',
    insertTemplate: 'Infoga en mall',
    templates: 'Anteckningsmallar',
    template: 'Anteckningsmall',
    addTemplate: 'Lägg till mall',
    templateTitle: 'Rubrik',
    templateBody: 'Text',
    deleteTemplateTitle: 'Ta bort mallen?',
    deleteTemplateMessage: 'Anteckningar som påbörjats från den påverkas inte.',
  },
);
