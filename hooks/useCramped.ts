import { useWindowDimensions } from 'react-native';

/** The narrowest phone with ordinary text. */
const LEAST_WIDTH = 320;

/** True when large text or a zoomed page leaves too little width for things side by side. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
