import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { getPersonaName, type PersonaId } from '@/domain/persona';
import type { TranscriptTurn } from '@/domain/voiceSession';
import { space, type ColorName, type TextVariant } from '@/theme';

interface TranscriptLineProps {
  personaId: PersonaId;
  turn: TranscriptTurn;
  color: ColorName;
  variant?: TextVariant;
  isPartial?: boolean;
  /** A control opposite the speaker's name. */
  action?: ReactNode;
}

export const TranscriptLine = memo(function TranscriptLine({
  personaId,
  turn,
  color,
  variant,
  isPartial = false,
  action,
}: TranscriptLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="listitem" style={styles.line}>
      <View style={styles.speaker}>
        <Text variant="caption" color="textMuted">
          {turn.role === 'user' ? t('voice.you') : getPersonaName(personaId)}
        </Text>
        {action}
      </View>
      <Text selectable variant={variant} color={color}>
        {isPartial ? turn.text.replace(/[.,;:]?$/, '…') : turn.text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space[0.5] },
  speaker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
