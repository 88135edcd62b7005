import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { AreaPicker } from '@/components/common/AreaPicker';
import { MoodPicker } from '@/components/common/MoodPicker';
import { FieldError, Icon, Text, Touchable } from '@/components/ui';
import type { DraftErrors, EntryDraft } from '@/domain/entryDraft';
import type { LifeArea } from '@/domain/lifeArea';
import type { Mood } from '@/domain/mood';
import type { UpdateEntryDraft } from '@/hooks/journal/useEntryEditor';
import { applyOpacity, createStyleHook, layout, moodColors, radii, space } from '@/theme';

interface AreaAndMoodFieldsProps {
  draft: EntryDraft;
  errors: DraftErrors;
  isMoodCollapsed: boolean;
  onChange: UpdateEntryDraft;
  onExpandMood: () => void;
}

export function AreaAndMoodFields({
  draft,
  errors,
  isMoodCollapsed,
  onChange,
  onExpandMood,
}: AreaAndMoodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Stable callbacks keep the memoized pickers from rendering on every keystroke.
  const selectArea = useCallback((area: LifeArea) => onChange({ area }), [onChange]);
  const selectMood = useCallback((mood: Mood) => onChange({ mood }), [onChange]);

  return (
    <View style={styles.fields}>
      <AreaPicker value={draft.area} onChange={selectArea} />
      {errors.area && <FieldError message={t(`journal.editor.errors.${errors.area}`)} />}
      {isMoodCollapsed && draft.mood ? (
        <SelectedMood mood={draft.mood} onPress={onExpandMood} />
      ) : (
        <MoodPicker value={draft.mood} onChange={selectMood} />
      )}
      {errors.mood && <FieldError message={t(`journal.editor.errors.${errors.mood}`)} />}
    </View>
  );
}

function SelectedMood({ mood, onPress }: { mood: Mood; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const moodName = t(`moods.${mood}`);
  return (
    <Touchable
      aria-label={t('journal.editor.changeMood', { mood: moodName })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.selectedMood, { backgroundColor: applyOpacity(moodColors[mood], 0.2) }]}
    >
      <MoodGlyph mood={mood} size={30} />
      <Text variant="small" weight="medium">
        {moodName}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  fields: {
    gap: space[3],
    paddingBottom: space[4],
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  selectedMood: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space[2],
    minHeight: layout.touchTarget,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.full,
  },
}));
