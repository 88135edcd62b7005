import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Section, Skeleton, Text, Touchable } from '@/components/ui';
import { MOODS, type Mood } from '@/domain/mood';
import { useEntries } from '@/hooks/journal/useEntries';
import { useToday } from '@/hooks/useClock';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsTablet } from '@/hooks/useIsTablet';
import { layout, space } from '@/theme';

import { EntryCard } from './EntryCard';

/** The moods that are visible without scrolling cover good days and bad days alike. */
const LEADING_MOODS: Mood[] = ['joyful', 'calm', 'neutral', 'anxious', 'sad'];
const ORDERED_MOODS = [...new Set([...LEADING_MOODS, ...MOODS])];

/** Asks for today's mood until the day has an entry, then shows the latest one. */
export function TodayMood(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useToday();
  const { data: entries = [], isPending } = useEntries({ day });
  const [latestEntry] = entries;

  if (isPending) return <Skeleton heights={[112]} />;
  if (!latestEntry) return <MoodPrompt />;

  const seeAllAction = {
    label: t('journal.today.seeAll'),
    onPress: () => navigation.navigate('DayEntries', { day }),
  };
  return (
    <Section
      title={t('journal.today.title')}
      action={entries.length > 1 ? seeAllAction : undefined}
    >
      <EntryCard
        entry={latestEntry}
        onPress={() => navigation.navigate('Entry', { entryId: latestEntry.id })}
      />
    </Section>
  );
}

function MoodPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const isTablet = useIsTablet();

  const options = ORDERED_MOODS.map((mood) => (
    <Touchable
      key={mood}
      onPress={() => {
        playHaptic('selection');
        navigation.navigate('EntryEditor', { mood });
      }}
      style={[styles.option, isTablet && styles.gridOption]}
    >
      <MoodGlyph mood={mood} size={50} />
      <Text variant="caption" color="textMuted">
        {t(`moods.${mood}`)}
      </Text>
    </Touchable>
  ));

  return (
    <Section title={t('journal.today.prompt')}>
      {isTablet ? (
        <View style={styles.grid}>{options}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.row}
        >
          {options}
        </ScrollView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -layout.screenMargin },
  row: { gap: space[2], paddingHorizontal: space[4] },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space[3] },
  option: { alignItems: 'center', gap: space[1.5], minWidth: 60 },
  gridOption: { minWidth: 80 },
});
