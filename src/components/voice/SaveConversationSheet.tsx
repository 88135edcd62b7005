import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AreaPicker } from '@/components/common/AreaPicker';
import { MoodPicker } from '@/components/common/MoodPicker';
import { Button, Card, FieldError, Sheet, Text } from '@/components/ui';
import type { LifeArea } from '@/domain/lifeArea';
import type { Mood } from '@/domain/mood';
import type { VoiceSessionInput } from '@/domain/voiceSession';
import { useVoiceSessionActions } from '@/hooks/voice/useVoiceSessionActions';
import { describeError } from '@/services/describeError';
import { radii, space, useTheme } from '@/theme';

import { SessionHeading } from './SessionHeading';

interface SaveConversationSheetProps {
  session: VoiceSessionInput;
  /** Saving waits, because the last words of the transcript arrive with the summary. */
  isSummaryPending?: boolean;
  notice?: ReactNode;
  /** Called after the conversation was saved or discarded. */
  onDone: () => void;
  /** Called when the sheet is dismissed without a decision. */
  onClose: () => void;
}

export function SaveConversationSheet({
  session,
  isSummaryPending = false,
  notice,
  onDone,
  onClose,
}: SaveConversationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [area, setArea] = useState<LifeArea | null>(null);
  const [mood, setMood] = useState<Mood | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const actions = useVoiceSessionActions(session, onDone);
  const choices = area && mood && { area, mood };

  function submitChoices(): void {
    setHasSubmitted(true);
    if (choices) actions.saveSession(choices);
  }

  return (
    <Sheet onClose={onClose}>
      <SessionHeading session={session} title={t('voice.save.title')} variant="heading" />
      {notice}
      <Card variant="filled" style={styles.summary}>
        {isSummaryPending && <ActivityIndicator size="small" color={colors.textMuted} />}
        <Text
          variant="small"
          color={session.summary === null ? 'textMuted' : 'text'}
          style={styles.summaryText}
        >
          {session.summary ??
            t(isSummaryPending ? 'voice.save.summaryPending' : 'voice.save.noSummary')}
        </Text>
      </Card>
      <AreaPicker value={area} onChange={setArea} />
      <MoodPicker value={mood} onChange={setMood} />
      {hasSubmitted && !choices && <FieldError message={t('voice.save.choiceRequired')} />}
      {actions.saveError && <FieldError message={describeError(actions.saveError, t)} />}
      <View>
        <Button
          label={t('voice.save.action')}
          disabled={isSummaryPending}
          isLoading={actions.isSaving}
          onPress={submitChoices}
        />
        <Button
          variant="plain"
          label={t('common.discard')}
          disabled={actions.isSaving}
          onPress={actions.discardSession}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    minHeight: 68,
    padding: 14,
    borderRadius: radii.panel,
  },
  summaryText: { flex: 1 },
});
