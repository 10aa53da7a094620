/** In a browser `on-drag` answers any scroll, even the one that brings a tapped field into view. */
export const keyboardInScroll = { keyboardShouldPersistTaps: 'handled' } as const;
