import { bilingual } from './bilingual';

export const privacy = bilingual(
  {
    title: 'Privacy',
    sections: [
      {
        heading: 'Nothing for the developer',
        text: 'The app has no analytics, crash reporting or advertising identifiers. It talks only to your organisation’s server.',
      },
      {
        heading: 'Sent to that server',
        text: 'Your e-mail and password when you sign in, the changes that you save, and which plans and maps you download. Your position is sent only as part of a stand, plot, marker, symbol or line that you saved.',
      },
      {
        heading: 'The plan’s history',
        text: 'That server keeps each saved change with your e-mail address, the time, and the old and new values, and shows them to the plan’s planners. The history stays in your organisation’s own database.',
      },
      {
        heading: 'Kept on this device',
        text: 'Your plans, unsynced changes, your synced changes of the last 90 days, drafts, settings, templates and maps. The phone app keeps them out of cloud backups, so sync before you change phone. They stay when you sign out, and no other user of the app sees them.',
      },
      {
        heading: 'The device’s own services',
        text: 'Positioning, and the map view on an iPhone or iPad, are run by the operating system, which may contact its maker under the device’s own privacy settings.',
      },
    ],
    server: 'Server',
  },
  {
    title: 'Integritet',
    sections: [
      {
        heading: 'Inget till utvecklaren',
        text: 'Appen har ingen analys, felrapportering eller annons-id. Den pratar bara med din organisations server.',
      },
      {
        heading: 'Skickas till den servern',
        text: 'Din e-post och ditt lösenord när du loggar in, de ändringar du sparar och vilka planer och kartor du hämtar. Din position skickas bara som del av en avdelning, provyta, markering, linje eller ett karttecken som du har sparat.',
      },
      {
        heading: 'Planens historik',
        text: 'Servern sparar varje ändring med din e-postadress, tiden och de gamla och nya värdena, och visar dem för planens planerare. Historiken stannar i din organisations egen databas.',
      },
      {
        heading: 'Sparas på enheten',
        text: 'Dina planer, osynkade ändringar, dina synkade ändringar från de senaste 90 dagarna, utkast, inställningar, mallar och kartor. Mobilappen håller dem utanför molnets säkerhetskopior, så synka innan du byter telefon. De ligger kvar när du loggar ut och syns inte för andra användare av appen.',
      },
      {
        heading: 'Enhetens egna tjänster',
        text: 'Positioneringen, och kartvyn på iPhone och iPad, sköts av operativsystemet, som kan kontakta sin tillverkare enligt enhetens egna integritetsinställningar.',
      },
    ],
    server: 'Server',
  },
);
