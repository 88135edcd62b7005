import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { Icon, Text, Touchable } from '@/components/ui';
import { createStyleHook, space, useTheme } from '@/theme';

import type { TabRoutes } from './routes';

const TAB_ICONS = { Home: 'home', Journal: 'book', Chat: 'chatbubble', Goals: 'flag' } as const;

export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const barStyle = isRail
    ? [styles.rail, { marginTop: insets.top, marginLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" style={barStyle}>
      {isRail && <Logo size={32} color={colors.text} />}
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => {
              // Lists listen to this event to scroll to the top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name, route.params);
            }}
            style={[styles.tab, !isRail && styles.barTab]}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text variant="tiny" color={color} maxFontSizeMultiplier={1.4}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
  rail: {
    width: 88,
    alignItems: 'center',
    gap: space[4],
    paddingTop: 14,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  },
  tab: { alignItems: 'center', alignSelf: 'stretch', gap: space[0.5], paddingVertical: space[2] },
  barTab: { flex: 1 },
}));
