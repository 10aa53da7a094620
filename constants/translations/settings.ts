import { bilingual } from './bilingual';

export const settings = bilingual(
  {
    display: 'Display',
    language: 'Language',
    units: 'Area unit',
    hectares: 'Hectares',
    squareMetres: 'Square metres',
    version: (version: string, build: string) => `Version ${version} (build ${build})`,
    signOut: 'Sign out',
    signOutTitle: 'Sign out with unsynced changes?',
    signOutOfflineTitle: 'Sign out without a connection?',
    signOutOfflineMessage:
      'You need a connection to sign in again. Until then you cannot open your plans.',
    signOutMessage: (count: number) =>
      `${count} ${count === 1 ? 'change has' : 'changes have'} not reached the server. Everything stays on this device until you sign in again.`,
  },
  {
    display: 'Visning',
    language: 'Språk',
    units: 'Arealenhet',
    hectares: 'Hektar',
    squareMetres: 'Kvadratmeter',
    version: (version, build) => `Version ${version} (bygge ${build})`,
    signOut: 'Logga ut',
    signOutTitle: 'Logga ut med osynkade ändringar?',
    signOutOfflineTitle: 'Logga ut utan anslutning?',
    signOutOfflineMessage:
      'Du behöver anslutning för att logga in igen. Till dess kan du inte öppna dina planer.',
    signOutMessage: (count) =>
      `${count} ${count === 1 ? 'ändring' : 'ändringar'} har inte nått servern. Allt ligger kvar på enheten tills du loggar in igen.`,
  },
);
