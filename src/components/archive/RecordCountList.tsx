import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/ui';
import type { RecordType } from '@/domain/records';
import { useLocale } from '@/hooks/useLocale';
import { createStyleHook, space } from '@/theme';

const ROWS = [
  { type: 'entry', icon: 'book-outline', isSecondary: false },
  { type: 'photo', icon: 'image-outline', isSecondary: false },
  { type: 'voiceSession', icon: 'mic-outline', isSecondary: false },
  { type: 'entryRevision', icon: 'copy-outline', isSecondary: true },
  { type: 'purpose', icon: 'compass-outline', isSecondary: false },
  { type: 'onboardingAnswers', icon: 'create-outline', isSecondary: true },
  { type: 'goal', icon: 'flag-outline', isSecondary: false },
  { type: 'chatThread', icon: 'chatbubbles-outline', isSecondary: true },
  { type: 'chatMessage', icon: 'chatbubble-outline', isSecondary: false },
  { type: 'profile', icon: 'options-outline', isSecondary: true },
] as const satisfies { type: RecordType; icon: IconName; isSecondary: boolean }[];

export interface RecordCount {
  count: number;
  description?: string;
  /** A secondary type is listed only when an import changes it. */
  hasChanges?: boolean;
}

interface RecordCountListProps {
  getRecordCount: (type: RecordType) => RecordCount;
}

export function RecordCountList({ getRecordCount }: RecordCountListProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const rows = ROWS.map((row) => ({ ...row, ...getRecordCount(row.type) })).filter(
    ({ count, isSecondary, hasChanges }) => count > 0 && (!isSecondary || hasChanges),
  );
  if (rows.length === 0) return null;

  return (
    <Card role="list" style={styles.list}>
      {rows.map(({ type, icon, count, description }, index) => (
        <View
          key={type}
          accessible
          role="listitem"
          style={[styles.row, index > 0 && styles.separated]}
        >
          <Icon name={icon} />
          <View style={styles.texts}>
            <Text>{t(`archive.recordTypes.${type}`)}</Text>
            {description !== undefined && (
              <Text variant="small" color="textMuted">
                {description}
              </Text>
            )}
          </View>
          <Text weight="medium">{count.toLocaleString(locale)}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { paddingVertical: space[1] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    minHeight: 50,
    paddingVertical: space[2],
  },
  separated: { borderTopWidth: 1, borderTopColor: colors.separator },
  texts: { flex: 1 },
}));
