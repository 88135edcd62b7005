import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, IconButton } from '@/components/ui';
import type { EntryDraft } from '@/domain/entryDraft';
import { useDeleteEntry } from '@/hooks/journal/useDeleteEntry';
import type { UpdateEntryDraft } from '@/hooks/journal/useEntryEditor';
import { space } from '@/theme';

interface EntryOptionsProps {
  draft: EntryDraft;
  onChange: UpdateEntryDraft;
  onDeleted: () => void;
}

export function EntryOptions({ draft, onChange, onDeleted }: EntryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { requestDeletion } = useDeleteEntry(onDeleted);
  const { hiddenFromCoach } = draft;
  return (
    <View style={styles.row}>
      <Chip
        role="checkbox"
        label={t('journal.editor.hideFromCoach')}
        isSelected={hiddenFromCoach}
        leading={
          <Icon name="eye-off-outline" size={16} color={hiddenFromCoach ? 'onPrimary' : 'text'} />
        }
        trailingIcon={hiddenFromCoach ? 'checkmark' : undefined}
        onPress={() => onChange({ hiddenFromCoach: !hiddenFromCoach })}
      />
      {!draft.isNewEntry && (
        <IconButton
          icon="trash-outline"
          label={t('journal.entry.delete')}
          onPress={() => requestDeletion(draft.entryId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[2],
  },
});
