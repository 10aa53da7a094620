import { bilingual } from './bilingual';

export const settings = bilingual(
  {
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out with unsynced changes?',
    signOutMessage: (count: number) =>
      `${count} changes have not reached the server. They stay on this device until you sign in again.`,
  },
  {
    language: 'Språk',
    signOut: 'Logga ut',
    signOutTitle: 'Logga ut med osynkade ändringar?',
    signOutMessage: (count) =>
      `${count} ${count === 1 ? 'ändring' : 'ändringar'} har inte nått servern. Allt ligger kvar på enheten tills du loggar in igen.`,
  },
);
