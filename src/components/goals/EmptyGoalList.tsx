import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { PermaMark } from '@/components/artwork/PermaMark';
import { CoachAvailabilityBanner } from '@/components/coach/CoachAvailabilityBanner';
import { Button, StateMessage } from '@/components/ui';
import type { GoalListStatus } from '@/domain/goal';
import { layout, space } from '@/theme';

import { SuggestGoalsButton } from './SuggestGoalsButton';

export function EmptyGoalList({ status }: { status: GoalListStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = {
    title: t(`goals.empty.${status}.title`),
    message: t(`goals.empty.${status}.message`),
  };
  if (status === 'completed')
    return <StateMessage {...texts} illustration={<MoodGlyph mood="proud" size={88} />} />;
  return (
    <>
      <CoachAvailabilityBanner
        offlineMessage={t('goals.suggestions.offline')}
        style={styles.banner}
      />
      <StateMessage {...texts} illustration={<PermaMark size={112} />}>
        <SuggestGoalsButton />
        <Button
          variant="plain"
          size="compact"
          label={t('goals.writeGoal')}
          onPress={() => navigation.navigate('GoalEditor')}
        />
      </StateMessage>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: layout.screenMargin, marginTop: space[2] },
});
