import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { PermaMark } from '@/components/artwork/PermaMark';
import { CoachAvailabilityBanner } from '@/components/coach/CoachAvailabilityBanner';
import { ErrorMessage } from '@/components/common/ErrorMessage';
import { NavigationBar } from '@/components/common/NavigationBar';
import { ShowGoalsButton } from '@/components/goals/ShowGoalsButton';
import { SuggestionList } from '@/components/goals/SuggestionList';
import { BlockedNotice } from '@/components/safety/BlockedNotice';
import { Button, Screen, ScrollBody, StateMessage } from '@/components/ui';
import { MAX_ACTIVE_GOAL_COUNT } from '@/domain/goal';
import { useGoalSuggestions } from '@/hooks/goals/useGoalSuggestions';
import { describeError } from '@/services/describeError';
import { layout, space } from '@/theme';

import type { StackScreenProps } from '../routes';

export function GoalSuggestionsScreen({
  navigation,
}: StackScreenProps<'GoalSuggestions'>): ReactElement {
  const { t } = useTranslation();
  const { state, canRequest, requestSuggestions } = useGoalSuggestions();
  const writeGoalAction = {
    label: t('goals.writeGoal'),
    onPress: () => navigation.replace('GoalEditor'),
  };

  function renderState(): ReactElement {
    switch (state.status) {
      case 'loading':
        return (
          <StateMessage
            illustration={<PermaMark size={160} isAnimated />}
            title={t('goals.suggestions.loadingTitle')}
            message={t('goals.suggestions.loadingMessage')}
          />
        );
      case 'ready':
        return (
          <SuggestionList
            goalIds={state.goalIds}
            canRequest={canRequest}
            onRequest={requestSuggestions}
          />
        );
      case 'limitReached':
        return (
          <StateMessage
            illustration={<MoodGlyph mood="proud" size={88} />}
            title={t('goals.limit.title')}
            message={t('goals.errors.limit_reached', { limit: MAX_ACTIVE_GOAL_COUNT })}
          >
            <ShowGoalsButton />
          </StateMessage>
        );
      case 'unavailable':
        return (
          <>
            <CoachAvailabilityBanner
              offlineMessage={t('goals.suggestions.offline')}
              style={styles.banner}
            />
            <StateMessage
              illustration={<MoodGlyph mood="calm" size={88} />}
              title={t('goals.suggestions.unavailableTitle')}
              message={t('goals.suggestions.unavailableMessage')}
            >
              <Button {...writeGoalAction} />
            </StateMessage>
          </>
        );
      case 'failed':
        return (
          <ErrorMessage message={describeError(state.error, t)} onRetry={requestSuggestions}>
            <Button variant="plain" {...writeGoalAction} />
          </ErrorMessage>
        );
      case 'blocked':
        return state.isCrisis ? (
          <ScrollBody>
            <BlockedNotice isCrisis />
          </ScrollBody>
        ) : (
          <StateMessage
            illustration={<MoodGlyph mood="neutral" size={88} />}
            title={t('safety.blockedTitle')}
            message={t('goals.suggestions.blockedMessage')}
          >
            <Button {...writeGoalAction} />
            <Button
              variant="plain"
              label={t('goals.suggestions.showContext')}
              onPress={() => navigation.replace('CoachContext')}
            />
          </StateMessage>
        );
    }
  }

  return (
    <Screen>
      <NavigationBar title={t('goals.suggestions.title')} leading="close" />
      {renderState()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: layout.screenMargin, marginTop: space[2] },
});
