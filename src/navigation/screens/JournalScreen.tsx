import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournal } from '@/components/journal/list/EmptyJournal';
import { JournalPane } from '@/components/journal/list/JournalPane';
import { EntryPane } from '@/components/journal/viewer/EntryPane';
import { IconBadge, Screen, SplitView, StateMessage } from '@/components/ui';
import { isFilterActive, type EntryFilter } from '@/domain/entry';
import { useEntries } from '@/hooks/journal/useEntries';
import { useIsTablet } from '@/hooks/useIsTablet';

import type { TabScreenProps } from '../routes';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>): ReactElement {
  const isTablet = useIsTablet();
  const [filter, setFilter] = useState<EntryFilter>({});
  const [openedEntryId, setOpenedEntryId] = useState<string>();
  const query = useEntries(filter);
  const entries = query.data;
  const isEmpty = entries?.length === 0 && !query.isPlaceholderData && !isFilterActive(filter);
  const selectedEntry = entries?.find(({ id }) => id === openedEntryId) ?? entries?.[0];

  const openEntry = useCallback(
    (entryId: string) => {
      setOpenedEntryId(entryId);
      if (!isTablet) navigation.navigate('Entry', { entryId });
    },
    [isTablet, navigation],
  );

  function createEntry(): void {
    setOpenedEntryId(undefined);
    navigation.navigate('EntryEditor');
  }

  return (
    <Screen variant="tab" isFullWidth>
      {isEmpty ? (
        <EmptyJournal onCreateEntry={createEntry} />
      ) : (
        <SplitView
          list={
            <JournalPane
              query={query}
              filter={filter}
              selectedEntryId={isTablet ? selectedEntry?.id : undefined}
              onChangeFilter={setFilter}
              onOpenEntry={openEntry}
              onCreateEntry={createEntry}
            />
          }
          detail={isTablet && <DetailPane entryId={selectedEntry?.id} />}
        />
      )}
    </Screen>
  );
}

function DetailPane({ entryId }: { entryId?: string }): ReactElement {
  const { t } = useTranslation();
  if (entryId) return <EntryPane key={entryId} entryId={entryId} variant="detail" />;
  return (
    <StateMessage
      illustration={<IconBadge icon="book-outline" size={72} />}
      title={t('journal.list.noSelectionTitle')}
      message={t('journal.list.noSelectionMessage')}
    />
  );
}
