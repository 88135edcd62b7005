import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { MoodPicker } from '@/components/common/MoodPicker';
import { Button, Chip, Sheet } from '@/components/ui';
import type { EntryFilter } from '@/domain/entry';
import { LIFE_AREAS } from '@/domain/lifeArea';
import type { Mood } from '@/domain/mood';
import { layout, space } from '@/theme';

interface FilterBarProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isMoodSheetOpen, setIsMoodSheetOpen] = useState(false);

  function selectMood(mood?: Mood): void {
    onChange({ ...filter, mood });
    setIsMoodSheetOpen(false);
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={filter.mood ? t(`moods.${filter.mood}`) : t('common.mood')}
          isSelected={filter.mood !== undefined}
          leading={filter.mood && <MoodGlyph mood={filter.mood} size={20} />}
          trailingIcon="chevron-down"
          onPress={() => setIsMoodSheetOpen(true)}
        />
        <View role="radiogroup" aria-label={t('common.area')} style={styles.areas}>
          {[undefined, ...LIFE_AREAS].map((area) => (
            <Chip
              key={area ?? 'all'}
              role="radio"
              label={area ? t(`areas.${area}`) : t('journal.list.allAreas')}
              isSelected={area === filter.area}
              onPress={() => onChange({ ...filter, area })}
            />
          ))}
        </View>
      </ScrollView>
      {isMoodSheetOpen && (
        <Sheet title={t('journal.list.moodFilter')} onClose={() => setIsMoodSheetOpen(false)}>
          <MoodPicker value={filter.mood ?? null} onChange={selectMood} />
          <Button variant="secondary" label={t('journal.list.allMoods')} onPress={selectMood} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space[2], paddingHorizontal: layout.screenMargin, paddingVertical: space[2] },
  areas: { flexDirection: 'row', gap: space[2] },
});
