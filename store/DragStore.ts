import { create } from 'zustand';

import type { Sketch } from '@/domain/editor/sketch';

/** The sketch under a dragging finger. Apart from the editor, since it changes with every frame. */
export const useDragStore = create<{ readonly sketch: Sketch | null }>(() => ({ sketch: null }));

export function showDragSketch(sketch: Sketch | null): void {
  useDragStore.setState({ sketch });
}
