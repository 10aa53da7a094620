import { bilingual } from './bilingual';

export const plans = bilingual(
  {
    refresh: 'Refresh plans',
    empty: 'No plans assigned yet',
    emptyHint: 'Plans show here once your office has assigned them to you.',
    notFetched: 'Your plans could not be fetched',
    notFetchedHint: 'The app tries again by itself. To try now, tap the round arrow at the top.',
    search: 'Search plans',
    noMatch: 'No plan matches',
    noMatchHint: 'Try part of its name or its property designation.',
    stands: 'Stands',
    lastSynced: 'Last synced',
    unsynced: 'Unsynced',
    download: 'Download for offline',
    downloading: (size: string) => `Downloading… ${size}`,
    waiting: 'Waiting for a connection',
    waitingForServer: 'The download failed. It is tried again by itself.',
    open: (name: string) => `Open ${name}`,
    onDevice: 'On device',
    readOnly: 'Read-only',
    unassigned: 'No longer assigned to you. It stays until its changes are dealt with under Sync.',
    keptForQueue: 'Kept on the device until its changes have synced.',
    storageRisks: {
      afterAWeek:
        'Safari may erase plans and unsynced work after a week without a visit. To keep them, choose Share, then Add to Home Screen (on a Mac, Add to Dock), and work from that icon. It starts empty, so sync here first.',
      whenShortOfSpace:
        'This browser may erase unsynced work if the device runs short of space. Before you take a plan into the field, install the app from the browser’s menu, or allow the site to keep its data.',
    },
    installTitle: 'Add the app to the Home Screen first',
    downloadAnyway: 'Download here anyway',
    removeTitle: 'Remove the plan and its map from this device?',
    removeMessage: 'You need a connection to get them back. Unsynced changes are kept.',
    remove: 'Remove',
  },
  {
    refresh: 'Uppdatera planer',
    empty: 'Inga planer tilldelade än',
    emptyHint: 'Planerna visas här när kontoret har tilldelat dig dem.',
    notFetched: 'Dina planer gick inte att hämta',
    notFetchedHint:
      'Appen försöker igen av sig själv. Tryck på den runda pilen högst upp för att försöka nu.',
    search: 'Sök plan',
    noMatch: 'Ingen plan matchar',
    noMatchHint: 'Prova en del av namnet eller fastighetsbeteckningen.',
    stands: 'Avdelningar',
    lastSynced: 'Senast synkad',
    unsynced: 'Osynkat',
    download: 'Hämta för offlinebruk',
    downloading: (size) => `Hämtar… ${size}`,
    waiting: 'Väntar på anslutning',
    waitingForServer: 'Hämtningen misslyckades. Appen försöker igen av sig själv.',
    open: (name) => `Öppna ${name}`,
    onDevice: 'På enheten',
    readOnly: 'Skrivskyddad',
    unassigned:
      'Inte längre tilldelad dig. Den ligger kvar tills ändringarna har hanterats under Synk.',
    keptForQueue: 'Ligger kvar på enheten tills ändringarna har synkats.',
    storageRisks: {
      afterAWeek:
        'Safari kan radera planer och osynkat arbete efter en vecka utan besök. Välj Dela och sedan Lägg till på hemskärmen (på Mac: Lägg till i Dock) och arbeta från den ikonen, så ligger de kvar. Appen börjar tom där, så synka här först.',
      whenShortOfSpace:
        'Webbläsaren kan radera osynkat arbete om enheten får ont om utrymme. Installera appen från webbläsarens meny, eller låt webbplatsen behålla sina data, innan du tar med en plan i fält.',
    },
    installTitle: 'Lägg till appen på hemskärmen först',
    downloadAnyway: 'Hämta här ändå',
    removeTitle: 'Ta bort planen och dess karta från enheten?',
    removeMessage: 'Du behöver anslutning för att hämta dem igen. Osynkade ändringar behålls.',
    remove: 'Ta bort',
  },
);
