import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContextEntryCard } from '@/components/coach/ContextEntryCard';
import { ContextGoalCard } from '@/components/coach/ContextGoalCard';
import { ContextPurposeCard } from '@/components/coach/ContextPurposeCard';
import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { Banner, Screen, ScrollBody, Section, Text } from '@/components/ui';
import { HISTORY_MESSAGE_COUNT } from '@/domain/chat';
import { useCoachContext } from '@/hooks/coach/useCoachContext';
import {
  COACH_ENTRY_COUNT,
  EXCERPT_MAX_LENGTH,
  PURPOSE_ENTRY_COUNT,
} from '@/services/coach/coachContext';

import type { StackScreenProps } from '../routes';

export function CoachContextScreen({ navigation }: StackScreenProps<'CoachContext'>): ReactElement {
  const { t } = useTranslation();
  const query = useCoachContext();
  return (
    <Screen>
      <NavigationBar title={t('settings.coachContext')} />
      <QueryView query={query} skeletonHeights={[72, 220, 110, 110]}>
        {({ context: { purpose, goals, entries }, entryIds, goalIds }) => (
          <ScrollBody>
            <Text>{t('chat.context.introduction')}</Text>
            <Banner
              icon="eye-off-outline"
              title={t('chat.context.neverTitle')}
              message={t('chat.context.neverMessage')}
            />
            <Section title={t('purpose.title')}>
              {purpose ? (
                <ContextPurposeCard {...purpose} />
              ) : (
                <Note text={t('chat.context.noPurpose')} />
              )}
            </Section>
            <Section title={t('chat.context.goals')}>
              {goals.length === 0 && <Note text={t('chat.context.noGoals')} />}
              {goals.map((goal, index) => (
                <ContextGoalCard key={goalIds[index]} goal={goal} />
              ))}
            </Section>
            <Section title={t('chat.context.entries')}>
              <Note
                text={t(
                  entries.length === 0 ? 'chat.context.noEntries' : 'chat.context.entriesNote',
                  { entryCount: COACH_ENTRY_COUNT, excerptLength: EXCERPT_MAX_LENGTH },
                )}
              />
              {entryIds.map(
                (entryId, index) =>
                  entries[index] && (
                    <ContextEntryCard
                      key={entryId}
                      entry={entries[index]}
                      onPress={() => navigation.navigate('Entry', { entryId })}
                    />
                  ),
              )}
            </Section>
            <Section title={t('chat.context.alsoTitle')}>
              <Note
                text={t('chat.context.alsoMessage', {
                  messageCount: HISTORY_MESSAGE_COUNT,
                  entryCount: PURPOSE_ENTRY_COUNT,
                })}
              />
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" color="textMuted">
      {text}
    </Text>
  );
}
