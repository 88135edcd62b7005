import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Card, IconButton, Text } from '@/components/ui';
import { getPersonaName, type PersonaId } from '@/domain/persona';
import { createStyleHook, radii, space, useTheme } from '@/theme';

import { PersonaOrb } from './PersonaOrb';

const CARD_PADDING = 14;
const SAMPLE_BUTTON_SIZE = 36;
const SINGLE_COLUMN_FONT_SCALE = 1.4;

interface PersonaCardProps {
  personaId: PersonaId;
  isSelected: boolean;
  sampleState: 'idle' | 'loading' | 'playing';
  onSelect: () => void;
  onPlaySample: () => void;
  onStopSample: () => void;
}

export function PersonaCard({
  personaId,
  isSelected,
  sampleState,
  onSelect,
  onPlaySample,
  onStopSample,
}: PersonaCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const name = getPersonaName(personaId);
  const tone = t(`voice.personas.${personaId}.tone`);
  const isPlaying = sampleState === 'playing';
  return (
    <View style={[styles.cell, fontScale > SINGLE_COLUMN_FONT_SCALE && styles.fullWidthCell]}>
      <Card
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${tone}`}
        onPress={onSelect}
        style={styles.card}
      >
        <PersonaOrb personaId={personaId} size={58} />
        <Text weight="semibold" style={styles.name}>
          {name}
        </Text>
        <Text variant="small" color="textMuted" style={styles.tone}>
          {tone}
        </Text>
      </Card>
      {isSelected && <View style={styles.selection} />}
      {/* A sibling of the card, because screen readers skip a control inside another one. */}
      {sampleState === 'loading' ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.text}
          style={styles.sampleButton}
        />
      ) : (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant={isPlaying ? 'primary' : 'secondary'}
          size={SAMPLE_BUTTON_SIZE}
          label={t(isPlaying ? 'voice.picker.stopSample' : 'voice.picker.playSample', { name })}
          onPress={isPlaying ? onStopSample : onPlaySample}
          style={styles.sampleButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCell: { flexBasis: '100%' },
  card: { flexGrow: 1, padding: CARD_PADDING, paddingRight: space[2] },
  name: { marginTop: space[3] },
  tone: { fontSize: 13, lineHeight: 18 },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  sampleButton: {
    position: 'absolute',
    top: CARD_PADDING,
    right: CARD_PADDING,
    width: SAMPLE_BUTTON_SIZE,
    height: SAMPLE_BUTTON_SIZE,
  },
}));
