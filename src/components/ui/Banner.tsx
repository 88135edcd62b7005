import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radii, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  variant?: 'notice' | 'error';
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  variant = 'notice',
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const accentColor = variant === 'error' ? 'destructive' : 'text';
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} size={20} color={accentColor} />
      <View style={styles.texts}>
        <Text role="alert" variant="small" color="textMuted">
          <Text variant="small" weight="medium" color={accentColor}>
            {title}
          </Text>{' '}
          {message}
        </Text>
        {action && (
          <Touchable hitSlop={space[3]} onPress={() => action.onPress()}>
            <Text variant="small" weight="semibold" style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingHorizontal: 14,
    paddingVertical: space[3],
    borderRadius: radii.panel,
    backgroundColor: colors.backgroundSecondary,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: space[1] },
  action: { textDecorationLine: 'underline' },
}));
