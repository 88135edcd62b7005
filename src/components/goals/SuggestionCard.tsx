import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Card, IconBadge, Text } from '@/components/ui';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Goal } from '@/domain/goal';
import { useGoalTransition } from '@/hooks/goals/useGoalMutation';
import { permaColors, space } from '@/theme';

import { SmartFields } from './SmartFields';

export function SuggestionCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const { mutate: acceptGoal } = useGoalTransition(goal.id, 'accept');
  const { mutate: dismissGoal } = useGoalTransition(goal.id, 'dismiss');

  if (goal.status !== 'suggested') return <AcceptedCard title={goal.title} />;
  return (
    <Card role="listitem" style={styles.card}>
      <Text role="heading" variant="lead">
        {goal.title}
      </Text>
      <SmartFields goal={goal} size="compact" />
      <ButtonRow
        secondary={
          <Button
            variant="secondary"
            size="compact"
            label={t('goals.suggestions.dismiss')}
            accessibilityLabel={`${t('goals.suggestions.dismiss')}: ${goal.title}`}
            onPress={dismissGoal}
          />
        }
        primary={
          <Button
            size="compact"
            label={t('goals.suggestions.accept')}
            accessibilityLabel={`${t('goals.suggestions.accept')}: ${goal.title}`}
            onPress={acceptGoal}
          />
        }
      />
    </Card>
  );
}

function AcceptedCard({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const statusLabel = t('goals.suggestions.accepted');
  useAnnouncement(statusLabel);
  return (
    <Card accessible role="listitem" variant="filled" style={styles.acceptedCard}>
      <IconBadge icon="checkmark" accentColor={permaColors.engagement} />
      <View style={styles.acceptedTexts}>
        <Text weight="medium">{title}</Text>
        <Text variant="small" color="textMuted">
          {statusLabel}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[4] },
  acceptedCard: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  acceptedTexts: { flex: 1 },
});
