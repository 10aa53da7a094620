import { createContext } from 'react';
import type { View } from 'react-native';

/** The views of the form's fields that show an error. */
export const MarkedFields = createContext<Set<View> | null>(null);
