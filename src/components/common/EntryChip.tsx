import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';
import { getEntryLabel, type Entry } from '@/domain/entry';

import { MoodGlyph } from '../artwork/MoodGlyph';

/** Opens `entry`. */
export function EntryChip({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  return (
    <Chip
      label={getEntryLabel(entry)}
      leading={<MoodGlyph mood={entry.mood} size={20} />}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
}
