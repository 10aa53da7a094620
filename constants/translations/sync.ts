import { bilingual } from './bilingual';

export const sync = bilingual(
  {
    syncNow: 'Sync now',
    offline: (count: number) => `Offline – ${count} changes pending`,
    pending: (count: number) => `${count} changes pending`,
    needAttention: (count: number) => `${count} changes need your attention`,
    synced: (time: string) => `Synced ${time}`,
    syncing: 'Syncing…',
    nothingPending: 'Nothing is waiting to sync',
    nothingPendingHint: 'Changes that you make without coverage show here.',
    failures: {
      network: 'The server could not be reached.',
      timeout: 'The server did not answer in time.',
      unauthorized: 'The server ended your sign-in.',
      rateLimited: 'Too many attempts. Wait a few minutes and try again.',
      notFound: 'The server does not have what was asked for.',
      server: 'The server could not handle the request.',
      badAnswer:
        'The answer did not come from the server. The network may need a sign-in of its own.',
      storage: 'The device could not store the data. Free some space.',
    },
  },
  {
    syncNow: 'Synka nu',
    offline: (count) => `Offline – ${count} ${count === 1 ? 'ändring' : 'ändringar'} väntar`,
    pending: (count) => `${count} ${count === 1 ? 'ändring' : 'ändringar'} väntar`,
    needAttention: (count) => `${count} ${count === 1 ? 'ändring' : 'ändringar'} behöver ditt val`,
    synced: (time) => `Synkad ${time}`,
    syncing: 'Synkar…',
    nothingPending: 'Inget väntar på synk',
    nothingPendingHint: 'Ändringar som du gör utan täckning visas här.',
    failures: {
      network: 'Servern gick inte att nå.',
      timeout: 'Servern svarade inte i tid.',
      unauthorized: 'Servern avslutade din inloggning.',
      rateLimited: 'För många försök. Vänta några minuter och försök igen.',
      notFound: 'Servern har inte det som efterfrågades.',
      server: 'Servern kunde inte hantera begäran.',
      badAnswer: 'Svaret kom inte från servern. Nätverket kan kräva en egen inloggning.',
      storage: 'Enheten kunde inte spara data. Frigör utrymme.',
    },
  },
);
