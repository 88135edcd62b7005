import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/journal/PhotoImage';
import { Card, Text } from '@/components/ui';
import { toCalendarDay } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecords } from '@/hooks/useRecord';
import { radii, space } from '@/theme';

interface VersionCardProps {
  content: Pick<Entry, 'title' | 'body' | 'photoIds'>;
  writtenAt: number;
  variant: 'filled' | 'outlined';
  /** The actions below the content. */
  children?: ReactNode;
}

export function VersionCard({
  content,
  writtenAt,
  variant,
  children,
}: VersionCardProps): ReactElement {
  const { formatRelativeDay, formatTime } = useFormatters();
  const today = useToday();
  const { data: photos = [] } = useRecords('photo', content.photoIds);
  return (
    <Card variant={variant} style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {formatRelativeDay(toCalendarDay(writtenAt), today)} · {formatTime(writtenAt)}
        </Text>
        {content.title !== null && (
          <Text selectable weight="semibold">
            {content.title}
          </Text>
        )}
        <Text selectable>{content.body}</Text>
      </View>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map(({ id }) => (
            <PhotoImage key={id} photoId={id} style={styles.photo} />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[4] },
  texts: { gap: space[1.5] },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
  photo: { width: 56, height: 56, borderRadius: radii.thumbnail },
});
