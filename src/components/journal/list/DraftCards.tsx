import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { getEntryLabel } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entryDraft';
import { useEntryDrafts } from '@/hooks/journal/useEntryDrafts';
import { layout, space } from '@/theme';

/** Also the only way back to a draft whose entry was deleted on another device. */
export function DraftCards(): ReactElement {
  const drafts = useEntryDrafts();
  return (
    <View>
      {drafts.map((draft) => (
        <DraftCard key={draft.entryId} draft={draft} />
      ))}
    </View>
  );
}

function DraftCard({ draft }: { draft: EntryDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(draft.isNewEntry ? 'journal.list.newDraft' : 'journal.list.editDraft');
  const preview =
    getEntryLabel(draft) || t('journal.photos.count', { count: draft.photoIds.length });
  return (
    <Card
      variant="filled"
      aria-label={`${title}, ${preview}`}
      onPress={() => navigation.navigate('EntryEditor', { entryId: draft.entryId })}
      style={styles.card}
    >
      <Icon name="document-text-outline" />
      <View style={styles.texts}>
        <Text variant="small" weight="semibold">
          {title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {preview}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    marginHorizontal: layout.screenMargin,
    marginVertical: space[1],
    paddingVertical: space[3],
  },
  texts: { flex: 1 },
});
