import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { EntryEditor } from '@/components/journal/editor/EntryEditor';
import { MissingEntry } from '@/components/journal/MissingEntry';
import { Screen } from '@/components/ui';
import { useInitialDraft } from '@/hooks/journal/useEntryDrafts';

import type { StackScreenProps } from '../routes';

export function EntryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'EntryEditor'>): ReactElement {
  const query = useInitialDraft(route.params?.entryId, route.params?.mood);

  function closeEntryScreens(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'Entry' ? 2 : 1);
  }

  return (
    <Screen>
      {query.data ? (
        <EntryEditor
          key={query.data.entryId}
          initialDraft={query.data}
          onClose={navigation.goBack}
          onDeleted={closeEntryScreens}
        />
      ) : (
        <>
          <NavigationBar leading="close" />
          <QueryView query={query} skeletonHeights={[44, 148, 220]}>
            {() => <MissingEntry />}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
