import { create } from 'zustand';

/** How far from the first tap a glove's second may land. */
const REACH = 44;
/** Work that ends later than this after its tap no longer has the finger over it. */
const LINGER_MS = 2000;
/** A press that comes later than this after a touch began is deliberate, or from a keyboard. */
const QUICK_PRESS_MS = 600;

/** The part of the window that takes no taps for the moment. */
export interface Shield {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

interface Touch {
  readonly around: Shield;
  readonly beganAtMs: number;
  readonly isSecond: boolean;
}

export const useTapGuardStore = create<{ readonly shield: Shield | null }>(() => ({
  shield: null,
}));

let lastTouch: Touch | undefined;

/** Always a new object, so that a shield that is already up starts its time again. */
export function raiseShield(shield: Shield): void {
  useTapGuardStore.setState({ shield: { ...shield } });
}

export function lowerShield(): void {
  useTapGuardStore.setState({ shield: null });
}

function covers({ left, top, width, height }: Shield, x: number, y: number): boolean {
  return x >= left && x < left + width && y >= top && y < top + height;
}

/** To be told where in the window every touch begins. */
export function noteTouch(x: number, y: number): void {
  const { shield } = useTapGuardStore.getState();
  lastTouch = {
    around: { left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH },
    beganAtMs: Date.now(),
    isSecond: !!shield && covers(shield, x, y),
  };
}

/**
 * Runs what a tap does, and shields the spot under the finger, so that a second tap cannot hit
 * whatever appears or moves there. A control that `repeats` is meant to be tapped in quick runs.
 */
export function guardTap(act: () => unknown, { repeats = false } = {}): void {
  const touch = lastTouch;
  if (!touch) return void act();
  const ageMs = (): number => Date.now() - touch.beganAtMs;
  // A busy phone picks the second tap's target before it has drawn the shield.
  if (touch.isSecond && ageMs() < QUICK_PRESS_MS) return;
  if (repeats) return void act();

  raiseShield(touch.around);
  const work = act();
  // A save changes the screen only once it is on disk.
  if (work instanceof Promise)
    void work.finally(() => {
      const hasMovedOn = lastTouch !== touch && !lastTouch?.isSecond;
      if (!hasMovedOn && ageMs() < LINGER_MS) raiseShield(touch.around);
    });
}
