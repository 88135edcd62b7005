import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { PhotoPager } from '@/components/journal/viewer/PhotoPager';
import { Screen } from '@/components/ui';
import { ColorSchemeContext } from '@/theme';

import type { StackScreenProps } from '../routes';

/** Photos are shown on the dark background in both appearances. */
export function PhotoViewerScreen({ route }: StackScreenProps<'PhotoViewer'>): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen isFullWidth>
        <PhotoPager {...route.params} />
      </Screen>
    </ColorSchemeContext>
  );
}
