import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { IconButton, Text, TextInput } from '@/components/ui';
import { isSendableMessage, MESSAGE_MAX_LENGTH } from '@/domain/chat';
import { countCharacters } from '@/domain/text';
import { useDraft } from '@/hooks/useDraft';
import { createStyleHook, layout, space, textStyles } from '@/theme';

import { CharacterCounter } from '../common/CharacterCounter';

const COUNTER_MIN_LENGTH = MESSAGE_MAX_LENGTH * 0.9;
const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = (layout.touchTarget - textStyles.body.lineHeight) / 2;

const draftSchema = z.object({ text: z.string() });

interface ComposerProps {
  isCoachAvailable: boolean;
  isReplying: boolean;
  /** The draft is cleared by `onSaved`, so a failed save loses nothing. */
  onSend: (text: string, onSaved: () => void) => void;
  onStop: () => void;
}

export function Composer({
  isCoachAvailable,
  isReplying,
  onSend,
  onStop,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { value: draft, updateDraft } = useDraft('chat', draftSchema, { text: '' });
  const canSend = isCoachAvailable && isSendableMessage(draft.text);

  return (
    <View style={styles.composer}>
      {countCharacters(draft.text) >= COUNTER_MIN_LENGTH && (
        <CharacterCounter text={draft.text} maxLength={MESSAGE_MAX_LENGTH} />
      )}
      <View style={styles.field}>
        <TextInput
          multiline
          label={t('chat.inputLabel')}
          placeholder={t('chat.placeholder')}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          style={styles.input}
        />
        {draft.text === '' && (
          <IconButton
            icon="mic-outline"
            label={t('chat.talk')}
            variant="plain"
            onPress={() => navigation.navigate('PersonaPicker')}
          />
        )}
        {isReplying ? (
          <IconButton icon="stop" label={t('chat.stop')} variant="primary" onPress={onStop} />
        ) : (
          <IconButton
            icon="arrow-up"
            label={t('chat.send')}
            variant={canSend ? 'primary' : 'secondary'}
            disabled={!canSend}
            onPress={() => onSend(draft.text, () => updateDraft({ text: '' }))}
            style={!canSend && styles.disabledSend}
          />
        )}
      </View>
      <Text variant="tiny" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {t('chat.aiNotice')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  composer: {
    gap: space[1.5],
    paddingHorizontal: space[4],
    paddingTop: space[1],
    paddingBottom: space[1.5],
  },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: space[1.5],
    paddingLeft: 18,
    borderRadius: 29,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minHeight: layout.touchTarget,
    maxHeight: MAX_VISIBLE_LINE_COUNT * textStyles.body.lineHeight + 2 * INPUT_PADDING,
    paddingVertical: INPUT_PADDING,
    marginRight: space[1],
  },
  disabledSend: { opacity: 0.65 },
}));
