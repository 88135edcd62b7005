import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useCurrentPurpose } from '@/hooks/purpose/usePurposes';
import { space } from '@/theme';

import { PurposeSurface } from './PurposeSurface';

export function PurposeHeadline(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: purpose } = useCurrentPurpose();
  return (
    <Touchable onPress={() => navigation.navigate('Purpose')}>
      <PurposeSurface style={styles.card}>
        <View style={styles.header}>
          <Text variant="caption">{t('purpose.title')}</Text>
          <Icon name="arrow-forward" size={16} />
        </View>
        <Text variant="lead" weight="light" numberOfLines={5}>
          {purpose?.statement}
        </Text>
      </PurposeSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space[5] },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    opacity: 0.85,
  },
});
