import { bilingual } from './bilingual';

export const restores = bilingual(
  {
    restored: (count: number) =>
      count === 0
        ? 'The server was restored from a backup. None of your synced changes were lost. Your colleagues’ come back when they sync.'
        : `The server was restored from a backup and had lost ${count} of your changes. This device has kept them and sends them again by itself.`,
    dismiss: 'OK',
    clash: 'The server was restored from a backup, and now has other values here.',
    lacking:
      'The server was restored from a backup and lacks what this builds on. It goes up by itself once your colleague’s work is back.',
    lostPlan:
      'The server no longer has this plan for you, probably after a restore. It stays here, read-only. Save it to a file under Sync and give that to your office.',
    removeLost: 'Remove from device',
    removeLostTitle: 'Remove the plan for good?',
    removeLostMessage: (unsynced: number) =>
      `This may be the only copy that is left.${unsynced > 0 ? ` Its unsynced changes (${unsynced}) go with it.` : ''}`,
    saveToFile: 'Save unsynced work to a file',
    saved: (name: string) => `Saved ${name}. Your office can apply it. The work also stays here.`,
    notSaved: (problem: string) => `The file could not be saved (${problem}).`,
  },
  {
    restored: (count) =>
      count === 0
        ? 'Servern har återställts från en säkerhetskopia. Inga av dina synkade ändringar gick förlorade. Kollegornas kommer tillbaka när de synkar.'
        : `Servern har återställts från en säkerhetskopia och saknade ${count} av dina ändringar. Enheten har dem kvar och skickar dem igen av sig själv.`,
    dismiss: 'OK',
    clash: 'Servern har återställts från en säkerhetskopia och har nu andra värden här.',
    lacking:
      'Servern har återställts från en säkerhetskopia och saknar det som detta bygger på. Det skickas av sig självt när kollegans arbete är tillbaka.',
    lostPlan:
      'Servern har inte längre den här planen för dig, troligen efter en återställning. Den ligger kvar här, skrivskyddad. Spara den i en fil under Synk och lämna filen till kontoret.',
    removeLost: 'Ta bort från enheten',
    removeLostTitle: 'Ta bort planen för gott?',
    removeLostMessage: (unsynced) =>
      `Det här kan vara den enda kopian som finns kvar.${unsynced > 0 ? ` Dess osynkade ändringar (${unsynced}) försvinner också.` : ''}`,
    saveToFile: 'Spara osynkat arbete i en fil',
    saved: (name) => `Sparade ${name}. Kontoret kan läsa in filen. Arbetet ligger också kvar här.`,
    notSaved: (problem) => `Filen gick inte att spara (${problem}).`,
  },
);
