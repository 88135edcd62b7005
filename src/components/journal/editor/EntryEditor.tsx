import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardController,
  KeyboardEvents,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { NavigationBar } from '@/components/common/NavigationBar';
import { Button, ScrollBody } from '@/components/ui';
import { hasUnsavedChanges, type EntryDraft } from '@/domain/entryDraft';
import { useDraftPhotos } from '@/hooks/journal/useDraftPhotos';
import { useEntryEditor } from '@/hooks/journal/useEntryEditor';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { space } from '@/theme';

import { AreaAndMoodFields } from './AreaAndMoodFields';
import { EditorFooter } from './EditorFooter';
import { EntryDateButton } from './EntryDateButton';
import { EntryOptions } from './EntryOptions';
import { EntryTextFields } from './EntryTextFields';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';

interface EntryEditorProps {
  initialDraft: EntryDraft;
  onClose: () => void;
  onDeleted: () => void;
}

export function EntryEditor({ initialDraft, onClose, onDeleted }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEntryEditor(initialDraft, onClose);
  const { draft, errors, updateDraft } = editor;
  const photos = useDraftPhotos(draft.photoIds, updateDraft);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isMoodCollapsed, setIsMoodCollapsed] = useState(!initialDraft.isNewEntry);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  // The mood grid collapses while the keyboard opens, after the caret position was measured.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  function requestClose(): void {
    if (hasUnsavedChanges(draft)) setIsConfirmingClose(true);
    else editor.discardDraft();
  }

  async function handleSave(): Promise<void> {
    const fieldErrors = editor.submitDraft();
    await KeyboardController.dismiss();
    if (!fieldErrors) return;
    const hasErrorAboveBody = fieldErrors.area ?? fieldErrors.mood ?? fieldErrors.title;
    if (hasErrorAboveBody) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  useAndroidBack(requestClose);

  return (
    <>
      <NavigationBar
        leading="close"
        onLeadingPress={requestClose}
        title={
          <EntryDateButton
            entryDate={draft.entryDate}
            onChange={(entryDate) => updateDraft({ entryDate })}
          />
        }
        actions={
          <Button
            label={t('common.save')}
            size="compact"
            disabled={photos.isImporting}
            onPress={handleSave}
          />
        }
      />
      <ScrollBody
        ref={scrollRef}
        contentStyle={styles.content}
        footer={
          <EditorFooter
            photos={photos}
            draftStatus={editor.draftStatus}
            writeError={editor.writeError}
          />
        }
      >
        <AreaAndMoodFields
          draft={draft}
          errors={errors}
          isMoodCollapsed={isMoodCollapsed}
          onChange={updateDraft}
          onExpandMood={() => setIsMoodCollapsed(false)}
        />
        <EntryTextFields
          draft={draft}
          errors={errors}
          onChange={updateDraft}
          onFocus={() => setIsMoodCollapsed(draft.mood !== null)}
        />
        <EntryOptions draft={draft} onChange={updateDraft} onDeleted={onDeleted} />
      </ScrollBody>
      {isConfirmingClose && (
        <UnsavedChangesSheet
          isNewEntry={draft.isNewEntry}
          onPostpone={editor.postponeDraft}
          onDiscard={editor.discardDraft}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[3], paddingBottom: space[2] },
});
