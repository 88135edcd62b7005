import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { CharacterCounter } from '@/components/common/CharacterCounter';
import { FieldError, TextInput } from '@/components/ui';
import { ENTRY_BODY_MAX_LENGTH, ENTRY_TITLE_MAX_LENGTH } from '@/domain/entry';
import type { DraftErrors, EntryDraft } from '@/domain/entryDraft';
import { countCharacters } from '@/domain/text';
import type { UpdateEntryDraft } from '@/hooks/journal/useEntryEditor';
import { fonts, space } from '@/theme';

import { WritingPrompt } from './WritingPrompt';

/** The share of a field's limit from which its counter is shown. */
const COUNTER_THRESHOLD = 0.8;

interface EntryTextFieldsProps {
  draft: EntryDraft;
  errors: DraftErrors;
  onChange: UpdateEntryDraft;
  onFocus: () => void;
}

export function EntryTextFields({
  draft,
  errors,
  onChange,
  onFocus,
}: EntryTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const bodyRef = useRef<NativeTextInput>(null);

  function focusBody(): void {
    bodyRef.current?.focus();
  }

  // The inputs grow instead of scrolling, so that the screen's scroll view can follow the caret.
  return (
    <View style={styles.fill}>
      <TextInput
        label={t('journal.editor.title')}
        placeholder={t('journal.editor.titlePlaceholder')}
        variant="statement"
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={draft.title}
        onChangeText={(text) => onChange({ title: text.replace(/[\r\n]+/g, ' ') })}
        onFocus={onFocus}
        onSubmitEditing={focusBody}
        style={styles.title}
      />
      <FieldStatus text={draft.title} maxLength={ENTRY_TITLE_MAX_LENGTH} error={errors.title} />
      <TextInput
        ref={bodyRef}
        label={t('journal.editor.body')}
        placeholder={t('journal.editor.bodyPlaceholder')}
        variant="reading"
        multiline
        scrollEnabled={false}
        value={draft.body}
        onChangeText={(body) => onChange({ body })}
        onFocus={onFocus}
      />
      <FieldStatus text={draft.body} maxLength={ENTRY_BODY_MAX_LENGTH} error={errors.body} />
      <Pressable aria-hidden tabIndex={-1} onPress={focusBody} style={styles.bodyTouchArea} />
      {draft.body === '' && (
        <WritingPrompt
          onSelect={(question) => {
            onChange(draft.title === '' ? { title: question } : { body: `${question}\n` });
            focusBody();
          }}
          entryTitle={draft.title}
        />
      )}
    </View>
  );
}

interface FieldStatusProps {
  text: string;
  maxLength: number;
  error: DraftErrors['title' | 'body'];
}

function FieldStatus({ text, maxLength, error }: FieldStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isNearLimit = countCharacters(text) >= maxLength * COUNTER_THRESHOLD;
  if (!error && !isNearLimit) return null;
  return (
    <View style={styles.status}>
      {error && <FieldError message={t(`journal.editor.errors.${error}`, { maxLength })} />}
      {isNearLimit && <CharacterCounter text={text} maxLength={maxLength} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  title: { paddingVertical: space[1.5], fontFamily: fonts.medium },
  bodyTouchArea: { flexGrow: 1, minHeight: space[5] },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space[3],
    paddingVertical: space[1],
  },
});
