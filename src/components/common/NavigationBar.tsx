import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { layout, space } from '@/theme';

interface NavigationBarProps {
  title?: ReactNode;
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default action, which leaves the screen. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

export function NavigationBar({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[2],
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
  },
  title: { flex: 1, alignItems: 'center' },
});
