import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { getPersonaName } from '@/domain/persona';
import { isPaused, type ConversationState } from '@/services/voice/conversationState';
import { createStyleHook, layout, radii, space } from '@/theme';

export function ConversationHeader({ state }: { state: ConversationState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = state.status === 'live' && isPaused(state) ? 'paused' : state.status;
  return (
    <View style={styles.header}>
      <View style={styles.chip}>
        <View style={[styles.dot, status === 'live' && styles.liveDot]} />
        <Text variant="small" weight="medium" maxFontSizeMultiplier={1.4} style={styles.chipText}>
          {t(`voice.status.${status}`)}
          {state.startedAt !== null && (
            <ElapsedTime startedAt={state.startedAt} endedAt={state.endedAt} />
          )}
        </Text>
      </View>
      <Text role="heading" weight="semibold" maxFontSizeMultiplier={1.4}>
        {getPersonaName(state.personaId)}
        <Text variant="small" weight="medium" color="textMuted" maxFontSizeMultiplier={1.4}>
          {` · ${t('voice.aiCoach')}`}
        </Text>
      </Text>
    </View>
  );
}

function ElapsedTime({
  startedAt,
  endedAt,
}: {
  startedAt: number;
  endedAt: number | null;
}): string {
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    if (endedAt !== null) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [endedAt]);

  const secondCount = Math.max(0, Math.round(((endedAt ?? now) - startedAt) / 1000));
  const parts = [Math.floor(secondCount / 60), secondCount % 60];
  return ` · ${parts.map((part) => String(part).padStart(2, '0')).join(':')}`;
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[1],
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[3],
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[1.5],
    paddingHorizontal: space[3],
    paddingVertical: space[1.5],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundSecondary,
  },
  chipText: { fontSize: 13, fontVariant: ['tabular-nums'] },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.textMuted },
  liveDot: { backgroundColor: colors.success },
}));
