import { memo, type ReactElement } from 'react';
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
}

export const TranscriptLine = memo(function TranscriptLine({
  personaId,
  turn,
  color,
  variant,
  isPartial = false,
}: TranscriptLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="listitem" style={styles.line}>
      <Text variant="caption" color="textMuted">
        {turn.role === 'user' ? t('voice.you') : getPersonaName(personaId)}
      </Text>
      <Text selectable variant={variant} color={color}>
        {isPartial ? turn.text.replace(/[.,;:]?$/, '…') : turn.text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space[0.5] },
});
