import { bilingual } from './bilingual';

export const walk = bilingual(
  {
    start: 'Walk',
    pause: 'Pause',
    resume: 'Resume',
    finish: 'Finish',
    marker: 'Marker',
    recording: (length: string) => `Recording, ${length}`,
    paused: (length: string) => `Paused, ${length}`,
    noPosition: 'No good position, so nothing is recorded',
    gaps: (count: number, length: string) =>
      `${count} ${count === 1 ? 'gap' : 'gaps'} of ${length} in all, ringed in red`,
  },
  {
    start: 'Gå',
    pause: 'Pausa',
    resume: 'Fortsätt',
    finish: 'Avsluta',
    marker: 'Markering',
    recording: (length) => `Spelar in, ${length}`,
    paused: (length) => `Pausad, ${length}`,
    noPosition: 'Ingen bra position, så inget spelas in',
    gaps: (count, length) =>
      `${count} ${count === 1 ? 'lucka' : 'luckor'} på totalt ${length}, inringat i rött`,
  },
);
