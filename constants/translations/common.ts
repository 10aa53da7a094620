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
    close: 'Close',
    closeMenu: 'Close the menu',
    closeDialog: 'Close the dialog',
    back: 'Back',
    undo: 'Undo',
    undone: 'Undone',
    discard: 'Discard',
    tabs: { plans: 'Plans', map: 'Map', sync: 'Sync', settings: 'Settings' },
    otherTabTitle: 'Open in another tab',
    otherTabMessage:
      'Close the other tab and this one takes over. One tab at a time keeps your work safe.',
    storageFailedTitle: 'The stored data could not be opened',
    storageFaults: {
      insecure:
        'The browser stores data only for an address that starts with https://. Ask your office for that address.',
      refused:
        'The browser does not let this page store data. Open it in a window that is not private, and allow site data.',
      newerApp:
        'It was saved by a newer version of the app. Update the app; your work is untouched.',
      full: 'The device is full. Free some space, then start the app again.',
      unknown:
        'Start the app again. Do not uninstall it or clear its data: that would erase unsynced work.',
    },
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
    close: 'Stäng',
    closeMenu: 'Stäng menyn',
    closeDialog: 'Stäng rutan',
    back: 'Tillbaka',
    undo: 'Ångra',
    undone: 'Ångrat',
    discard: 'Släng',
    tabs: { plans: 'Planer', map: 'Karta', sync: 'Synk', settings: 'Inställningar' },
    otherTabTitle: 'Öppen i en annan flik',
    otherTabMessage:
      'Stäng den andra fliken så tar den här över. En flik i taget skyddar ditt arbete.',
    storageFailedTitle: 'Sparade data gick inte att öppna',
    storageFaults: {
      insecure:
        'Webbläsaren sparar bara data för en adress som börjar med https://. Be kontoret om den adressen.',
      refused:
        'Webbläsaren låter inte sidan spara data. Öppna den i ett fönster som inte är privat och tillåt webbplatsdata.',
      newerApp: 'De sparades av en nyare version av appen. Uppdatera appen; ditt arbete är orört.',
      full: 'Enheten är full. Frigör utrymme och starta appen igen.',
      unknown:
        'Starta appen igen. Avinstallera den inte och rensa inte dess data, för då försvinner osynkat arbete.',
    },
    crashTitle: 'Något gick fel på den här sidan',
    crashMessage:
      'Dina sparade ändringar och utkast finns kvar på enheten. Inget har rapporterats till någon.',
    toPlans: 'Gå till Planer',
    goneTitle: 'Det här finns inte längre i planen',
    goneMessage: 'Det har tagits bort eller hör till en annan plan.',
  },
);
