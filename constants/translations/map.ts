import { bilingual } from './bilingual';

export const map = bilingual(
  { noPlan: 'No plan is open', noPlanHint: 'Choose one under Plans.', zoomToPlan: 'Zoom to plan' },
  {
    noPlan: 'Ingen plan är öppen',
    noPlanHint: 'Välj en under Planer.',
    zoomToPlan: 'Visa hela planen',
  },
);
