import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme';

/** A tablet in split screen and a phone in landscape both get the phone layout. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= layout.tabletMinWidth && height >= layout.tabletMinHeight;
}
