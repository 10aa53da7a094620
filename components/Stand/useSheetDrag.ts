import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useSlidingHeight } from './sliding-height';

/** A finger that moves less than this is tapping. */
const TAP_SLOP = 12;
/** How far, with its flick counted in, a drag must go to move the sheet to its next stop. */
const DECISIVE_DISTANCE = 70;
const FLICK_SECONDS = 0.1;
const SETTLING_MS = 180;

interface Options {
  readonly restingHeight: number;
  readonly fullHeight: number;
  readonly onDismiss: () => void;
}

interface SheetDrag {
  readonly heightStyle: object;
  readonly expanded: boolean;
  readonly dragging: boolean;
  /** How many drags have ended. */
  readonly drags: number;
  setExpanded(expanded: boolean): void;
  /** A gesture can be attached once only, so each part that drags the sheet makes its own. */
  newPan(): PanGesture;
}

/** A sheet's height as it follows a finger between dismissed, resting and expanded. */
export function useSheetDrag({ restingHeight, fullHeight, onDismiss }: Options): SheetDrag {
  const [expanded, setExpanded] = useState(false);
  const [dragging, setDragging] = useState(false);
  const [drags, setDrags] = useState(0);
  const { style: heightStyle, jumpTo, slideTo } = useSlidingHeight(SETTLING_MS);
  const stop = expanded ? fullHeight : restingHeight;

  useEffect(() => {
    if (!dragging) slideTo(stop);
  }, [slideTo, stop, dragging, drags]);

  function release(upward: number): void {
    setDragging(false);
    setDrags((count) => count + 1);
    if (upward > DECISIVE_DISTANCE) setExpanded(true);
    else if (upward < -DECISIVE_DISTANCE && expanded) setExpanded(false);
    else if (upward < -DECISIVE_DISTANCE) onDismiss();
  }

  const newPan = (): PanGesture =>
    Gesture.Pan()
      .activeOffsetY([-TAP_SLOP, TAP_SLOP])
      .onStart(() => scheduleOnRN(setDragging, true))
      .onUpdate(({ translationY }) =>
        jumpTo(Math.max(0, Math.min(fullHeight, stop - translationY))),
      )
      .onEnd(({ translationY, velocityY }, completed) =>
        scheduleOnRN(release, completed ? -(translationY + velocityY * FLICK_SECONDS) : 0),
      );

  return { heightStyle, expanded, dragging, drags, setExpanded, newPan };
}
