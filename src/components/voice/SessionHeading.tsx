import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { getPersonaName } from '@/domain/persona';
import { getDurationMinutes, type VoiceSessionInput } from '@/domain/voiceSession';
import { space } from '@/theme';

import { PersonaOrb } from './PersonaOrb';

interface SessionHeadingProps {
  session: VoiceSessionInput;
  title: string;
  variant?: 'body' | 'heading';
  trailingIcon?: IconName;
}

/** The persona's orb beside `title` and the length of the conversation. */
export function SessionHeading({
  session,
  title,
  variant = 'body',
  trailingIcon,
}: SessionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const name = getPersonaName(session.personaId);
  return (
    <View style={styles.row}>
      <PersonaOrb personaId={session.personaId} size={44} />
      <View style={styles.texts}>
        <Text
          role={variant === 'heading' ? 'heading' : undefined}
          variant={variant}
          weight="semibold"
        >
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {t('voice.duration', { count: getDurationMinutes(session), name })}
        </Text>
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  texts: { flex: 1 },
});
