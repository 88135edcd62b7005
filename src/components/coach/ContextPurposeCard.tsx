import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { PERMA_ELEMENTS, type Purpose } from '@/domain/purpose';
import { space } from '@/theme';

export function ContextPurposeCard({
  statement,
  analysis,
}: Pick<Purpose, 'statement' | 'analysis'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text weight="semibold">{statement}</Text>
      {PERMA_ELEMENTS.map((element) => (
        <Text key={element} variant="small" color="textMuted">
          <Text variant="small" weight="medium">
            {t(`purpose.elements.${element}`)}.
          </Text>{' '}
          {analysis[element]}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[2] },
});
