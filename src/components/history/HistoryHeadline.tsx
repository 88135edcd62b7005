import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { PermaMark } from '@/components/artwork/PermaMark';
import { Text } from '@/components/ui';
import type { Headline } from '@/domain/moodHistory';

const GLYPH_SIZE = 56;

interface HistoryHeadlineProps {
  headline: Headline;
  entryCount: number;
  dayCount: number;
}

export function HistoryHeadline({
  headline: { kind, mood, count },
  entryCount,
  dayCount,
}: HistoryHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isMixed = kind === 'mixed';
  return (
    <View style={styles.row}>
      {isMixed ? <PermaMark size={GLYPH_SIZE} /> : <MoodGlyph mood={mood} size={GLYPH_SIZE} />}
      <View style={styles.texts}>
        <Text role="heading" variant="statement">
          {t(`history.headlines.${kind}`, { mood: t(`moods.${mood}`).toLowerCase() })}
        </Text>
        <Text variant="small" color="textMuted">
          {isMixed
            ? t('history.entryTotal', { entryCount, dayCount })
            : t('history.moodShare', { moodCount: count, entryCount, dayCount })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
