import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { useEntryRevisions } from '@/hooks/sync/useEntryRevisions';
import { space } from '@/theme';

/** Links to the entry's earlier versions. Renders nothing if it has none. */
export function EntryRevisionsNotice({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: revisions = [] } = useEntryRevisions(entryId);
  if (revisions.length === 0) return null;

  const title = t('sync.revisions.count', { count: revisions.length });
  return (
    <Card
      variant="filled"
      aria-label={title}
      accessibilityHint={t('sync.revisions.notice')}
      onPress={() => navigation.navigate('EntryRevisions', { entryId })}
      style={styles.card}
    >
      <Icon name="time-outline" />
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        <Text variant="small" color="textMuted">
          {t('sync.revisions.notice')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space[3], paddingVertical: space[3] },
  texts: { flex: 1 },
});
