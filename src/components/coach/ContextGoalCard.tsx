import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Tag, Text } from '@/components/ui';
import type { ApiSchemas } from '@/services/api/types';
import { space } from '@/theme';

export function ContextGoalCard({ goal }: { goal: ApiSchemas['ContextGoal'] }): ReactElement {
  const { t } = useTranslation();
  const { title, specific, measurable, progress, daysLeft } = goal;
  const details = [specific, measurable].filter(Boolean).join('\n');
  return (
    <Card style={styles.card}>
      <Text weight="semibold">{title}</Text>
      {details !== '' && (
        <Text variant="small" color="textMuted">
          {details}
        </Text>
      )}
      <View style={styles.tags}>
        <Tag icon="flag-outline" label={t('chat.context.progress', { progress })} />
        <Tag
          icon="calendar-outline"
          label={t(daysLeft < 0 ? 'chat.context.daysPast' : 'chat.context.daysLeft', {
            count: Math.abs(daysLeft),
          })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[1] },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space[1.5], paddingTop: space[1] },
});
