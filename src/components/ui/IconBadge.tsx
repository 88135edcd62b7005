import type { ReactElement } from 'react';
import { View } from 'react-native';

import { artworkColors, createStyleHook, radii } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  /** A mood or PERMA color. The badge is neutral without one. */
  accentColor?: string;
}

export function IconBadge({ icon, size = 40, accentColor }: IconBadgeProps): ReactElement {
  const styles = useStyles();
  const hasAccent = accentColor !== undefined;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size },
        hasAccent && { backgroundColor: accentColor },
      ]}
    >
      <Icon name={icon} size={size / 2} style={hasAccent && styles.accentIcon} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.backgroundSecondary,
  },
  accentIcon: { color: artworkColors.ink },
}));
