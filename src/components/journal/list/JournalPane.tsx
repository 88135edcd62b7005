import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { QueryView } from '@/components/common/QueryView';
import { Button, IconButton, StateMessage, TitleBar } from '@/components/ui';
import { isFilterActive, type EntryFilter } from '@/domain/entry';
import type { EntriesQuery } from '@/hooks/journal/useEntries';
import { createStyleHook, layout, space } from '@/theme';

import { DraftCards } from './DraftCards';
import { EntryList } from './EntryList';
import { FilterBar } from './FilterBar';
import { EntrySearchField } from './EntrySearchField';

interface JournalPaneProps {
  query: EntriesQuery;
  /** The search bar is open while `searchText` is defined. */
  filter: EntryFilter;
  selectedEntryId?: string;
  onChangeFilter: (filter: EntryFilter) => void;
  onOpenEntry: (entryId: string) => void;
  onCreateEntry: () => void;
}

/** The list of entries with its search, filters and add button. */
export function JournalPane({
  onChangeFilter,
  onCreateEntry,
  ...listProps
}: JournalPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, filter } = listProps;

  function setSearchText(searchText: string | undefined): void {
    onChangeFilter({ ...filter, searchText });
  }

  return (
    <>
      {filter.searchText === undefined ? (
        <JournalTitleBar onSearch={() => setSearchText('')} />
      ) : (
        <EntrySearchField
          text={filter.searchText}
          onChangeText={setSearchText}
          onCancel={() => setSearchText(undefined)}
        />
      )}
      <FilterBar filter={filter} onChange={onChangeFilter} />
      <QueryView query={query} skeletonHeights={[126, 126, 126, 126]}>
        {(entries) =>
          entries.length > 0 ? (
            <EntryList {...listProps} header={isFilterActive(filter) ? null : <DraftCards />} />
          ) : (
            <StateMessage
              illustration={<MoodGlyph mood={filter.mood ?? 'neutral'} size={88} />}
              title={t('journal.list.noMatchTitle')}
              message={t('journal.list.noMatchMessage')}
            >
              <Button
                variant="secondary"
                label={t('journal.list.noMatchAction')}
                onPress={() => onChangeFilter({})}
              />
            </StateMessage>
          )
        }
      </QueryView>
      {filter.searchText === undefined && !query.isLoadingError && (
        <IconButton
          icon="add"
          variant="primary"
          size={58}
          label={t('journal.newEntry')}
          onPress={onCreateEntry}
          style={styles.addButton}
        />
      )}
    </>
  );
}

function JournalTitleBar({ onSearch }: { onSearch: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitleBar
      title={t('tabs.Journal')}
      actions={
        <>
          <IconButton icon="search-outline" label={t('journal.list.search')} onPress={onSearch} />
          <IconButton
            icon="analytics-outline"
            label={t('journal.openHistory')}
            onPress={() => navigation.navigate('EmotionalHistory')}
          />
        </>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  addButton: {
    position: 'absolute',
    right: layout.screenMargin,
    bottom: space[5],
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
