import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { SMART_TEXT_FIELDS, type GoalContent } from '@/domain/goal';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook, radii, space } from '@/theme';

interface SmartFieldsProps {
  goal: GoalContent;
  size?: 'regular' | 'compact';
}

export function SmartFields({ goal, size = 'regular' }: SmartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate } = useFormatters();
  const rows = [
    ...SMART_TEXT_FIELDS.map((field) => ({ field, text: goal[field] })),
    {
      field: 'timeBound' as const,
      text: t('goals.dueBy', { date: formatLongDate(goal.timeBound) }),
    },
  ];
  return (
    <View style={styles[`${size}List`]}>
      {rows.map(({ field, text }) => (
        <View key={field} accessible style={styles.row}>
          <View aria-hidden style={[styles.badge, styles[`${size}Badge`]]}>
            {/* The acronym is SMART in both languages. */}
            <Text
              variant={size === 'compact' ? 'small' : 'body'}
              weight="semibold"
              allowFontScaling={false}
            >
              {field.charAt(0).toUpperCase()}
            </Text>
          </View>
          <View style={styles.texts}>
            <Text variant="caption" color="textMuted">
              {t(`goals.fields.${field}`)}
            </Text>
            <Text
              variant={size === 'compact' ? 'small' : 'body'}
              color={text === '' ? 'textMuted' : 'text'}
            >
              {text === '' ? t('goals.detail.emptyField') : text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  regularList: { gap: space[4] },
  compactList: { gap: space[3] },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space[3] },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.backgroundSecondary,
  },
  regularBadge: { width: 40, height: 40 },
  compactBadge: { width: 32, height: 32, marginTop: space[0.5] },
  texts: { flex: 1, gap: space[0.5] },
}));
