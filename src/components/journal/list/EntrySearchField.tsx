import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, TextInput, Touchable } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { createStyleHook, layout, radii, space } from '@/theme';

/** Each word becomes a condition, and SQLite limits the depth of an expression. */
const SEARCH_MAX_LENGTH = 200;

interface EntrySearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

export function EntrySearchField({
  text,
  onChangeText,
  onCancel,
}: EntrySearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAndroidBack(onCancel);
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="search-outline" size={18} color="textMuted" />
        <TextInput
          label={t('journal.list.searchField')}
          placeholder={t('journal.list.searchField')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={SEARCH_MAX_LENGTH}
          returnKeyType="search"
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            size={36}
            label={t('journal.list.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <Touchable hitSlop={space[3]} onPress={onCancel}>
        <Text weight="medium" maxFontSizeMultiplier={1.4}>
          {t('common.cancel')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[2],
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingLeft: 14,
    paddingRight: space[1],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundSecondary,
  },
  // With a line height, iOS draws the text of a single-line input below its center.
  input: { flex: 1, minWidth: 0, minHeight: layout.touchTarget, lineHeight: undefined },
}));
