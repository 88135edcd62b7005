import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Touchable } from '@/components/ui';
import { useReplyActions } from '@/hooks/chat/useReplyActions';
import { useRecord } from '@/hooks/useRecord';
import { space } from '@/theme';

import { SessionHeading } from './SessionHeading';
import { TranscriptLine } from './TranscriptLine';

/** The complete conversation. The entry's own text can be edited, and is cut at its limit. */
export function EntryTranscript({
  voiceSessionId,
}: {
  voiceSessionId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: session } = useRecord('voiceSession', voiceSessionId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!session) return null;

  return (
    <Card style={styles.list}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <SessionHeading
          session={session}
          title={t('voice.fullTranscript')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
      </Touchable>
      {isExpanded && (
        <View role="list" aria-label={t('voice.transcript')} style={styles.list}>
          {session.transcript.map((turn, index) => (
            <TranscriptLine
              key={index}
              personaId={session.personaId}
              turn={turn}
              color={turn.role === 'user' ? 'text' : 'textMuted'}
              action={turn.role === 'coach' && <ReportButton text={turn.text} />}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function ReportButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { reportReply } = useReplyActions(text);
  return (
    <IconButton
      variant="plain"
      icon="flag-outline"
      size={28}
      label={t('chat.report')}
      onPress={reportReply}
      style={styles.reportButton}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space[4] },
  reportButton: { margin: -space[1.5] },
});
