import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme';

/** Follows the window, so a tablet in split screen gets the phone layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= layout.tabletMinWidth;
}
