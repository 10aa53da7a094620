import { bilingual } from './bilingual';
import { percent } from './percent';

export const common = bilingual(
  {
    appName: 'Forestry Planning Field',
    percent: percent.en,
    save: 'Save',
    saved: 'Saved',
    cancel: 'Cancel',
    delete: 'Delete',
    deleted: 'Deleted',
    add: 'Add',
    edit: 'Edit',
    close: 'Close',
    back: 'Back',
    undo: 'Undo',
    undone: 'Undone',
    discard: 'Discard',
    tabs: { plans: 'Plans', map: 'Map', sync: 'Sync', settings: 'Settings' },
    otherTabTitle: 'Open in another tab',
    otherTabMessage:
      'Close the other tab and this one takes over. One tab at a time keeps your work safe.',
    storageFailedTitle: 'The stored data could not be opened',
    crashTitle: 'Something went wrong on this screen',
    crashMessage:
      'Your saved changes and drafts are safe on this device. Nothing was reported to anyone.',
    toPlans: 'Go to Plans',
    goneTitle: 'This is no longer in the plan',
    goneMessage: 'It was deleted, or it belongs to another plan.',
  },
  {
    appName: 'Forestry Planning Field',
    percent: percent.sv,
    save: 'Spara',
    saved: 'Sparat',
    cancel: 'Avbryt',
    delete: 'Ta bort',
    deleted: 'Borttaget',
    add: 'Lägg till',
    edit: 'Ändra',
    close: 'Stäng',
    back: 'Tillbaka',
    undo: 'Ångra',
    undone: 'Ångrat',
    discard: 'Släng',
    tabs: { plans: 'Planer', map: 'Karta', sync: 'Synk', settings: 'Inställningar' },
    otherTabTitle: 'Öppen i en annan flik',
    otherTabMessage:
      'Stäng den andra fliken så tar den här över. En flik i taget skyddar ditt arbete.',
    storageFailedTitle: 'Sparade data gick inte att öppna',
    crashTitle: 'Något gick fel på den här sidan',
    crashMessage:
      'Dina sparade ändringar och utkast finns kvar på enheten. Inget har rapporterats till någon.',
    toPlans: 'Gå till Planer',
    goneTitle: 'Det här finns inte längre i planen',
    goneMessage: 'Det har tagits bort eller hör till en annan plan.',
  },
);
