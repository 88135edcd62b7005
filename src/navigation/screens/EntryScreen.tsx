import type { ReactElement } from 'react';

import { EntryPane } from '@/components/journal/viewer/EntryPane';
import { Screen } from '@/components/ui';

import type { StackScreenProps } from '../routes';

export function EntryScreen({ route }: StackScreenProps<'Entry'>): ReactElement {
  return (
    <Screen>
      <EntryPane entryId={route.params.entryId} variant="screen" />
    </Screen>
  );
}
