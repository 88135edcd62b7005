import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Section, Text } from '@/components/ui';
import { LIFE_AREAS } from '@/domain/lifeArea';
import { countMoods, type MoodCount, type MoodSample } from '@/domain/moodHistory';
import { createStyleHook, moodColors, space } from '@/theme';

const MAX_INLINE_MOOD_COUNT = 5;

export const AreaBreakdown = memo(function AreaBreakdown({
  samples,
}: {
  samples: MoodSample[];
}): ReactElement {
  const { t } = useTranslation();
  const rows = LIFE_AREAS.map((area) => ({
    label: t(`areas.${area}`),
    moodCounts: countMoods(samples.filter((sample) => sample.area === area)),
  }));
  const isStacked = rows.some(({ moodCounts }) => moodCounts.length > MAX_INLINE_MOOD_COUNT);
  return (
    <Section title={t('history.areasTitle')}>
      {rows.map((row) => (
        <AreaRow key={row.label} {...row} isStacked={isStacked} />
      ))}
    </Section>
  );
});

interface AreaRowProps {
  label: string;
  moodCounts: MoodCount[];
  /** Puts the counts below the label instead of beside it. */
  isStacked: boolean;
}

function AreaRow({ label, moodCounts, isStacked }: AreaRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = moodCounts.length === 0;
  return (
    <View role="group" aria-label={label} style={styles.area}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <Text variant="small" weight="semibold">
          {label}
        </Text>
        <View style={styles.counts}>
          {isEmpty && (
            <Text variant="small" color="textMuted">
              {t('history.noAreaEntries')}
            </Text>
          )}
          {moodCounts.map(({ mood, count }) => (
            <View
              key={mood}
              accessible
              role="img"
              aria-label={t('history.moodCount', { mood: t(`moods.${mood}`), entryCount: count })}
              style={styles.count}
            >
              <MoodGlyph mood={mood} size={20} />
              <Text variant="small" color="textMuted">
                {count}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.bar}>
        {isEmpty && <View style={styles.segment} />}
        {moodCounts.map(({ mood, count }) => (
          <View
            key={mood}
            style={[styles.segment, { flex: count, backgroundColor: moodColors[mood] }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  area: { gap: space[1.5], paddingBottom: space[1] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space[4],
    rowGap: space[1.5],
  },
  stackedHeader: { gap: space[1.5] },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 10,
    rowGap: space[1],
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 16, borderRadius: 6, backgroundColor: colors.backgroundSecondary },
}));
