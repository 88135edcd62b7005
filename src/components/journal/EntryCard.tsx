import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Card, Icon, Tag, Text } from '@/components/ui';
import { getEntryWallTime } from '@/domain/dates';
import { getEntryLabel, type EntrySummary } from '@/domain/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { space } from '@/theme';

import { AreaTag } from './AreaTag';
import { PhotoImage } from './PhotoImage';

interface EntryCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  entry: EntrySummary;
  isSelected?: boolean;
  onPress: () => void;
}

export function EntryCard({ entry, ...cardProps }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { title, photoIds } = entry;
  const [thumbnailId] = photoIds;
  const time = formatTime(getEntryWallTime(entry.entryDate));
  const isVoiceEntry = entry.source === 'voice';
  const labelParts = [
    getEntryLabel(entry),
    t(`moods.${entry.mood}`),
    t(`areas.${entry.area}`),
    time,
    isVoiceEntry && t('journal.voiceTag'),
    photoIds.length > 0 && t('journal.photos.count', { count: photoIds.length }),
    entry.hiddenFromCoach && t('journal.hiddenFromCoach'),
  ];

  return (
    <Card {...cardProps} aria-label={labelParts.filter(Boolean).join(', ')} style={styles.card}>
      <MoodGlyph mood={entry.mood} size={38} />
      <View style={styles.content}>
        <View style={styles.preview}>
          <View style={styles.texts}>
            {title ? (
              <Text weight="semibold" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            <Text
              variant="small"
              color={title ? 'textMuted' : 'text'}
              numberOfLines={title ? 2 : 3}
            >
              {entry.body.replace(/\s+/g, ' ')}
            </Text>
          </View>
          {thumbnailId !== undefined && (
            <PhotoImage photoId={thumbnailId} style={styles.thumbnail} />
          )}
        </View>
        <View style={styles.details}>
          <AreaTag area={entry.area} />
          {isVoiceEntry && <Tag icon="mic-outline" label={t('journal.voiceTag')} />}
          <Text variant="caption" weight="regular" color="textMuted">
            {time}
          </Text>
          {entry.hiddenFromCoach && <Icon name="eye-off-outline" size={14} color="textMuted" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space[3], padding: 14 },
  content: { flex: 1, gap: space[2] },
  preview: { flexDirection: 'row', gap: space[3] },
  texts: { flex: 1, gap: space[0.5] },
  thumbnail: { width: 64, height: 64 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[1.5] },
});
