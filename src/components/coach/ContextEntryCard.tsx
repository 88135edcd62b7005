import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { ApiSchemas } from '@/services/api/types';
import { space } from '@/theme';

import { MoodGlyph } from '../artwork/MoodGlyph';

interface ContextEntryCardProps {
  entry: ApiSchemas['ContextEntry'];
  onPress: () => void;
}

export function ContextEntryCard({ entry, onPress }: ContextEntryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <MoodGlyph mood={entry.mood} size={36} />
      <View style={styles.texts}>
        {entry.title !== null && <Text weight="semibold">{entry.title}</Text>}
        <Text variant="small">{entry.excerpt}</Text>
        <Text variant="caption" color="textMuted">
          {t(`moods.${entry.mood}`)} · {t(`areas.${entry.area}`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space[3] },
  texts: { flex: 1, gap: space[1] },
});
