import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldError, Icon, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook, space } from '@/theme';

interface DueDateFieldProps {
  timeBound: string;
  isPast: boolean;
  onPress: () => void;
}

export function DueDateField({ timeBound, isPast, onPress }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateLabel = useFormatters().formatLongDate(timeBound);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="medium" color="textMuted">
        {t('goals.dueDate')}
      </Text>
      <Card
        aria-label={`${t('goals.dueDate')}, ${dateLabel}`}
        onPress={onPress}
        style={[styles.control, isPast && styles.invalid]}
      >
        <Icon name="calendar-clear-outline" size={18} />
        <Text style={styles.date}>{dateLabel}</Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Card>
      {isPast && <FieldError message={t('goals.editor.errors.pastDate')} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: space[2] },
  control: { flexDirection: 'row', alignItems: 'center', gap: space[3], paddingVertical: 14 },
  invalid: { borderColor: colors.destructive },
  date: { flex: 1 },
}));
