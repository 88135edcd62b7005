import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { IconButton } from '@/components/ui';
import { useDeleteEntry } from '@/hooks/journal/useDeleteEntry';
import { useRecord } from '@/hooks/useRecord';

import { MissingEntry } from '../MissingEntry';
import { EntryContent } from './EntryContent';

interface EntryPaneProps {
  entryId: string;
  /** A screen has a back button and closes with its entry; the pane beside the list does not. */
  variant: 'screen' | 'detail';
}

export function EntryPane({ entryId, variant }: EntryPaneProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecord('entry', entryId);
  const isScreen = variant === 'screen';
  const deletion = useDeleteEntry(isScreen ? navigation.goBack : undefined);

  return (
    <>
      <NavigationBar
        leading={isScreen ? 'back' : 'none'}
        actions={
          query.data && (
            <>
              <IconButton
                icon="create-outline"
                label={t('journal.entry.edit')}
                onPress={() => navigation.navigate('EntryEditor', { entryId })}
              />
              <IconButton
                icon="trash-outline"
                label={t('journal.entry.delete')}
                onPress={() => deletion.requestDeletion(entryId)}
              />
            </>
          )
        }
      />
      <QueryView query={query} skeletonHeights={[56, 38, 220]}>
        {(entry) =>
          entry ? <EntryContent entry={entry} /> : !deletion.isConfirmed && <MissingEntry />
        }
      </QueryView>
    </>
  );
}
