import { bilingual } from './bilingual';

export const forms = bilingual(
  {
    required: 'Fill this in',
    tooLong: 'The text is too long',
    wholeNumber: (min: string, max: string) => `Enter a whole number from ${min} to ${max}`,
    number: (min: string, max: string) => `Enter a number from ${min} to ${max}`,
    decimals: (count: number) =>
      `, with at most ${count === 1 ? 'one decimal' : `${count} decimals`}`,
    ambiguous: (thousands: string, decimals: string) =>
      `Is this ${thousands} or ${decimals}? Type the one that you mean`,
    checkFields: 'Not saved. Check the marked fields.',
    unusualTitle: 'Is this right?',
    unusualMessage: 'Hardly any forest has such a value:',
    saveAnyway: 'Save anyway',
    leaveTitle: 'Discard your changes?',
    leaveMessage: 'They have not been saved.',
    keepEditing: 'Keep editing',
    unsavedWork: (title: string) => `Not saved: ${title}`,
    resume: 'Continue',
    draftNotKept: 'The device could not store your draft. Free some space.',
    settingNotKept: 'The device could not store the setting. Free some space.',
  },
  {
    required: 'Fyll i det här',
    tooLong: 'Texten är för lång',
    wholeNumber: (min, max) => `Ange ett heltal från ${min} till ${max}`,
    number: (min, max) => `Ange ett tal från ${min} till ${max}`,
    decimals: (count) => `, med högst ${count === 1 ? 'en decimal' : `${count} decimaler`}`,
    ambiguous: (thousands, decimals) =>
      `Är det ${thousands} eller ${decimals}? Skriv det som du menar`,
    checkFields: 'Inte sparat. Kontrollera de markerade fälten.',
    unusualTitle: 'Stämmer det här?',
    unusualMessage: 'Nästan ingen skog har ett sådant värde:',
    saveAnyway: 'Spara ändå',
    leaveTitle: 'Slänga dina ändringar?',
    leaveMessage: 'De är inte sparade.',
    keepEditing: 'Fortsätt ändra',
    unsavedWork: (title) => `Inte sparat: ${title}`,
    resume: 'Fortsätt',
    draftNotKept: 'Enheten kunde inte spara ditt utkast. Frigör utrymme.',
    settingNotKept: 'Enheten kunde inte spara inställningen. Frigör utrymme.',
  },
);
