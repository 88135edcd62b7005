import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/ui';
import { space } from '@/theme';

const MIN_TILE_WIDTH = 84;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ActionTile
        icon="create-outline"
        label={t('home.newEntry')}
        onPress={() => navigation.navigate('EntryEditor')}
      />
      <ActionTile
        icon="mic-outline"
        label={t('home.talkToCoach')}
        onPress={() => navigation.navigate('PersonaPicker')}
      />
      <ActionTile
        icon="chatbubble-outline"
        label={t('home.chat')}
        onPress={() => navigation.navigate('Main', { screen: 'Chat', merge: true })}
      />
    </View>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      variant="filled"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} />
      <Text variant="small" weight="semibold">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
  tile: { flexGrow: 1, gap: space[2], padding: space[3], paddingRight: space[2] },
});
