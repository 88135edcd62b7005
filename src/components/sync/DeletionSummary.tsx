import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/ui';
import type { DeletionScope } from '@/hooks/sync/useDeleteData';
import { space } from '@/theme';

/** Says what a deletion removes. */
export function DeletionSummary({ scope }: { scope: DeletionScope }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="statement">
          {t('sync.deletion.heading')}
        </Text>
        <Text color="textMuted">{t(`sync.deletion.${scope}.description`)}</Text>
      </View>
      <Card style={styles.items}>
        <DeletedItem icon="compass-outline" label={t('sync.deletion.items.purpose')} />
        <DeletedItem icon="book-outline" label={t('sync.deletion.items.journal')} />
        <DeletedItem icon="flag-outline" label={t('sync.deletion.items.goals')} />
        <DeletedItem icon="chatbubble-outline" label={t('sync.deletion.items.conversations')} />
        {scope === 'account' && (
          <DeletedItem icon="person-outline" label={t('sync.deletion.items.account')} />
        )}
      </Card>
    </>
  );
}

function DeletedItem({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={20} color="textMuted" />
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space[2] },
  items: { gap: space[3] },
  item: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  label: { flex: 1 },
});
