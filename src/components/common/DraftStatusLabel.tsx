import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { DraftStatus } from '@/hooks/useDraft';
import { space } from '@/theme';

export function DraftStatusLabel({ status }: { status: DraftStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'loading' || status === 'unchanged') return null;
  const isSaved = status === 'saved';
  const color = isSaved ? 'textMuted' : 'destructive';
  return (
    <View style={styles.row}>
      <Icon name={isSaved ? 'checkmark' : 'alert-circle-outline'} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {t(isSaved ? 'common.draftSaved' : 'common.draftNotSaved')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space[1] },
  label: { flexShrink: 1 },
});
