import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

export function useWideScreen(): boolean {
  return useWindowDimensions().width >= sizes.wideScreen;
}
