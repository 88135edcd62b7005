import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryChip } from '@/components/common/EntryChip';
import { Chip, Section } from '@/components/ui';
import { useRecords } from '@/hooks/useRecord';
import { space } from '@/theme';

const COLLAPSED_ENTRY_COUNT = 6;

/** Links to the entries that a purpose version drew on and that still exist. */
export function SourceEntries({ entryIds }: { entryIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { data: entries = [] } = useRecords('entry', entryIds);
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Section title={t('purpose.sourcesTitle')}>
      <View style={styles.chips}>
        {visibleEntries.map((entry) => (
          <EntryChip key={entry.id} entry={entry} />
        ))}
        {visibleEntries.length < entries.length && (
          <Chip
            label={t('purpose.showAllSources', { entryCount: entries.length })}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
});
