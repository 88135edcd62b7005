import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Text } from '@/components/ui';
import { getSourceIds, type ChatMessage } from '@/domain/chat';
import { useRecords } from '@/hooks/useRecord';
import { space } from '@/theme';

import { EntryChip } from '../common/EntryChip';

/** Links to the entries and goals that `reply` drew on and that still exist. */
export function ReplySources({ reply }: { reply: ChatMessage }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entries = [] } = useRecords('entry', getSourceIds(reply, 'entry'));
  const { data: goals = [] } = useRecords('goal', getSourceIds(reply, 'goal'));
  if (entries.length === 0 && goals.length === 0) return null;

  return (
    <View style={styles.sources}>
      <Text variant="caption" color="textMuted">
        {t('chat.basedOn')}
      </Text>
      <View style={styles.chips}>
        {entries.map((entry) => (
          <EntryChip key={entry.id} entry={entry} />
        ))}
        {goals.map((goal) => (
          <Chip
            key={goal.id}
            label={goal.title}
            leading={<Icon name="flag-outline" size={16} />}
            onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { gap: space[2] },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
});
