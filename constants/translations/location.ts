import { bilingual } from './bilingual';

export const location = bilingual(
  {
    denied: 'Location is off. Allow it in settings to use your position.',
    approximate: 'Your position is only approximate. Turn on precise location in settings.',
    openSettings: 'Open settings',
    showSteps: 'How to change settings',
    browserSteps:
      'Select the icon beside the address in your browser, open the site settings and allow Location. It must also be on in the device’s own settings.',
    useMyPosition: 'Use my position',
    waiting: 'Waiting for GPS…',
  },
  {
    denied: 'Platsåtkomst är av. Tillåt den i inställningarna för att använda din position.',
    approximate: 'Din position är bara ungefärlig. Slå på exakt plats i inställningarna.',
    openSettings: 'Öppna inställningar',
    showSteps: 'Så ändrar du inställningen',
    browserSteps:
      'Välj ikonen bredvid adressen i webbläsaren, öppna webbplatsens inställningar och tillåt Plats. Det måste också vara på i enhetens egna inställningar.',
    useMyPosition: 'Använd min position',
    waiting: 'Väntar på GPS…',
  },
);
