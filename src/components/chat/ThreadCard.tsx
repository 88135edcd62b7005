import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Text, Touchable } from '@/components/ui';
import type { ThreadSummary } from '@/database/repositories/chatRepository';
import { toCalendarDay } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { space } from '@/theme';

interface ThreadCardProps {
  thread: ThreadSummary;
  today: string;
  isSelected: boolean;
  onPress: () => void;
  onDelete: () => void;
}

export function ThreadCard({
  thread: { title, lastMessageAt },
  today,
  isSelected,
  onPress,
  onDelete,
}: ThreadCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable aria-selected={isSelected} onPress={onPress} style={styles.summary}>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {formatRelativeDay(toCalendarDay(lastMessageAt), today)} · {formatTime(lastMessageAt)}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t('chat.deleteThread', { title })}
        variant="plain"
        size={36}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 10,
    padding: 0,
    paddingRight: space[2],
  },
  summary: {
    flex: 1,
    gap: space[0.5],
    paddingVertical: 14,
    paddingLeft: space[4],
    paddingRight: space[1],
  },
});
